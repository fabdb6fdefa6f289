// Iterated local search for a short round trip through stops numbered from 0: mend the trip with 2-opt and Or-opt
// moves, jolt it, mend it again, and keep the outcome unless it is longer.

const NEIGHBOURS = 10;
const LONGEST_MOVED_RUN = 3;
const LONGEST_JOLTED_RUN = 50;
const JOLTS_PER_STOP = 20;
const NOISE_M = 1e-6;

function createTrip(count) {
  const order = Int32Array.from({ length: count }, (_, stop) => stop);
  const place = order.slice();
  const beside = (stop, way) => order[(place[stop] + way + count) % count];

  function put(stop, at) {
    order[at] = stop;
    place[stop] = at;
  }

  function reverse(from, length) {
    for (let step = 0; step < length >> 1; step += 1) {
      const left = (from + step) % count;
      const right = (from + length - 1 - step) % count;
      const stop = order[left];
      put(order[right], left);
      put(stop, right);
    }
  }

  /** Replaces the legs a–b and c–d, which point the same way, with a–c and b–d, by turning the shorter side round. */
  function uncross(a, b, c, d) {
    if (beside(a, 1) !== b) return uncross(b, a, d, c);
    const length = ((place[c] - place[b] + count) % count) + 1;
    return 2 * length <= count ? reverse(place[b], length) : reverse(place[d], count - length);
  }

  return { order, place, beside, uncross };
}

function copyTrip(from, to) {
  to.order.set(from.order);
  to.place.set(from.place);
}

function nearestTo(stop, count, leg) {
  const near = [];
  for (let other = 0; other < count; other += 1) {
    let at = near.length;
    while (at > 0 && leg(stop, near[at - 1]) > leg(stop, other)) at -= 1;
    if (other !== stop && at < NEIGHBOURS) near.splice(at, 0, other);
    if (near.length > NEIGHBOURS) near.pop();
  }
  return near;
}

/** Gives `mend(stops)`, which improves the trip around those stops for as long as it can, and gives the metres saved. */
function createMender({ order, place, beside, uncross }, leg) {
  const count = order.length;
  const neighbours = Array.from(order, (stop) => nearestTo(stop, count, leg));
  const unsettled = [];

  function unsettle(stops) {
    for (const stop of stops) if (!unsettled.includes(stop)) unsettled.push(stop);
  }

  function swapLegs(a, way) {
    const b = beside(a, way);
    for (const c of neighbours[a]) {
      const start = leg(a, b) - leg(a, c);
      if (start <= 0) break;
      const d = beside(c, way);
      const saved = start + leg(c, d) - leg(b, d);
      if (saved <= NOISE_M) continue;
      uncross(a, b, c, d);
      unsettle([a, b, c, d]);
      return saved;
    }
    return 0;
  }

  // Moves a short run that begins at `first` so that `first` lies beside one of its neighbours.
  function moveRun(first, way) {
    const before = beside(first, -way);
    const stepsTo = (stop) => ((place[stop] - place[first]) * way + count) % count;
    for (let length = 1, last = first; length <= Math.min(LONGEST_MOVED_RUN, count - 3); length += 1) {
      const after = beside(last, way);
      const freed = leg(before, first) + leg(last, after) - leg(before, after);
      for (const near of neighbours[first]) {
        if (leg(first, near) >= freed) break;
        for (let side = -1; side <= 1 && stepsTo(near) >= length; side += 2) {
          const far = beside(near, side);
          const saved = freed + leg(near, far) - leg(first, near) - leg(last, far);
          if (saved <= NOISE_M || stepsTo(far) < length) continue;
          const [c, d] = side === way ? [near, far] : [far, near];
          uncross(before, first, c, d);
          uncross(before, c, after, last);
          if (side === way) uncross(c, last, first, d);
          unsettle([before, after, first, last, c, d]);
          return saved;
        }
      }
      last = after;
    }
    return 0;
  }

  return (stops) => {
    let saved = 0;
    unsettle(stops);
    while (unsettled.length > 0) {
      const stop = unsettled.pop();
      saved += swapLegs(stop, 1) || swapLegs(stop, -1) || moveRun(stop, 1) || moveRun(stop, -1);
    }
    return saved;
  };
}

/** Makes two runs that follow each other change places. Gives the metres added, and the stops at the three cuts. */
function jolt({ order, uncross }, leg, pickBelow) {
  const longest = Math.min(LONGEST_JOLTED_RUN, (order.length - 2) >> 1);
  const first = pickBelow(order.length);
  const second = first + 1 + pickBelow(longest);
  const third = second + 1 + pickBelow(longest);
  const cut = [first, first + 1, second, second + 1, third, third + 1].map((at) => order[at % order.length]);
  const [a, b, c, d, e, f] = cut;
  uncross(a, b, e, f);
  uncross(a, e, d, c);
  uncross(e, c, b, f);
  return { cut, added: leg(a, d) + leg(e, b) + leg(c, f) - leg(a, b) - leg(c, d) - leg(e, f) };
}

// A fixed sequence, so that the same stops always give the same route.
function createPicker() {
  let state = 1;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

/** The numbers below `count` as a short round trip from 0, never longer than in their own order. `leg(a, b)` is metres. */
export function shortRoundTrip(count, leg) {
  const [trip, best] = [createTrip(count), createTrip(count)];
  if (count > 3) {
    const mend = createMender(trip, leg);
    const pickBelow = createPicker();
    mend([...trip.order]);
    copyTrip(trip, best);
    for (let round = 0; round < JOLTS_PER_STOP * count; round += 1) {
      const { cut, added } = jolt(trip, leg, pickBelow);
      if (mend(cut) - added > NOISE_M) copyTrip(trip, best);
      else copyTrip(best, trip);
    }
  }
  return Array.from(best.order, (_, step) => best.order[(best.place[0] + step) % count]);
}
