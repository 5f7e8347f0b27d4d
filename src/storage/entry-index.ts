import { z } from "zod/v3";

import { countUtf8Bytes } from "@/lib/byte-size";

import type { RecordStorage } from "./record-storage";

export const entrySchema = z.object({
  value: z.unknown(),
  fetchedAt: z.number(),
  usedAt: z.number(),
});

const metadataSchema = z.object({ byteCount: z.number(), usedAt: z.number() });
const indexSchema = z.array(z.tuple([z.string(), metadataSchema]));

type EntryMetadata = z.infer<typeof metadataSchema>;

/** The size and last use of each entry in a namespace, by entry key. */
export type EntryIndex = ReadonlyMap<string, EntryMetadata>;

export function measureEntry(entry: { usedAt: number }): EntryMetadata {
  return {
    byteCount: countUtf8Bytes(JSON.stringify(entry)),
    usedAt: entry.usedAt,
  };
}

export function sumEntryBytes(index: EntryIndex): number {
  return [...index.values()].reduce(
    (total, { byteCount }) => total + byteCount,
    0,
  );
}

/** The keys of index, least recently used first. */
export function sortKeysByUse(index: EntryIndex): string[] {
  return [...index]
    .sort(([, first], [, second]) => first.usedAt - second.usedAt)
    .map(([key]) => key);
}

export function writeEntryIndex(
  storage: RecordStorage,
  namespace: string,
  index: EntryIndex,
): Promise<boolean> {
  return storage.write(`index/${namespace}`, [...index]);
}

/**
 * The stored keys decide which entries exist. The stored index only saves
 * reading them, so losing it or an update to it loses no entry.
 */
export async function readEntryIndex(
  storage: RecordStorage,
  namespace: string,
): Promise<EntryIndex> {
  const prefix = `${namespace}/`;
  const storedIndex = new Map(
    await storage.read(`index/${namespace}`, indexSchema.parse),
  );
  const index = new Map<string, EntryMetadata>();

  for (const storageKey of await storage.listKeys(prefix)) {
    const key = storageKey.slice(prefix.length);
    const metadata =
      storedIndex.get(key) ??
      (await storage.read(storageKey, (data) =>
        measureEntry(entrySchema.parse(data)),
      ));
    if (metadata) index.set(key, metadata);
  }
  return index;
}
