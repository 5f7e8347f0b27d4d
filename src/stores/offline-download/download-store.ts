import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FailureKind } from "@/api/api-error";
import { dropInvalidValue } from "@/api/field-schemas";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "../runtime/persisted-store";

// A download of format 1 held these responses, and did not list them.
const FORMAT_1_RESPONSE_KEYS = ["/rates", "/weather", "/control-layer"];

const progressSchema = z.object({
  storedCount: z.number(),
  totalCount: z.number(),
});

export type DownloadProgress = z.infer<typeof progressSchema>;

const downloadRecordSchema = z
  .object({
    /** When the latest articles were last complete, in epoch milliseconds. */
    downloadedAt: dropInvalidValue(z.number()),
    /** The reader has started a download, which automatic updates wait for. */
    isRequested: dropInvalidValue(z.boolean()),
    isAutomaticUpdateEnabled: z.boolean().catch(true),
    /** When a run last ended, unless a lost connection or a kill ended it. */
    finishedAt: dropInvalidValue(z.number()),
    /** Set while some of the latest articles are missing. */
    progress: dropInvalidValue(progressSchema),
    /** The responses that belong to the download and not to the cache. */
    responseKeys: dropInvalidValue(z.array(z.string())),
  })
  .transform((record) => {
    const hasDownloaded = record.downloadedAt !== undefined;
    return {
      ...record,
      isRequested: record.isRequested ?? hasDownloaded,
      responseKeys:
        record.responseKeys ?? (hasDownloaded ? FORMAT_1_RESPONSE_KEYS : []),
    };
  });

export type DownloadOutcome =
  "completed" | "cancelled" | "storage" | FailureKind;

export type DownloadStage = "following" | "news" | "extras";

interface DownloadRun {
  status: "idle" | "running" | DownloadOutcome;
  stage: DownloadStage;
  cancel: () => void;
  /** The reader has started a run since launch. */
  hasManualRun: boolean;
}

export interface OfflineDownload {
  record: StoreApi<z.infer<typeof downloadRecordSchema>>;
  /** The current or last run since launch. */
  run: StoreApi<DownloadRun>;
  setIsAutomaticUpdateEnabled(isEnabled: boolean): void;
}

export async function loadOfflineDownload(
  storage: RecordStorage,
): Promise<OfflineDownload> {
  const record = await loadPersistedStore(
    storage,
    "offline-download",
    downloadRecordSchema,
  );
  return {
    record,
    run: createStore<DownloadRun>(() => ({
      status: "idle",
      stage: "news",
      cancel: () => undefined,
      hasManualRun: false,
    })),
    setIsAutomaticUpdateEnabled: (isAutomaticUpdateEnabled) =>
      record.setState({ isAutomaticUpdateEnabled }),
  };
}
