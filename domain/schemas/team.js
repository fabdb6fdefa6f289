import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { SPANS } from '../weeks.js';
import { day, id } from './common.js';

/** A day of this century, so that the weeks around it are days too. */
export const plainDay = day.refine((text) => text.startsWith('20'), problem('day'));

export const agentDayQuery = z.object({ id, date: plainDay.optional() });

export const agentPhotosQuery = agentDayQuery.extend({
  span: z.enum(SPANS).optional(),
  categoryId: id.optional(),
  chainId: id.optional(),
  after: z.string().max(200).optional(),
});

/** More routes than this on one map cannot be told apart. */
export const MAX_DRAWN_ROUTES = 25;

export const pathsQuery = z.object({
  agentIds: z
    .string()
    .default('')
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(id).max(MAX_DRAWN_ROUTES)),
});
