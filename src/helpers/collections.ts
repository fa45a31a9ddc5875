export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export function findById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | null | undefined,
): Row | null {
  return rows.find((row) => row.id === id) ?? null;
}

/** Each value once, in order of first appearance, leaving out null. */
export function distinct<Value>(values: readonly (Value | null)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

export function findRepeat<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => unknown,
): Item | undefined {
  const seen = new Set();
  return items.find((item) => seen.size === seen.add(keyOf(item)).size);
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
