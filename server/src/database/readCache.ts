import { LRUCache } from 'lru-cache';
import { ApiError } from '../errors';

const MAX_ENTRY_COUNT = 20_000;
const MAX_BODY_BYTE_COUNT = 256 * 1024 * 1024;

/** Invalidate this tag when a change can alter who may see what. Open sockets are then authorized again. */
export const RIGHTS_TAG = 'rights';

interface CacheEntry {
  value: Promise<unknown>;
  sequenceNumber: number;
  byteCount: number;
}

/** Measures response bodies, of which query parameters can make many. Other values exist once per record. */
function measureBody(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value);
  return value instanceof Object && 'byteLength' in value ? Number(value.byteLength) : 0;
}

/** Keeps the results of reads until a transaction invalidates one of their tags. */
export class ReadCache {
  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_BODY_BYTE_COUNT,
    sizeCalculation: ({ byteCount }) => Math.max(1, byteCount),
  });
  private readonly invalidationsByTag = new Map<string, number>();
  private sequenceNumber = 0;
  private isAvailable = false;

  /** Concurrent callers share one call of `load` and one value, which they must not mutate. */
  async getOrLoad<Value>(key: string, tags: string[], load: () => Promise<Value>): Promise<Value> {
    this.assertAvailable();
    const cachedEntry = this.entries.get(key);
    if (cachedEntry && this.isCurrent(cachedEntry, tags)) return cachedEntry.value as Promise<Value>;

    const entry = { value: load(), sequenceNumber: this.sequenceNumber, byteCount: 0 };
    this.entries.set(key, entry);
    try {
      const value = await entry.value;
      if (this.entries.peek(key) === entry)
        this.entries.set(key, { ...entry, byteCount: measureBody(value) });
      return value;
    } catch (error) {
      if (this.entries.peek(key) === entry) this.entries.delete(key);
      throw error;
    }
  }

  assertAvailable(): void {
    if (!this.isAvailable) throw new ApiError('unavailable', 'The database is unavailable');
  }

  invalidateTag(tag: string): void {
    this.sequenceNumber += 1;
    this.invalidationsByTag.set(tag, this.sequenceNumber);
  }

  /** Invalidations are missed while the database is unavailable, so nothing cached survives an outage. */
  setAvailability(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.entries.clear();
    this.invalidationsByTag.clear();
  }

  private isCurrent(entry: CacheEntry, tags: string[]): boolean {
    return tags.every((tag) => (this.invalidationsByTag.get(tag) ?? 0) <= entry.sequenceNumber);
  }
}
