/** Returns `items` with each of `updates` added, or replacing the item that has its id. */
export function mergeById<Item extends { id: string }>(
  items: readonly Item[],
  updates: readonly Item[]
): Item[] {
  return [...new Map([...items, ...updates].map((item) => [item.id, item])).values()];
}

export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns null for an empty list, so that missing data is never shown as 0. */
export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
