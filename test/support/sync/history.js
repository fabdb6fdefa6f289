// Random days in the field: two phones of one agent, a supervisor and an admin, over a line that fails.
import fc from 'fast-check';
import { FAULT_NAMES } from '../../../dev/server/faultSwitch.js';
import { DAY_MS } from '../../../domain/calendar.js';
import { routeId } from '../../../domain/route.js';
import { saveOutlet } from '../../../server/features/catalogue/service.js';
import { approveOrders, rejectOrder } from '../../../server/features/orders/service.js';
import { saveRoute } from '../../../server/features/routes/service.js';
import { act, SHOP } from '../fieldTrade.js';

const pick = (items, choice) => items[choice % items.length];
const own = (phone, kind, isWanted = () => true) => phone.all(kind).filter(isWanted);
const openVisit = (phone) => own(phone, 'visit', ({ status }) => status === 'inProgress')[0];

// Every edit writes a number of its own into its record, by which it can be followed to the server.
export const MARK_OF = {
  outlet: ({ name }) => Number(name) || 0,
  visit: ({ notes }) => Number(notes),
  order: ({ lines }) => lines[0].price,
};

async function edit(world, phone, kind, id, write, { deleted = false } = {}) {
  const before = phone.get(kind, id);
  const earlier = world.edits.findLast((other) => other.phone === phone && other.id === id);
  if (earlier && phone.memory.entriesOf(kind, id).length > 0) earlier.superseded = true;
  const mark = world.edits.length + 1;
  world.edits.push({ mark, phone, kind, id, deleted, basedOn: before && MARK_OF[kind](before) });
  await write(mark);
}

function saveOrder(world, phone, { id, visitId }, state) {
  const lines = (price) => [{ productId: world.team.products.COLA, qty: 2, price }];
  return edit(world, phone, 'order', id, (mark) => phone.save('order', { id, visitId, state, lines: lines(mark) }));
}

const saveName = (world, phone, id) =>
  edit(world, phone, 'outlet', id, (mark) => phone.addOutlet({ id, name: `${mark}` }));

export const WORK = {
  addOutlet: (world, phone) => saveName(world, phone, phone.newId()),
  renameOutlet: (world, phone, choice) => saveName(world, phone, pick(phone.all('outlet'), choice).id),
  async checkIn(world, phone, choice) {
    if (openVisit(phone)) return openVisit(phone).id;
    const [id, outlet] = [phone.newId(), pick(phone.all('outlet'), choice)];
    await edit(world, phone, 'visit', id, (mark) => phone.checkIn(outlet.id, { id, notes: `${mark}` }));
    return id;
  },
  async checkOut(world, phone) {
    const { id } = openVisit(phone) ?? {};
    if (id) await edit(world, phone, 'visit', id, (mark) => phone.checkOut(id, { notes: `${mark}` }));
    return id && phone.locate(id, SHOP);
  },
  async writeNotes(world, phone, choice) {
    const id = pick(phone.all('visit'), choice)?.id ?? (await WORK.checkIn(world, phone, choice));
    await edit(world, phone, 'visit', id, (mark) => phone.save('visit', { id, notes: `${mark}` }));
  },
  async takeOrder(world, phone, choice) {
    const visitId = await WORK.checkIn(world, phone, choice);
    await saveOrder(world, phone, { id: phone.newId(), visitId }, pick(['draft', 'submitted'], choice));
  },
  async editOrder(world, phone, choice) {
    const order = pick(
      own(phone, 'order', ({ state }) => state === 'draft' || state === 'rejected'),
      choice,
    );
    if (!order) return WORK.takeOrder(world, phone, choice);
    await saveOrder(world, phone, order, 'draft');
    return (
      choice % 3 > 0 && phone.get('order', order.id).state === 'draft' && saveOrder(world, phone, order, 'submitted')
    );
  },
  async deleteDraft(world, phone, choice) {
    const { id } =
      pick(
        own(phone, 'order', ({ state }) => state === 'draft'),
        choice,
      ) ?? {};
    if (id) await edit(world, phone, 'order', id, () => phone.remove('order', id), { deleted: true });
  },
  async photograph(world, phone, choice) {
    const { id } = (choice % 2 && pick(phone.all('photo'), choice)) || {};
    if (id) await phone.remove('photo', id).then(() => world.photos.delete(id));
    else world.photos.add(await phone.photograph(await WORK.checkIn(world, phone, choice), world.team.shelf));
  },
  planRoute({ team, date }, phone, choice) {
    const outletIds = phone.all('outlet').map(({ id }) => id);
    const route = {
      id: routeId(team.agent.user.id, date),
      date,
      outletIds: outletIds.slice(choice % outletIds.length),
    };
    return phone.save('route', route);
  },
};

