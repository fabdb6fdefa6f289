import { z } from 'zod';
import { barcodeKey, isMistyped } from '../barcodes.js';
import { problem } from '../errors/inputs.js';
import { id, line, money, optionalLine, seen } from './common.js';

export const newProduct = z.object({
  sku: line(64),
  name: line(),
  barcode: optionalLine(32).refine((code) => code === '' || barcodeKey(code), problem('barcode')),
  price: money.nullable().default(null),
  unitsPerCase: z.int().min(1).max(100_000).nullable().default(null),
  supplierName: optionalLine(),
  cost: money.nullable().default(null),
});

/** A product as a person types it. A barcode that it has already, as from a file, holds up no other change. */
export function typedProduct(storedBarcode) {
  const isSound = (code) => code === storedBarcode || !isMistyped(code);
  return newProduct.extend({ barcode: newProduct.shape.barcode.refine(isSound, problem('check_digit')) });
}

export const changedProduct = newProduct.extend({ id, seen });
export const sellingPrice = z.object({ id, sellingPrice: money.nullable(), seen });

export const newName = z.object({ name: line() });
export const changedName = newName.extend({ id, seen });

export const newOutlet = z.object({
  name: line(),
  code: optionalLine(64),
  address: optionalLine(300),
  chainId: id.nullable().default(null),
  distributorId: id.nullable().default(null),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
});

/** Half a position is none, so each coordinate needs the other. */
const withWholePosition = (schema) =>
  schema
    .refine(({ lat, lng }) => lat !== null || lng === null, problem('required', {}, ['lat']))
    .refine(({ lat, lng }) => lng !== null || lat === null, problem('required', {}, ['lng']));

export const typedOutlet = withWholePosition(newOutlet);
export const changedOutlet = withWholePosition(newOutlet.extend({ id, seen }));

/** What an agent may say of an outlet: `outletDetails` in their form, and `agentOutlet` once it has its id. */
const detailFields = newOutlet.omit({ code: true, distributorId: true });
export const outletDetails = withWholePosition(detailFields);
export const agentOutlet = withWholePosition(detailFields.extend({ id }));

/** Whose outlets a supplier's file holds, where its rows do not say. */
export const outletFileOptions = { distributorId: id.nullish() };
