import { z } from "zod/v3";

import { MEGABYTE } from "@/lib/byte-size";
import type { KeyValueStorage, Logger } from "@/platform/dependencies";

const FORMAT_VERSION = 2;

// AsyncStorage on Android cannot read a value above about 2 MB.
export const MAX_RECORD_BYTES = 1.9 * MEGABYTE;

// A record whose shape changes gets a new key and a migration, so the records
// of every earlier format are read as they are.
const envelopeSchema = z.object({
  version: z.number().min(1).max(FORMAT_VERSION),
  data: z.unknown(),
});

/** Versioned JSON records. No method rejects: a failure is logged. */
export interface RecordStorage {
  /** Returns null if the record is absent or corrupt, or if parse throws. */
  read<Data>(key: string, parse: (data: unknown) => Data): Promise<Data | null>;
  /** Returns whether the record was stored. */
  write(key: string, data: unknown): Promise<boolean>;
  /** Returns whether the record is gone. */
  remove(key: string): Promise<boolean>;
  /**
   * Replaces the records of an earlier format at sourceKeys with one at key.
   * They stay until it is stored. Returns whether it was.
   */
  migrate(sourceKeys: string[], key: string, data: unknown): Promise<boolean>;
  /** False only if the record is known to be absent. It may be unreadable. */
  has(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
}

interface RecordStorageOptions {
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  /** Once aborted, writes and removals are refused. */
  signal: AbortSignal;
}

export function createRecordStorage({
  keyValueStorage,
  logger,
  signal,
}: RecordStorageOptions): RecordStorage {
  function logFailure(event: string, key: string): void {
    // The rest of a key identifies what the reader opened.
    logger.logError(event, { namespace: key.replace(/\/.*/s, "") });
  }

  async function applyChange(
    key: string,
    change: () => Promise<void>,
  ): Promise<boolean> {
    if (signal.aborted) return false;
    try {
      await change();
      return true;
    } catch {
      logFailure("storage_write_failed", key);
      return false;
    }
  }

  function writeRecord(key: string, data: unknown): Promise<boolean> {
    return applyChange(key, () =>
      keyValueStorage.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, data }),
      ),
    );
  }

  function removeRecord(key: string): Promise<boolean> {
    return applyChange(key, () => keyValueStorage.removeItem(key));
  }

  return {
    async read(key, parse) {
      try {
        const text = await keyValueStorage.getItem(key);
        return text === null
          ? null
          : parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch {
        logFailure("storage_read_failed", key);
        return null;
      }
    },
    write: writeRecord,
    remove: removeRecord,
    async migrate(sourceKeys, key, data) {
      if (!(await writeRecord(key, data))) return false;
      for (const sourceKey of sourceKeys) await removeRecord(sourceKey);
      return true;
    },
    has: (key) =>
      keyValueStorage.getItem(key).then(
        (text) => text !== null,
        () => true,
      ),
    async listKeys(prefix) {
      try {
        const keys = await keyValueStorage.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix));
      } catch {
        logFailure("storage_read_failed", prefix);
        return [];
      }
    },
  };
}
