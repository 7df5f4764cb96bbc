/** Gathers items for up to `waitMs` and hands them to `work` together. */
export function createBatcher<Item, Result>(waitMs: number, work: (items: Item[]) => Promise<Result>) {
  const unfinished = new Set<Promise<Result>>();
  let gathering: { items: Item[]; result: Promise<Result>; start(): void } | undefined;

  function gather() {
    const items: Item[] = [];
    let start!: () => void;
    const result: Promise<Result> = new Promise<void>((resolve) => (start = resolve))
      .then(() => {
        clearTimeout(timer);
        gathering = undefined;
        return work(items);
      })
      .finally(() => unfinished.delete(result));
    const timer = setTimeout(start, waitMs);
    unfinished.add(result);
    return { items, result, start };
  }

  return {
    /** Resolves to the result of the batch that the items went in. */
    add(items: Item[]): Promise<Result> {
      gathering ??= gather();
      gathering.items.push(...items);
      return gathering.result;
    },
    /** Stops waiting, and resolves once all that was added so far has been worked on. */
    async flush() {
      gathering?.start();
      await Promise.allSettled(unfinished);
    },
  };
}
