import { ApiError, getFailureKind } from "@/api/api-error";
import { queryKeys } from "@/api/query-keys";
import type { Resource } from "@/api/resource";
import { controlLayerResource } from "@/api/resources/control-layer";
import { ratesResource } from "@/api/resources/rates";
import { weatherResource } from "@/api/resources/weather";

import type { Runtime } from "../runtime/runtime";
import {
  type DownloadContext,
  downloadArticles,
  StorageFullError,
} from "./download-articles";
import type { DownloadOutcome } from "./download-store";

function listResources({ news, offers }: Runtime): Resource<unknown>[] {
  return [
    news.breakingResource,
    ...(offers.rates ? [ratesResource] : []),
    ...(offers.weather ? [weatherResource] : []),
    ...(offers.controlMap ? [controlLayerResource] : []),
  ];
}

async function downloadResource(
  { core, signal, onRequestFailed }: DownloadContext,
  resource: Resource<unknown>,
): Promise<void> {
  try {
    const response = await core.resourceLoader.fetchResource(resource, {
      signal,
    });
    core.queryClient.setQueryData(queryKeys.resource(resource), response);
  } catch (error) {
    onRequestFailed(error);
  }
}

/** One bad response costs only its own content. These affect every request. */
function isFatalError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.kind === "connection" || error.status === 429)
  );
}

/** Downloads for offline reading, and reports through offlineDownload.progress. */
export async function runDownload(runtime: Runtime): Promise<void> {
  const { progress, record } = runtime.offlineDownload;
  if (progress.getState().status === "running") return;

  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  let outcome: DownloadOutcome = "completed";
  let processedCount = 0;
  progress.setState({ status: "running", processedCount, cancel }, true);

  const context: DownloadContext = {
    core: runtime,
    signal: controller.signal,
    onArticleProcessed() {
      if (controller.signal.aborted) return;
      if (processedCount === 0)
        record.setState({ downloadedAt: runtime.clock.getCurrentTime() });
      processedCount += 1;
      progress.setState({ status: "running", processedCount, cancel }, true);
    },
    onRequestFailed(error) {
      if (isFatalError(error)) throw error;
      outcome = "server";
    },
  };

  try {
    await downloadArticles(context);
    await Promise.all(
      listResources(runtime).map((resource) =>
        downloadResource(context, resource),
      ),
    );
  } catch (error) {
    if (controller.signal.aborted) outcome = "cancelled";
    else
      outcome =
        error instanceof StorageFullError ? "storage" : getFailureKind(error);
  }
  // Ends the requests that ran beside a failed one.
  cancel();
  progress.setState({ status: outcome }, true);
}
