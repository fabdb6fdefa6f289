/** Random numbers that are the same for the same seed. */
export function createRandom(seed) {
  let state = seed >>> 0;

  function next() {
    state = (state + 0x9e3779b9) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  }
  const between = (low, high) => low + next() * (high - low);
  const integer = (low, high) => Math.floor(between(low, high + 1));

  return {
    next,
    between,
    integer,
    chance: (odds) => next() < odds,
    pick: (items) => items[integer(0, items.length - 1)],
  };
}
