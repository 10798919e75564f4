import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Makes a long `for await` loop yield to the event loop every 10 ms, so that it does not delay live updates. */
export async function* iterateInSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
}
