import { z } from 'zod';
import { problem } from '../errors/inputs.js';
import { MAX_LINE_QTY, MAX_LINES } from '../orders.js';
import { NOTES_LENGTH, VISIT_STATUSES } from '../visits.js';
import { approval } from './approvals.js';
import { newOutlet } from './catalogue.js';
import { day, id, line, list, money, optionalLine } from './common.js';

const REASON_LENGTH = 500;

/** When something happened on the phone. Left out, it is the moment of arrival. */
const eventInstant = z.iso
  .datetime({ offset: true })
  .refine((instant) => instant >= '2000', problem('invalid'))
  .nullable()
  .default(null);

const optionalReason = optionalLine(REASON_LENGTH)
  .nullable()
  .transform((reason) => reason || null);

/** Lines of `{productId, ...fields}`, at least one, with each product once. */
export const productLines = (fields, maximum = MAX_LINES) =>
  list(z.object({ productId: id, ...fields }), { min: 1, max: maximum }).refine(
    (lines) => new Set(lines.map((one) => one.productId)).size === lines.length,
    problem('product_twice'),
  );

// These hold only what an agent may say. Organisation, agent, distance, chain, total and decisions are the server's.

export const agentVisit = z
  .object({
    id,
    outletId: id,
    status: z.enum(VISIT_STATUSES),
    date: day.nullable().default(null),
    checkInAt: eventInstant,
    checkInLat: newOutlet.shape.lat,
    checkInLng: newOutlet.shape.lng,
    // Where the phone had the outlet at check-in. It may have been moved since.
    outletPlace: z.object({ lat: newOutlet.shape.lat, lng: newOutlet.shape.lng }).optional(),
    offsiteReason: optionalReason,
    skipReason: optionalReason,
    notes: z.string().max(NOTES_LENGTH).default(''),
    checkOutAt: eventInstant,
  })
  .refine(
    (visit) => (visit.checkInLat === null) === (visit.checkInLng === null),
    problem('invalid', {}, ['checkInLng']),
  )
  .refine((visit) => visit.status !== 'skipped' || visit.skipReason, problem('required', {}, ['skipReason']));

export const visitReason = z.object({ reason: line(REASON_LENGTH) });

export const agentOrder = z.object({
  id,
  visitId: id,
  state: z.enum(['draft', 'submitted']),
  lines: productLines({ qty: z.int().min(1).max(MAX_LINE_QTY), price: money }),
  submittedAt: eventInstant,
});

export const agentPhoto = z.object({ id, visitId: id, categoryId: id, takenAt: eventInstant });

/** A sender that gives the `id` can repeat the upload safely. */
export const photoUpload = agentPhoto.partial({ id: true });

export const photoAddress = z.object({ id, size: z.enum(['full', 'thumbnail']).default('full') });

export const agentPosition = z.object({
  id,
  visitId: id,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  at: eventInstant,
});

export const rejection = approval.extend({ reason: line(REASON_LENGTH) });
