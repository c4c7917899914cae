/** `subscribe` gives a function that unsubscribes, as effects and useSyncExternalStore expect. */
export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (news) => [...listeners].forEach((listener) => listener(news)),
  };
}
