import { z } from 'zod';
import { monthsBetween } from '../calendar.js';
import { fillText, Problem } from '../errors/index.js';
import { describeIssue, INPUT_PROBLEMS, problem } from '../errors/inputs.js';
import { LIMITS } from '../limits.js';
import { nameKey, tidyName } from '../names.js';

export const id = z.string().min(1).max(64);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const day = z.iso.date();
export const month = z.string().refine((text) => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(text), problem('month'));
export const money = z.int().min(0).max(1e11);

/** One line of text that must be filled in. */
export const line = (maximum = 200) => z.string().max(maximum).transform(tidyName).refine(nameKey, problem('required'));

/** One line of text that may be left empty. */
export const optionalLine = (maximum = 200) => z.string().max(maximum).transform(tidyName).default('');

export const nothing = z.object({});
export const byId = z.object({ id });

/** Adds the rules of a period to an object schema that has the months `from` and `to`. */
export function withPeriodRules(schema) {
  const length = ({ from, to }) => (from && to ? monthsBetween(from, to) + 1 : 1);
  const maximum = LIMITS.periodMonths;
  return schema
    .refine((period) => length(period) >= 1, problem('period_order', {}, ['to']))
    .refine((period) => length(period) <= maximum, problem('period_length', { maximum }, ['to']));
}

function inEnglish(issue) {
  const { code, details } = describeIssue(issue);
  return fillText(INPUT_PROBLEMS[code], details);
}

/** Gives `input` as the schema reads it, or throws a Problem that names the first wrong field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: inEnglish });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Problem('invalid_input', { field: issue.path.join('.') || 'body', problem: issue.message });
}
