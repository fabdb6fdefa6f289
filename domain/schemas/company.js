import { z } from 'zod';
import { tidyName } from '../names.js';
import { seen } from './common.js';

const oneLine = (maximum) => z.string().max(maximum).transform(tidyName);

/** An address keeps its lines, as it is printed. */
const lines = (text) => text.split('\n').map(tidyName).filter(Boolean).join('\n');

/** Any of them may be left empty for now. Documents wait until all are there. */
export const companyDetails = z.object({
  legalName: oneLine(160),
  taxId: oneLine(40),
  bankAccount: oneLine(120),
  address: z.string().max(300).transform(lines),
});

export const companyChange = companyDetails.extend({ seen });

export const COMPANY_FIELDS = Object.keys(companyDetails.shape);
