import { z } from 'zod';
import { barcodeKey } from '../barcodes.js';
import { problem } from '../errors/inputs.js';
import { id, line, money, optionalLine } from './common.js';

export const newProduct = z.object({
  sku: line(64),
  name: line(),
  barcode: optionalLine(32).refine((code) => code === '' || barcodeKey(code), problem('barcode')),
  price: money.nullable().default(null),
  unitsPerCase: z.int().min(1).max(100_000).nullable().default(null),
});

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

export const wholeOutlet = withWholePosition(newOutlet.extend({ id }));

/** What an agent may say of an outlet: `outletDetails` in their form, and `agentOutlet` once it has its id. */
const detailFields = newOutlet.omit({ code: true, distributorId: true });
export const outletDetails = withWholePosition(detailFields);
export const agentOutlet = withWholePosition(detailFields.extend({ id }));
