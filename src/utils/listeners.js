/** Those who watch a store. `subscribe` gives the function that stops the watching. */
export function createListeners() {
  const listeners = new Set();
  return {
    notify: () => listeners.forEach((listener) => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
