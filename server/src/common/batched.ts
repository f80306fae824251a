import { cargoQueue } from 'async';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns work on many items into a call for one. Calls that arrive while a round is running share
 * the next round, so a busy server makes fewer round trips and a quiet one never waits.
 */
export function batched<Item, Result>(
  work: (items: Item[]) => Promise<Result[]>,
  { concurrency = 1, size = 500 } = {},
): (item: Item) => Promise<Result> {
  const queue = cargoQueue<Waiter<Item, Result>>(
    (waiters, done) => {
      work(waiters.map(({ item }) => item))
        .then((results) => results.forEach((result, at) => waiters[at]?.resolve(result)))
        .catch((error: unknown) => waiters.forEach(({ reject }) => reject(error)))
        .finally(done);
    },
    concurrency,
    size,
  );
  return (item) => new Promise((resolve, reject) => void queue.push({ item, resolve, reject }));
}
