export type Unsubscribe = () => void;

export function createListeners<Event>() {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    add(listener: (event: Event) => unknown): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves when every listener has finished, so that a background task is not ended early. */
    async emit(event: Event) {
      await Promise.all([...listeners].map(async (listener) => listener(event)));
    },
  };
}
