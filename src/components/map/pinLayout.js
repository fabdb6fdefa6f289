export const PIN_SIZE = 28;
/** How far above its point the middle of a raised pin stands. */
export const PIN_LIFT = 30;

const LABEL = { letter: 6.7, padding: 12, widest: 170, height: 20 };
const REACH = PIN_SIZE / 2 + 2;
// Once pins would cover this share of the map, they are gathered from further around.
const CROWD = { share: 0.14, gap: 64 };
const MOST_MOVED_ASIDE = 2;
const STEPS_ASIDE = { near: 24, far: 400 };
const GOLDEN_ANGLE = 2.4;

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

const touch = (a, b, gap = PIN_SIZE) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2 < gap ** 2;

const boxOf = ({ x, y }) => ({ left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE });

/** Where a pin shows how many others it hides. */
export const countBoxOf = ({ x, y }) => ({ left: x + 2, top: y - 26, width: 30, height: 16 });

function gather(spots, gap) {
  const groups = [];
  for (const spot of spots) {
    const near = groups.find((group) => touch(group, spot, gap));
    if (near) near.hidden.push(spot);
    else groups.push({ ...spot, hidden: [] });
  }
  return groups;
}

// Looks along a spiral for the nearest room.
function roomBeside(spot, groups, steps) {
  for (let step = 1; step <= steps; step += 1) {
    const [reach, angle] = [6 * Math.sqrt(step), step * GOLDEN_ANGLE];
    const place = { x: spot.x + reach * Math.cos(angle), y: spot.y + reach * Math.sin(angle) };
    if (!groups.some((group) => touch(group, place))) return place;
  }
  return null;
}

function moveAside(groups, spread) {
  for (const group of groups.filter(({ hidden }) => spread || hidden.length <= MOST_MOVED_ASIDE)) {
    for (const spot of group.hidden.splice(0)) {
      const room = roomBeside(spot, groups, STEPS_ASIDE[spread ? 'far' : 'near']);
      if (room) groups.push({ ...spot, ...room, hidden: [] });
      else group.hidden.push(spot);
    }
  }
}

function placesForLabel({ x, y, pin }) {
  const { letter, padding, widest, height } = LABEL;
  const width = Math.min(widest, Math.ceil(pin.label.length * letter) + padding);
  const [middle, above, below] = [y - height / 2, y - REACH - height, y + REACH];
  const lefts = [x - width / 2, x - REACH, x + REACH - width];
  const corners = [
    [x + REACH, middle],
    [x - REACH - width, middle],
    ...lefts.flatMap((left) => [above, below].map((top) => [left, top])),
  ];
  return corners.map(([left, top]) => ({ left, top, width, height }));
}

function crosses([a, b], box) {
  const [across, down] = [b.x - a.x, b.y - a.y];
  const around = { left: Math.min(a.x, b.x), top: Math.min(a.y, b.y), width: Math.abs(across), height: Math.abs(down) };
  const offLine = (box.left + box.width / 2 - a.x) * down - (box.top + box.height / 2 - a.y) * across;
  return overlap(around, box) && 2 * Math.abs(offLine) < box.width * around.height + box.height * around.width;
}

/**
 * Keeps `{pin, x, y}` spots legible, giving way to the earlier ones. A pin that another would cover moves aside, or in
 * a crowd is counted among that one's `hidden`, unless all must `spread`. A `labelBox` is given where one fits clear of
 * pins, labels and the boxes to `keepClear`, and if possible of the `legs` of routes.
 */
export function layOutPins(spots, frame, { spread, keepClear = [], legs = [] }) {
  const inView = spots.filter((spot) => overlap(boxOf(spot), { left: 0, top: 0, ...frame }));
  const isCrowd = !spread && inView.length * PIN_SIZE ** 2 > CROWD.share * frame.width * frame.height;
  const groups = gather(inView, isCrowd ? CROWD.gap : PIN_SIZE);
  if (!isCrowd) moveAside(groups, spread);

  const taken = [...keepClear, ...groups.map(boxOf), ...groups.filter(({ hidden }) => hidden[0]).map(countBoxOf)];
  const isInside = (box) =>
    box.left >= 0 && box.top >= 0 && box.left + box.width <= frame.width && box.top + box.height <= frame.height;
  return groups.map((group) => {
    const free = placesForLabel(group).filter((box) => isInside(box) && !taken.some((other) => overlap(box, other)));
    const labelBox = free.find((box) => !legs.some((leg) => crosses(leg, box))) ?? free[0];
    if (labelBox) taken.push(labelBox);
    return { ...group, labelBox };
  });
}
