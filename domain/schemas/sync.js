import { z } from 'zod';
import { agentOutlet } from './catalogue.js';
import { day, id, list } from './common.js';
import { agentOrder, agentPhoto, agentPosition, agentVisit } from './fieldWork.js';
import { routePlan } from './routes.js';

export const HISTORIES_PER_SYNC = 20;

/** What an agent may say of each kind of record. The phone checks it before queueing, and the server on arrival. */
export const AGENT_RECORDS = {
  outlet: agentOutlet,
  route: routePlan.omit({ agentId: true }).extend({ id }),
  visit: agentVisit,
  order: agentOrder,
  photo: agentPhoto,
  position: agentPosition,
};

const serverInstant = z.iso.datetime({ precision: 3 }).nullable().default(null);

// The record itself is checked later and alone, so that a bad one refuses nothing else.
const outboxEntry = z.object({
  kind: z.enum(['outlet', 'route', 'visit', 'order', 'position']),
  record: z.looseObject({ id }),
  deleted: z.boolean().default(false),
  series: id,
  step: z.int().min(1),
  baseUpdatedAt: serverInstant,
  notBefore: serverInstant,
});

export const syncRequest = z.object({
  records: list(outboxEntry).default([]),
  sentAt: z.iso.datetime({ offset: true }).nullable().default(null),
  cursor: z
    .object({ epoch: id, seq: z.int().min(0), fullOn: day })
    .nullable()
    .default(null),
  historyOf: list(id, { max: HISTORIES_PER_SYNC }).default([]),
});
