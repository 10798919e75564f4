/** Compared item by item, lowest first. Keys of one comparison have the same length. */
export type SortKey = number[];

/** Groups the `items` with equal values, lowest value first. A group keeps the order of `items`. */
export function groupBySortValue<Item>(items: Item[], getSortValue: (item: Item) => number): Item[][] {
  const groupsByValue = new Map<number, Item[]>();
  for (const item of items) {
    const value = getSortValue(item);
    const group = groupsByValue.get(value);
    if (group) group.push(item);
    else groupsByValue.set(value, [item]);
  }
  return [...groupsByValue].sort(([first], [second]) => first - second).map(([, group]) => group);
}

export function groupBySortKey<Item>(items: Item[], getSortKey: (item: Item) => SortKey): Item[][] {
  const entries = items.map((item) => ({ item, key: getSortKey(item) }));
  const keyLength = entries[0]?.key.length ?? 0;
  let groups = [entries];
  for (let index = 0; index < keyLength; index += 1) {
    groups = groups.flatMap((group) => groupBySortValue(group, ({ key }) => key[index] ?? 0));
  }
  return groups.filter((group) => group.length > 0).map((group) => group.map(({ item }) => item));
}
