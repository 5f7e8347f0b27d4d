import { createStore, type StoreApi } from "zustand/vanilla";

import { MEGABYTE } from "@/lib/byte-size";
import { createTaskQueue } from "@/lib/task-queue";

import {
  type EntryIndex,
  entrySchema,
  measureEntry,
  readEntryIndex,
  sortKeysByUse,
  sumEntryBytes,
  writeEntryIndex,
} from "./entry-index";
import type { RecordStorage } from "./record-storage";

// AsyncStorage on Android cannot read a value above about 2 MB.
const MAX_ENTRY_BYTES = 1.9 * MEGABYTE;

export interface Fetched<Value> {
  value: Value;
  /** When the server sent value, in epoch milliseconds. */
  fetchedAt: number;
}

export interface Entry<Value> extends Fetched<Value> {
  /** Orders the entries. The lowest is evicted first. */
  usedAt: number;
}

type WriteResult = "stored" | "over-limit" | "failed";

/** Entries under one key each, within a count and a byte limit. */
export interface EntryStore {
  /** Holds null until loadIndex or a change has read the index. */
  index: StoreApi<EntryIndex | null>;
  loadIndex(): Promise<EntryIndex>;
  read<Value>(
    key: string,
    parse: (value: unknown) => Value,
  ): Promise<Entry<Value> | null>;
  write(key: string, entry: Entry<unknown>): Promise<WriteResult>;
  remove(key: string): Promise<boolean>;
  clear(): Promise<void>;
}

interface EntryStoreOptions {
  storage: RecordStorage;
  namespace: string;
  maxBytes: number;
  maxCount?: number;
  onLimit: "evict" | "refuse";
}

export function createEntryStore({
  storage,
  namespace,
  maxBytes,
  maxCount = Infinity,
  onLimit,
}: EntryStoreOptions): EntryStore {
  const indexStore = createStore<EntryIndex | null>(() => null);
  const enqueue = createTaskQueue();
  const prefix = `${namespace}/`;

  async function getIndex(): Promise<EntryIndex> {
    const index =
      indexStore.getState() ?? (await readEntryIndex(storage, namespace));
    indexStore.setState(index, true);
    return index;
  }

  async function saveIndex(index: EntryIndex): Promise<void> {
    indexStore.setState(index, true);
    await writeEntryIndex(storage, namespace, index);
  }

  function exceedsLimit(index: EntryIndex): boolean {
    return index.size > maxCount || sumEntryBytes(index) > maxBytes;
  }

  async function readEntry<Value>(
    key: string,
    parse: (value: unknown) => Value,
  ): Promise<Entry<Value> | null> {
    const metadata = indexStore.getState()?.get(key);
    const entry = await storage.read(prefix + key, (data) => {
      const { value, fetchedAt, usedAt } = entrySchema.parse(data);
      return { value: parse(value), fetchedAt, usedAt };
    });
    if (!entry && metadata) void enqueue(() => unlistEntry(key, metadata));
    return entry;
  }

  /** Hides an unreadable entry until the next launch, in case the fault passes. */
  async function unlistEntry(key: string, metadata: unknown): Promise<void> {
    const index = new Map(await getIndex());
    const wasRewritten = index.get(key) !== metadata;
    if (!wasRewritten && index.delete(key)) await saveIndex(index);
  }

  async function writeEntry(
    key: string,
    entry: Entry<unknown>,
  ): Promise<WriteResult> {
    const metadata = measureEntry(entry);
    const index = new Map(await getIndex()).set(key, metadata);
    if (metadata.byteCount > Math.min(MAX_ENTRY_BYTES, maxBytes))
      return "over-limit";
    if (onLimit === "refuse" && exceedsLimit(index)) return "over-limit";

    // Evicting after the write means that a full disk costs no older entry.
    if (!(await storage.write(prefix + key, entry))) return "failed";
    for (const evictedKey of sortKeysByUse(index)) {
      if (!exceedsLimit(index)) break;
      await storage.remove(prefix + evictedKey);
      index.delete(evictedKey);
    }
    await saveIndex(index);
    return index.has(key) ? "stored" : "over-limit";
  }

  async function removeEntry(key: string): Promise<boolean> {
    const index = new Map(await getIndex());
    if (!(await storage.remove(prefix + key))) return false;
    if (index.delete(key)) await saveIndex(index);
    return true;
  }

  async function removeAllEntries(): Promise<void> {
    const storageKeys = await storage.listKeys(prefix);
    await Promise.all(storageKeys.map(storage.remove));
    await saveIndex(await readEntryIndex(storage, namespace));
  }

  return {
    index: indexStore,
    loadIndex: () => enqueue(getIndex),
    read: readEntry,
    write: (key, entry) => enqueue(() => writeEntry(key, entry)),
    remove: (key) => enqueue(() => removeEntry(key)),
    clear: () => enqueue(removeAllEntries),
  };
}
