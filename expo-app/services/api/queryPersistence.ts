import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { addRightsReductionListener } from '@/services/access/rights';

const KEY_PREFIX = 'loadcall.query.1.';
const WRITE_DELAY_MS = 250;
// Android reads values up to 2 MB and stores 6 MB. The rest is left for the pass, the outbox and settings.
const MAX_VALUE_BYTE_COUNT = 1_500_000;
const MAX_TOTAL_BYTE_COUNT = 2_200_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      isMemoryOnly?: boolean;
      /** Reduces large data to the part that is needed offline. */
      selectStoredData?: (data: never) => unknown;
    };
  }
}

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Mirrors a query cache in AsyncStorage, one query per key, and evicts the least recently written. */
export class QueryPersistence {
  /** In order of writing, oldest first. */
  private readonly byteCountsByKey = new Map<string, number>();
  private readonly pendingQueryHashes = new Set<string>();
  private lastFlush: Promise<void> = Promise.resolve();

  constructor(private readonly client: QueryClient) {}

  /** Restores the stored queries and starts mirroring. Returns a function that stops it. */
  async start(): Promise<() => void> {
    // Storage that cannot be read costs only the cache.
    await this.restoreQueries().catch(() => this.removeAll());
    const unsubscribe = this.client.getQueryCache().subscribe((event) => {
      const isDataChange = event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
      if (isDataChange || event.type === 'removed') this.scheduleWrite(event.query);
    });
    const removeListener = addRightsReductionListener(() =>
      this.enqueueFlush(() => this.removeUntrackedValues()),
    );
    return () => {
      unsubscribe();
      removeListener();
    };
  }

  private enqueueFlush(flush: () => Promise<void>): void {
    this.lastFlush = this.lastFlush.then(flush).catch(() => this.removeAll());
  }

  /** Another browser tab stored these, so resetting this tab's queries does not remove them. */
  private async removeUntrackedValues(): Promise<void> {
    for (const key of await this.listKeys()) {
      if (!this.byteCountsByKey.has(key)) await AsyncStorage.removeItem(key);
    }
  }

  private async listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  private async removeAll(): Promise<void> {
    this.byteCountsByKey.clear();
    await AsyncStorage.multiRemove(await this.listKeys());
  }

  private async restoreQueries(): Promise<void> {
    const entries = (await AsyncStorage.multiGet(await this.listKeys())).map(([key, value]) => ({
      ...(JSON.parse(value ?? '') as StoredQuery),
      key,
      byteCount: countBytes(value ?? ''),
    }));
    entries.sort((first, second) => first.updatedAt - second.updatedAt);
    for (const { key, byteCount, queryKey, data, updatedAt } of entries) {
      this.client.setQueryData(queryKey, data, { updatedAt });
      this.byteCountsByKey.set(key, byteCount);
    }
  }

  private scheduleWrite(query: Query): void {
    if (query.meta?.isMemoryOnly) return;
    if (this.pendingQueryHashes.size === 0) {
      setTimeout(() => this.enqueueFlush(() => this.flushWrites()), WRITE_DELAY_MS);
    }
    this.pendingQueryHashes.add(query.queryHash);
  }

  private async flushWrites(): Promise<void> {
    const queryHashes = [...this.pendingQueryHashes];
    this.pendingQueryHashes.clear();
    for (const queryHash of queryHashes) {
      const query = this.client.getQueryCache().get(queryHash);
      const key = KEY_PREFIX + queryHash;
      if (query?.state.data === undefined) await this.removeValue(key);
      else
        await this.writeValue(key, {
          queryKey: query.queryKey,
          data: query.meta?.selectStoredData?.(query.state.data as never) ?? query.state.data,
          updatedAt: query.state.dataUpdatedAt,
        });
    }
  }

  private async writeValue(key: string, storedQuery: StoredQuery): Promise<void> {
    const value = JSON.stringify(storedQuery);
    const byteCount = countBytes(value);
    if (byteCount > MAX_VALUE_BYTE_COUNT) return this.removeValue(key);

    this.byteCountsByKey.delete(key);
    let totalByteCount = [...this.byteCountsByKey.values()].reduce((sum, count) => sum + count, byteCount);
    for (const [oldestKey, oldestByteCount] of this.byteCountsByKey) {
      if (totalByteCount <= MAX_TOTAL_BYTE_COUNT) break;
      totalByteCount -= oldestByteCount;
      await this.removeValue(oldestKey);
    }
    await AsyncStorage.setItem(key, value);
    this.byteCountsByKey.set(key, byteCount);
  }

  private async removeValue(key: string): Promise<void> {
    if (this.byteCountsByKey.delete(key)) await AsyncStorage.removeItem(key);
  }
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
