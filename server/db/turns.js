/**
 * A queue for SQLite's one write lock. Waiting here instead of in SQLite's busy handler keeps the main thread free.
 * `takeTurn()` resolves to the function that ends the turn.
 */
export function createTurns() {
  let last = Promise.resolve();
  return function takeTurn() {
    const previous = last;
    let endTurn;
    last = new Promise((resolve) => {
      endTurn = resolve;
    });
    return previous.then(() => endTurn);
  };
}
