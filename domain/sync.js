/** The kinds of record that the server sends to a phone. */
export const PULLED_KINDS = ['outlet', 'chain', 'category', 'product', 'route', 'visit', 'order', 'photo'];

/** The kinds that make up an outlet's history, of which a phone holds its colleagues' too. */
export const HISTORY_KINDS = ['visit', 'order'];

const ofVisit = ({ visitId }) => [{ kind: 'visit', id: visitId }];

const PARENTS = {
  outlet: () => [],
  route: ({ outletIds }) => outletIds.map((id) => ({ kind: 'outlet', id })),
  visit: ({ outletId }) => [{ kind: 'outlet', id: outletId }],
  order: ofVisit,
  photo: ofVisit,
  position: ofVisit,
};

/** The `{kind, id}` of each record that the server must have before it can take this one. */
export const parentsOf = ({ kind, record }) => PARENTS[kind](record);

const EVENT_TIMES = ['checkInAt', 'checkOutAt', 'submittedAt', 'takenAt', 'at'];

/**
 * Moves a record's event times from one clock to another that is `skewMs` ahead of it. `notBefore` bounds the damage
 * of a clock that was set between the event and the measuring of the skew.
 */
export function shiftEventTimes(record, skewMs, notBefore = null) {
  const shifted = { ...record };
  for (const field of EVENT_TIMES) {
    if (typeof record[field] !== 'string') continue;
    const time = new Date(Math.max(Date.parse(record[field]) + skewMs, notBefore ? Date.parse(notBefore) : 0));
    shifted[field] = time.toJSON() ?? record[field];
  }
  return shifted;
}

const ENTERED_FIELDS = {
  outlet: ['name', 'address', 'chainId', 'lat', 'lng'],
  route: ['outletIds'],
  visit: ['status', 'offsiteReason', 'skipReason', 'notes'],
  order: ['state', 'lines'],
};

function comparable(record, field) {
  if (field === 'lines') return record.lines.map(({ productId, qty, price }) => [productId, qty, price]);
  // An order that is waiting or approved has got at least as far as an agent can take it.
  if (field === 'state') return record.state === 'rejected';
  return record[field];
}

/** The fields in which what an agent `entered` differs from the copy that was `kept`. */
export const lostFields = (kind, entered, kept) =>
  ENTERED_FIELDS[kind].filter(
    (field) => JSON.stringify(comparable(entered, field)) !== JSON.stringify(comparable(kept, field)),
  );
