import { iterateInSlices } from './iterateInSlices';

/** Like `Array.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const item of iterateInSlices(items)) results.push(mapItem(item));
  return results;
}
