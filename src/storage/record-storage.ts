import { z } from "zod/v3";

import type { KeyValueStorage, Logger } from "@/platform/dependencies";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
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
    write: (key, data) =>
      applyChange(key, () =>
        keyValueStorage.setItem(
          key,
          JSON.stringify({ version: FORMAT_VERSION, data }),
        ),
      ),
    remove: (key) => applyChange(key, () => keyValueStorage.removeItem(key)),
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
