export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const newItems = [...items];
  newItems.splice(toIndex, 0, ...newItems.splice(fromIndex, 1));
  return newItems;
}

export function splitIntoRows<Item>(items: Item[], columnCount: number): Item[][] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** The items that satisfy `predicate`, then the others, each in their original order. */
export function moveToFront<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}
