import { getFailureKind } from "@/api/api-error";
import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import { bankFormatsResource } from "@/api/resources/bank-formats";
import { controlLayerResource } from "@/api/resources/control-layer";
import { matchesResource } from "@/api/resources/matches";
import { ratesResource } from "@/api/resources/rates";
import { weatherResource } from "@/api/resources/weather";

import type { Runtime } from "../runtime/runtime";
import {
  type DownloadContext,
  fetchForDownload,
  runStep,
  StorageFullError,
} from "./download-context";
import { downloadFollowed, downloadLatest } from "./download-lists";
import type { DownloadOutcome, DownloadStage } from "./download-store";

const NEWS_COUNT = 60;
const COLUMN_COUNT = 10;

/** What the screens need besides articles, as far as the sources offer it. */
function listExtraResources({
  news,
  availableFeatures,
}: Runtime): Resource<unknown>[] {
  return [
    availableFeatures.rates && ratesResource,
    availableFeatures.weather && weatherResource,
    availableFeatures.matches && matchesResource,
    availableFeatures.bban && bankFormatsResource,
    news.writersResource,
    availableFeatures.controlMap && controlLayerResource,
  ].filter((resource) => resource !== false);
}

async function downloadExtras(context: DownloadContext): Promise<void> {
  const { clock, offlineDownload, queryClient, responses } = context.runtime;
  const resources = listExtraResources(context.runtime);
  const responseKeys = resources.map(({ key }) => key);
  responses.pin(responseKeys);
  offlineDownload.record.setState({ responseKeys });

  const index = await responses.loadIndex();
  for (const resource of resources) {
    const fetchedAt = index.get(resource.key)?.fetchedAt ?? -Infinity;
    if (Math.abs(clock.getCurrentTime() - fetchedAt) < resource.staleTimeMs)
      continue;
    await runStep(context, async () => {
      const response = await fetchForDownload(context, resource);
      queryClient.setQueryData(queryKeys.resource(resource), response);
    });
  }
}

async function downloadNews(context: DownloadContext): Promise<void> {
  const { clock, offlineDownload } = context.runtime;
  const { record } = offlineDownload;
  let isComplete = false;
  await downloadLatest(context, {}, NEWS_COUNT, (storedCount, totalCount) => {
    isComplete = storedCount === totalCount;
    if (!isComplete) record.setState({ progress: { storedCount, totalCount } });
  });
  if (isComplete || context.isAtLimit) {
    const downloadedAt = clock.getCurrentTime();
    record.setState({ downloadedAt, progress: undefined });
  }
}

async function downloadAll(
  context: DownloadContext,
  onStage: (stage: DownloadStage) => void,
): Promise<void> {
  const { articles, follows } = context.runtime;
  for (const follow of follows.getState().follows) {
    onStage("following");
    await runStep(context, () => downloadFollowed(context, follow));
  }

  onStage("news");
  await runStep(context, () => downloadNews(context));

  onStage("extras");
  await runStep(context, () =>
    downloadLatest(context, { section: "opinion" }, COLUMN_COUNT),
  );
  // Older articles go only once everything that replaces them has arrived.
  if (context.failureCount === 0)
    await articles.release("downloaded", context.keptIds);
  await downloadExtras(context);
}

/**
 * Brings the download up to date, and reports through offlineDownload.run.
 * Aborting controller cancels it.
 */
export async function runDownload(
  runtime: Runtime,
  controller = new AbortController(),
): Promise<DownloadOutcome> {
  const { run } = runtime.offlineDownload;
  const { signal } = controller;
  const cancel = (): void => controller.abort();
  const reportStage = (stage: DownloadStage): void =>
    run.setState({ status: "running", stage, cancel });
  const context: DownloadContext = {
    runtime,
    signal,
    keptIds: new Set(),
    completedIds: new Set(),
    failureCount: 0,
    isAtLimit: false,
  };

  try {
    await downloadAll(context, reportStage);
    return context.failureCount === 0 ? "completed" : "server";
  } catch (error) {
    if (signal.aborted) return "cancelled";
    return error instanceof StorageFullError
      ? "storage"
      : getFailureKind(error);
  }
}
