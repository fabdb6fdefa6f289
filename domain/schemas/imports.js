import { z } from 'zod';
import { fileType, id } from './common.js';
import { fromJson, tableFormat } from './reports.js';

// A kind of import may have fields of its own.
const columns = z.record(z.string().max(64), z.string().max(300).nullable()).optional();
const format = z.preprocess(fromJson, tableFormat.extend({ columns })).default({});

export const templateType = z.object({ type: fileType });
export const exportFormat = z.object({ format: fileType });

/** The inputs of an import's calls, each with the kind's own `options`. */
export function importSchemas(options = {}) {
  const upload = z.object({ format, ...options });
  const preview = upload.extend({ id });
  return { upload, preview, apply: preview.extend({ skipBadRows: z.boolean().default(false) }) };
}
