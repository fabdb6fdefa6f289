import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { FIELDS } from '../tables/fields.js';
import { DATE_ORDERS, DECIMAL_MARKS, ENCODINGS, MEASURES, UNITS } from '../tables/formats.js';
import { day, fileType, id, list } from './common.js';

export const REPORT_KINDS = ['sales', 'stock', 'outlets'];

const kind = z.enum(REPORT_KINDS);
const heading = z.string().max(300);
const reportDay = day.refine((text) => text >= '1990', problem('day'));

export function fromJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** 'latin1' and 'UTF8' are other names for encodings of the list. */
function standardEncoding(label) {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    return label;
  }
}

/** What a user can say about how a table is written. Whatever is left out is remembered or worked out. */
export const tableFormat = z.object({
  columns: z.partialRecord(z.enum(Object.keys(FIELDS)), heading.nullable()).optional(),
  dateOrder: z.enum(DATE_ORDERS).nullish(),
  decimal: z.enum(DECIMAL_MARKS).nullish(),
  unit: z.enum(UNITS).nullish(),
  measures: z.record(heading, z.enum(MEASURES)).optional(),
  encoding: z.string().transform(standardEncoding).pipe(z.enum(ENCODINGS)).nullish(),
  sheet: heading.nullish(),
});

export const newReport = z.object({
  distributorId: id,
  kind: kind.default('sales'),
  format: z.preprocess(fromJson, tableFormat).default({}),
});

export const reportFormat = tableFormat.extend({ id });

export const reportRange = z
  .object({ id, fromDay: reportDay, toDay: reportDay })
  .refine(({ fromDay, toDay }) => fromDay <= toDay, problem('period_order', {}, ['toDay']));

const codeChoice = z
  .object({
    code: z.string().min(1).max(500),
    action: z.enum(['match', 'add', 'ignore']).nullable(),
    productId: id.nullish(),
  })
  .refine(({ action, productId }) => action !== 'match' || productId, problem('required', {}, ['productId']));

export const reportCodes = z.object({ id, codes: list(codeChoice, { max: 10_000 }) });

export const publishChoices = z.object({
  id,
  addUnknownProducts: z.boolean().default(false),
  skipBadRows: z.boolean().default(false),
  overlap: z.enum(['replace', 'add']).nullish(),
});

export const reportFilter = z.object({
  distributorId: id.optional(),
  kind: kind.optional(),
  limit: z.coerce.number().int().min(1).max(2000).default(200),
});

export const templateChoice = z.object({ kind, type: fileType });