function waitingOrder({ server, team }, choice) {
  const sql = `SELECT o.id, l.price FROM orders o JOIN order_lines l ON l.org_id = o.org_id AND l.order_id = o.id
               WHERE o.org_id = :id AND o.state = 'submitted' ORDER BY l.price`;
  return pick(server.db.all(sql, { id: team.id }), choice);
}

const OFFICE = {
  async approve(world, choice) {
    const order = waitingOrder(world, choice);
    if (order)
      await act(world.team.supervisor, approveOrders, { ids: [order.id] }).then(() => world.approved.push(order));
  },
  async reject(world, choice) {
    const order = waitingOrder(world, choice);
    if (order) await act(world.team.supervisor, rejectOrder, { id: order.id, reason: 'Too much' });
  },
  renameOutlet({ team, edits }) {
    const mark = edits.push({ mark: edits.length + 1, kind: 'outlet', id: team.outletId });
    return act(team.admin, saveOutlet, { ...SHOP, id: team.outletId, chainId: null, name: `${mark}` });
  },
  planRoute: ({ team, date }) =>
    act(team.supervisor, saveRoute, { agentId: team.agent.user.id, date, outletIds: [team.kioskId, team.outletId] }),
};

async function sync(world, phone, { fault, after, meanwhile, choice }) {
  world.server.faults.set(fault, { after });
  phone.duringCall = () => {
    phone.duringCall = null;
    if (meanwhile === 'restart') return phone.restart();
    return WORK[meanwhile]?.(world, phone, choice);
  };
  const together = { twice: [phone, phone], both: world.phones }[meanwhile] ?? [phone];
  const failures = await Promise.all(together.map((one) => one.sync()));
  world.server.faults.set(null);
  const ours =
    phone.mistake ?? (meanwhile !== 'restart' && failures.find((failure) => failure && (!fault || !failure.details)));
  if (ours) throw ours;
}

const oneOf = (names) => fc.constantFrom(...names);
const common = { who: fc.nat(1), choice: fc.nat(59) };
const step = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...common, ...fields }),
});

export const histories = fc.array(
  fc.oneof(
    step(10, 'work', { name: oneOf([...Object.keys(WORK), 'editOrder', 'editOrder']) }),
    step(3, 'office', { name: oneOf([...Object.keys(OFFICE), 'reject']) }),
    step(7, 'sync', {
      fault: fc.option(oneOf([...FAULT_NAMES, 'lost reply', 'lost reply']), { freq: 2 }),
      after: oneOf([0, 0, 1, 2]),
      meanwhile: fc.option(oneOf([...Object.keys(WORK), 'editOrder', 'restart', 'twice', 'both']), { freq: 2 }),
    }),
    step(1, 'restart'),
    step(1, 'lateCall'),
    step(1, 'setClock', { days: oneOf([0, 1, -1, 365, -365]) }),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

const STEPS = {
  work: (world, phone, { name, choice }) => WORK[name](world, phone, choice),
  office: (world, phone, { name, choice }) => OFFICE[name](world, choice),
  sync,
  restart: (world, phone) => phone.restart(),
  // A call that was given up on, or was answered long ago, reaches the server now.
  lateCall: (world, phone, { choice }) => Promise.allSettled([pick(phone.calls, choice)()]),
  setClock: (world, phone, { days }) => Object.assign(phone, { clockErrorMs: days * DAY_MS }),
};

export async function play(world, history) {
  for (const next of history) await STEPS[next.type](world, world.phones[next.who], next);
}
