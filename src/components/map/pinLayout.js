export const PIN_SIZE = 28;
/** How far above its point the middle of a raised pin stands. */
export const PIN_LIFT = 30;
export const LABEL_HEIGHT = 20;

const PIN_GAP = 26;
const FAN_RADIUS = 22;
const GOLDEN_ANGLE = 2.4;
const LABEL = { letter: 6.7, padding: 14, widest: 170 };
const REACH = PIN_SIZE / 2 + 2;

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

const boxOf = ({ x, y }) => ({ left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE });

function gather(spots) {
  const groups = [];
  for (const spot of spots) {
    const near = groups.find((group) => Math.abs(group.x - spot.x) < PIN_GAP && Math.abs(group.y - spot.y) < PIN_GAP);
    if (near) near.hidden.push(spot);
    else groups.push({ ...spot, hidden: [] });
  }
  return groups;
}

function fanOut(group) {
  return [group, ...group.hidden].map((spot, index) => {
    const [reach, angle] = [index && FAN_RADIUS * Math.sqrt(index + 2), index * GOLDEN_ANGLE];
    return { ...spot, x: group.x + reach * Math.cos(angle), y: group.y + reach * Math.sin(angle), hidden: [] };
  });
}

function placesForLabel({ x, y, pin }) {
  const width = Math.min(LABEL.widest, Math.ceil(pin.label.length * LABEL.letter) + LABEL.padding);
  const [middle, above, below] = [y - LABEL_HEIGHT / 2, y - REACH - LABEL_HEIGHT, y + REACH];
  const lefts = [x - width / 2, x - REACH, x + REACH - width];
  const corners = [
    [x + REACH, middle],
    [x - REACH - width, middle],
    ...lefts.flatMap((left) => [above, below].map((top) => [left, top])),
  ];
  return corners.map(([left, top]) => ({ left, top, width, height: LABEL_HEIGHT }));
}

/**
 * Keeps `{pin, x, y}` spots legible, giving way to the earlier ones. A pin that another would cover is counted among
 * that one's `hidden`, or with `spread` moved aside. A `labelBox` is given where one fits clear of all else.
 */
export function layOutPins(spots, frame, { spread, keepClear }) {
  const whole = { left: 0, top: 0, ...frame };
  const gathered = gather(spots.filter((spot) => overlap(boxOf(spot), whole)));
  const groups = spread ? gathered.flatMap(fanOut) : gathered;

  const taken = [...keepClear, ...groups.map(boxOf)];
  const isInside = (box) =>
    box.left >= 0 && box.top >= 0 && box.left + box.width <= frame.width && box.top + box.height <= frame.height;
  const isFree = (box) => isInside(box) && !taken.some((other) => overlap(box, other));
  return groups.map((group) => {
    const labelBox = placesForLabel(group).find(isFree);
    if (labelBox) taken.push(labelBox);
    return { ...group, labelBox };
  });
}
