import { expect, test, vi } from 'vitest';
import { ReadCache } from '../src/database/readCache';

function createCache() {
  const cache = new ReadCache();
  cache.setAvailability(true);
  return cache;
}

test('concurrent readers share one load', async () => {
  const cache = createCache();
  const load = vi.fn(async () => 'value');
  await Promise.all([cache.getOrLoad('key', [], load), cache.getOrLoad('key', [], load)]);
  expect(load).toHaveBeenCalledTimes(1);
});

test('a load that began before an invalidation is not served after it', async () => {
  const cache = createCache();
  const earlierRead = cache.getOrLoad('key', ['tag'], async () => 'old');
  cache.invalidateTag('tag');
  await earlierRead;
  expect(await cache.getOrLoad('key', ['tag'], async () => 'new')).toBe('new');
});

test('invalidating another tag keeps the entry', async () => {
  const cache = createCache();
  await cache.getOrLoad('key', ['tag'], async () => 'old');
  cache.invalidateTag('other');
  expect(await cache.getOrLoad('key', ['tag'], async () => 'new')).toBe('old');
});

test('a failed load is not cached', async () => {
  const cache = createCache();
  await cache.getOrLoad('key', [], () => Promise.reject(new Error('failed'))).catch(() => undefined);
  expect(await cache.getOrLoad('key', [], async () => 'value')).toBe('value');
});

test('bodies beyond 256 MB evict the least recently used one', async () => {
  const cache = createCache();
  const body = { byteLength: 100 * 1024 * 1024 };
  for (const key of ['first', 'second', 'third']) await cache.getOrLoad(key, [], async () => body);
  expect(await cache.getOrLoad('second', [], async () => 'reloaded')).toBe(body);
  expect(await cache.getOrLoad('first', [], async () => 'reloaded')).toBe('reloaded');
});
