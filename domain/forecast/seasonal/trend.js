/**
 * Growth a month of the straight line that best fits a history, after allowing for each month's seasonal `factors`.
 * `doubt` draws it towards none, and matters less the longer the history is.
 */
export function slopeOf(history, { factors, doubt = 0 } = {}) {
  let [weight, time, timeSquared, sales, salesByTime] = [0, 0, 0, 0, 0];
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
