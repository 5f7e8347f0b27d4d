import { z } from "zod/v3";

import { countUtf8Bytes } from "@/lib/byte-size";
import { createTaskQueue } from "@/lib/task-queue";

import { MAX_RECORD_BYTES, type RecordStorage } from "./record-storage";

const entrySchema = z.object({ value: z.unknown(), fetchedAt: z.number() });

const metadataSchema = z.object({
  byteCount: z.number(),
  fetchedAt: z.number(),
});
const indexSchema = z.array(z.tuple([z.string(), metadataSchema]));

export interface Fetched<Value> {
  value: Value;
  /**
   * When value was requested, in epoch milliseconds. The time of arrival would
   * let a slow response replace a newer one.
   */
  fetchedAt: number;
}

type EntryMetadata = z.infer<typeof metadataSchema>;

/** The size and age of each entry, by entry key. */
type EntryIndex = ReadonlyMap<string, EntryMetadata>;

/** A cache of entries under one key each. Above a byte limit, the oldest go. */
export interface EntryStore {
  loadIndex(): Promise<EntryIndex>;
  read<Value>(
    key: string,
    parse: (value: unknown) => Value,
  ): Promise<Fetched<Value> | null>;
  /** Resolves to whether entry was stored. */
  write(key: string, entry: Fetched<unknown>): Promise<boolean>;
  /** Until the app stops, these keys are neither evicted nor cleared. */
  pin(keys: string[]): void;
  /** The size of what clear would remove. */
  countClearableBytes(): Promise<number>;
  /** Resolves to whether every entry that is not pinned was removed. */
  clear(): Promise<boolean>;
}

interface EntryStoreOptions {
  storage: RecordStorage;
  namespace: string;
  maxBytes: number;
}

function measureEntry(entry: { fetchedAt: number }): EntryMetadata {
  return {
    byteCount: countUtf8Bytes(JSON.stringify(entry)),
    fetchedAt: entry.fetchedAt,
  };
}

function sumBytes(entries: Iterable<[string, EntryMetadata]>): number {
  return [...entries].reduce((sum, [, { byteCount }]) => sum + byteCount, 0);
}

export function createEntryStore({
  storage,
  namespace,
  maxBytes,
}: EntryStoreOptions): EntryStore {
  const enqueue = createTaskQueue();
  const prefix = `${namespace}/`;
  const indexKey = `${namespace}-index`;
  let loadedIndex: EntryIndex | undefined;
  let pinnedKeys = new Set<string>();

  async function listStoredKeys(): Promise<string[]> {
    const storageKeys = await storage.listKeys(prefix);
    return storageKeys.map((storageKey) => storageKey.slice(prefix.length));
  }

  async function rebuildIndex(): Promise<EntryIndex> {
    const index = new Map<string, EntryMetadata>();
    for (const key of await listStoredKeys()) {
      const entry = await storage.read(prefix + key, entrySchema.parse);
      if (entry) index.set(key, measureEntry(entry));
    }
    return index;
  }

  async function getIndex(): Promise<EntryIndex> {
    loadedIndex ??=
      (await storage.read(
        indexKey,
        (data) => new Map(indexSchema.parse(data)),
      )) ?? (await rebuildIndex());
    return loadedIndex;
  }

  function saveIndex(index: EntryIndex): Promise<boolean> {
    loadedIndex = index;
    return storage.write(indexKey, [...index]);
  }

  function listUnpinned(index: EntryIndex): [string, EntryMetadata][] {
    return [...index].filter(([key]) => !pinnedKeys.has(key));
  }

  async function evictEntries(): Promise<void> {
    const index = new Map(await getIndex());
    if (sumBytes(index) <= maxBytes) return;
    const oldestFirst = listUnpinned(index).sort(
      ([, first], [, second]) => first.fetchedAt - second.fetchedAt,
    );
    for (const [key] of oldestFirst) {
      if (sumBytes(index) <= maxBytes) break;
      if (await storage.remove(prefix + key)) index.delete(key);
    }
    await saveIndex(index);
  }

  async function writeEntry(
    key: string,
    entry: Fetched<unknown>,
  ): Promise<boolean> {
    const metadata = measureEntry(entry);
    if (metadata.byteCount > Math.min(MAX_RECORD_BYTES, maxBytes)) return false;

    // With the index first, a kill leaves no entry that is never evicted.
    const previousIndex = await getIndex();
    const isStored =
      (await saveIndex(new Map(previousIndex).set(key, metadata))) &&
      (await storage.write(prefix + key, entry));
    // Evicting after the write means that a full disk costs no older entry.
    await (isStored ? evictEntries() : saveIndex(previousIndex));
    return isStored;
  }

  async function clearEntries(): Promise<boolean> {
    const keys = (await listStoredKeys()).filter((key) => !pinnedKeys.has(key));
    const results = await Promise.all(
      keys.map((key) => storage.remove(prefix + key)),
    );
    await saveIndex(await rebuildIndex());
    return results.every(Boolean);
  }

  return {
    loadIndex: () => enqueue(getIndex),
    read: (key, parse) =>
      storage.read(prefix + key, (data) => {
        const { value, fetchedAt } = entrySchema.parse(data);
        return { value: parse(value), fetchedAt };
      }),
    write: (key, entry) => enqueue(() => writeEntry(key, entry)),
    pin(keys) {
      pinnedKeys = new Set(keys);
    },
    countClearableBytes: async () =>
      sumBytes(listUnpinned(await enqueue(getIndex))),
    clear: () => enqueue(clearEntries),
  };
}
