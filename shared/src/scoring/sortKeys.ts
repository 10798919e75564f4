/** Compared item by item, lowest first. Keys of one comparison have the same length. */
export type SortKey = number[];

function compareSortKeys(first: SortKey, second: SortKey): number {
  for (let index = 0; index < first.length; index += 1) {
    const difference = (first[index] ?? 0) - (second[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Sorts `items` and groups those with equal keys. A group keeps the order of `items`. */
export function groupBySortKey<Item>(items: Item[], getSortKey: (item: Item) => SortKey): Item[][] {
  const entries = items.map((item) => ({ item, key: getSortKey(item) }));
  entries.sort((first, second) => compareSortKeys(first.key, second.key));

  const groups: { key: SortKey; items: Item[] }[] = [];
  for (const { item, key } of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup && compareSortKeys(lastGroup.key, key) === 0) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }
  return groups.map((group) => group.items);
}
