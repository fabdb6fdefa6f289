/**
 * Growth a month of the straight line that best fits a history, after allowing for each month's seasonal `factors`.
 * `doubt` draws it towards none, and matters less the longer the history is.
 */
export function slopeOf(history, { factors, doubt = 0 } = {}) {
  let weight = 0;
  let time = 0;
  let timeSquared = 0;
  let sales = 0;
  let salesByTime = 0;
  for (let index = 0; index < history.length; index += 1) {
    const factor = factors ? factors[index] : 1;
    weight += factor;
    time += factor * index;
    timeSquared += factor * index * index;
    sales += history[index];
    salesByTime += history[index] * index;
  }
  return (salesByTime - (time * sales) / weight) / (timeSquared - (time * time) / weight + doubt);
}
