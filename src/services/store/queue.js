/** Gives `inTurn(work)`, which runs each piece of work once the one before it has ended, well or badly. */
export function createQueue() {
  let last = Promise.resolve();
  return function inTurn(work) {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
