import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FailureKind } from "@/api/api-error";
import { dropInvalidValue } from "@/api/field-schemas";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "../runtime/persisted-store";

const downloadRecordSchema = z.object({
  /** When the newest downloaded page was current, in epoch milliseconds. */
  downloadedAt: dropInvalidValue(z.number()),
});

export type DownloadOutcome =
  "completed" | "cancelled" | "storage" | FailureKind;

type DownloadProgress =
  | { status: "idle" | DownloadOutcome }
  | { status: "running"; processedCount: number; cancel: () => void };

export interface OfflineDownload {
  record: StoreApi<z.infer<typeof downloadRecordSchema>>;
  progress: StoreApi<DownloadProgress>;
}

export async function loadOfflineDownload(
  storage: RecordStorage,
): Promise<OfflineDownload> {
  return {
    record: await loadPersistedStore(
      storage,
      "offline-download",
      downloadRecordSchema,
    ),
    progress: createStore<DownloadProgress>(() => ({ status: "idle" })),
  };
}
