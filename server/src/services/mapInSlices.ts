import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Like `Array.map`, but yields to the event loop between time slices, so that live updates are not delayed. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
  return results;
}
