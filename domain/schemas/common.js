import { z } from 'zod';
import { monthsBetween } from '../calendar.js';
import { fillText, Problem } from '../errors/index.js';
import { describeIssue, INPUT_PROBLEMS, problem } from '../errors/inputs.js';
import { LIMITS } from '../limits.js';
import { nameKey, tidyName } from '../names.js';

/** Phones choose ids too, and colleagues' apps put them into addresses, so only plain characters will do. */
export const id = z
  .string()
  .min(1)
  .max(64)
  .regex(/^[\w-]+$/);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const day = z.iso.date();
export const month = z.string().refine((text) => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(text), problem('month'));
export const money = z.int().min(0).max(1e11);
export const search = z.string().max(200).default('');
export const fileType = z.enum(['csv', 'xlsx']).default('csv');

/** One line of text that must be filled in. */
export const line = (maximum = 200) => z.string().max(maximum).transform(tidyName).refine(nameKey, problem('required'));

/** One line of text that may be left empty. */
export const optionalLine = (maximum = 200) => z.string().max(maximum).transform(tidyName).default('');

const SHORT_LIST = 100;

/** A list. A long one is checked only as far as its first wrong entry, since a million issues would fill the memory. */
export function list(entry, { min = 0, max = Infinity } = {}) {
  function untilWrong(entries) {
    const wrong = entries.length > SHORT_LIST ? entries.findIndex((one) => !entry.safeParse(one).success) : -1;
    return wrong < 0 ? entries : entries.slice(0, wrong + 1);
  }
  return z.array(z.unknown()).min(min).max(max).transform(untilWrong).pipe(z.array(entry));
}

export const nothing = z.object({});
export const byId = z.object({ id });

/** The record as its editor read it, for `applyEdit`. It is only compared, and so may hold anything. */
export const seen = z.object({}).loose().optional();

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
