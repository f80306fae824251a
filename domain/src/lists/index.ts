export const sumOf = <Item>(items: readonly Item[], size: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + size(item), 0);

export const meanOf = <Item>(items: readonly Item[], size: (item: Item) => number): number =>
  sumOf(items, size) / items.length;

export function maxOrNull(values: readonly (number | null | undefined)[]): number | null {
  const numbers = values.filter((value) => typeof value === 'number');
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Deals items, in order, into batches no heavier than `most`. One that is heavier goes alone. */
export function inBatches<Item>(
  items: readonly Item[],
  most: number,
  weigh: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let room = -1;
  for (const item of items) {
    const weight = weigh(item);
    if (weight > room) {
      batches.push([]);
      room = most;
    }
    batches.at(-1)?.push(item);
    room -= weight;
  }
  return batches;
}

/** Created on first use, because loading locale data would slow the app's launch. */
let nameCollator: Intl.Collator | undefined;

/** "Fridge 2" sorts before "Fridge 10", and "éclair" before "Freezer". */
export function compareNames(left: string, right: string): number {
  nameCollator ??= new Intl.Collator('en-GB', { numeric: true });
  return nameCollator.compare(left, right);
}

export const sortByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
  [...items].sort((left, right) => compareNames(left.name, right.name));
