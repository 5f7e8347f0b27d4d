import { createTaskQueue } from "@/lib/task-queue";

import type { KeyValueStorage, Logger } from "./dependencies";

const STORAGE_KEY = "log";
const MAX_LINE_COUNT = 200;
const MAX_LINE_LENGTH = 500;

/** Keeps the newest log lines on the phone. It sends nothing. */
export function createDeviceLogger(storage: KeyValueStorage): Logger {
  const enqueue = createTaskQueue();

  async function readLines(): Promise<string[]> {
    return (await storage.getItem(STORAGE_KEY))?.split("\n") ?? [];
  }

  return {
    logError(event, details = {}) {
      const line = `${new Date().toISOString()} ${event} ${JSON.stringify(details)}`;
      enqueue(async () => {
        const lines = [...(await readLines()), line.slice(0, MAX_LINE_LENGTH)];
        await storage.setItem(
          STORAGE_KEY,
          lines.slice(-MAX_LINE_COUNT).join("\n"),
        );
      }).catch(() => {
        // A failure to write the log has nowhere to be reported.
      });
    },
    readLines: () => enqueue(readLines),
    clear: () => enqueue(() => storage.removeItem(STORAGE_KEY)),
  };
}
