/** Items whose key is undefined are omitted. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key | undefined,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The items that share the highest score, in their original order. */
export function findBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const scores = items.map(getScore);
  const bestScore = scores.reduce((best, score) => Math.max(best, score), -Infinity);
  return items.filter((_, index) => scores[index] === bestScore);
}

/** The item with the highest positive score. Undefined if there is none, or a tie. */
export function findUniqueBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  return getOnlyItem(findBest(items, getScore).filter((item) => getScore(item) > 0));
}

export function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function isPresent<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

export function sumValues(values: readonly (number | null)[]): number {
  return values.reduce<number>((total, value) => total + (value ?? 0), 0);
}
