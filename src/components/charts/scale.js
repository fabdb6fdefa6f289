const SECTIONS = 4;
const LABEL_ROOM = 32;

/** An axis from zero (or below, for returns) with round, whole ticks that hold all `values`. */
export function roundScale(values) {
  const known = values.filter(Number.isFinite);
  const [low, high] = [Math.min(0, ...known), Math.max(1, ...known)];
  const rough = Math.max(1, (high - low) / SECTIONS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 2.5, 5, 10]
    .map((factor) => factor * power)
    .find((size) => size >= rough * 0.8 && Number.isInteger(size));

  const [min, max] = [Math.floor(low / step) * step, Math.ceil(high / step) * step];
  return { min, max, ticks: Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step) };
}

/** The unbroken stretches of a series, each as `{start, values}`. */
export function runsOf(values) {
  const runs = [];
  values.forEach((value, index) => {
    if (!Number.isFinite(value)) return;
    if (Number.isFinite(values[index - 1])) runs.at(-1).values.push(value);
    else runs.push({ start: index, values: [value] });
  });
  return runs;
}

/** The positions of the months that have room for a name: evenly spread, and taking in the last that has a tag. */
export function labelledMonths(count, slot, tags) {
  const every = [1, 2, 3, 4, 6, 12].find((step) => step * slot >= LABEL_ROOM) ?? 24;
  const positions = [...Array(count).keys()];
  const anchor = positions.findLast((index) => tags[index]) ?? count - 1;
  return positions.filter((index) => (anchor - index) % every === 0);
}
