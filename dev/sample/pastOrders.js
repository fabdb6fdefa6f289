import { addDays, firstDayOf } from '../../domain/calendar.js';
import { groupBy, sum } from '../../domain/lists.js';
import { recordOrder, recordPhoto, recordPurchase, recordVisit } from './fieldWork.js';
import { drawShelfPhoto } from './shelfPhoto.js';

const DAYS_WITH_PHOTOS = 100;
const PHOTO_TOPICS = ['Shelf', 'Shelf', 'Shelf', 'Fridge', 'Fridge', 'Display', 'Competitors'];
const pictures = new Map();

export const orderLines = (lines) => lines.map(({ product, qty }) => ({ productId: product.id, qty }));

export async function addPhotoOf({ random }, { categoryIds }, { outlet, visitId, at }) {
  const topic = random.pick(PHOTO_TOPICS);
  const drawing = { scene: topic === 'Competitors' ? 'shelf' : topic.toLowerCase(), seed: random.integer(1, 6) };
  const key = JSON.stringify(drawing);
  if (!pictures.has(key)) pictures.set(key, drawShelfPhoto(drawing));
  await recordPhoto(outlet.agent, { visitId, categoryId: categoryIds[topic], at, bytes: await pictures.get(key) });
}

// A month's goods are bought in at its start, in whole cases and a little over or under what then sells.
function buyIn({ random, instant }, { supervisor, ranges }, month, orders) {
  const sold = groupBy(
    orders.flatMap((order) => order.lines),
    (line) => line.product,
  );
  for (const [index, range] of ranges.entries()) {
    const judgement = random.between(0.88, 1.16);
    const lines = range
      .filter((product) => sold.has(product))
      .map((product) => {
        const cases = Math.ceil((sum(sold.get(product).map(({ qty }) => qty)) * judgement) / product.unitsPerCase);
        return { productId: product.id, qty: cases * product.unitsPerCase };
      });
    const at = instant(addDays(firstDayOf(month), -4), 10 + index);
    const receivedAt = instant(firstDayOf(month), 7);
    if (lines.length > 0) recordPurchase(supervisor, { lines, at, receivedAt, state: 'received' });
  }
}

function addMonth(world, distributor, month) {
  const { random, demand, instant } = world;
  const orders = world
    .pastDaysOf(month)
    .flatMap((day) =>
      demand.ordersOn(day, distributor.outlets, distributor.ranges.flat()).map((order) => ({ ...order, day })),
    );
  buyIn(world, distributor, month, orders);

  // Stock movements and document numbers run in the order in which they are recorded.
  const inTimeOrder = orders
    .map((order) => ({ ...order, at: instant(order.day, random.between(8, 16)) }))
    .sort((a, b) => a.at - b.at);
  return inTimeOrder.map(({ outlet, day, at, lines }) => {
    const visitId = recordVisit(outlet.agent, { outletId: outlet.id, at });
    recordOrder(outlet.agent, distributor.supervisor, { visitId, at, lines: orderLines(lines), state: 'delivered' });
    return { outlet, day, at, visitId };
  });
}

/** A linked distributor's purchases, visits and orders up to yesterday, with photos from the last months. */
export async function addPastOrders(world, distributor) {
  const photosFrom = addDays(world.today, -DAYS_WITH_PHOTOS);
  for (const month of world.months) {
    const visits = await world.db.write(() => addMonth(world, distributor, month));
    const pictured = visits.filter(({ day }) => day >= photosFrom && world.random.chance(0.1));
    await Promise.all(pictured.map((visit) => addPhotoOf(world, distributor, visit)));
  }
}
