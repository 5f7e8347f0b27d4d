import { HOUR_MS } from "@/lib/durations";

import {
  subscribeToRecovery,
  subscribeToSuccess,
} from "../runtime/device-status-store";
import { createResourceQuery } from "../runtime/resource-queries";
import type { Runtime } from "../runtime/runtime";
import type { DownloadOutcome } from "./download-store";
import { runDownload } from "./run-download";

const UPDATE_INTERVAL_MS = HOUR_MS;

/** A run that lost its connection is not finished, so it is due again at once. */
function recordOutcome(runtime: Runtime, outcome: DownloadOutcome): void {
  const { record, run } = runtime.offlineDownload;
  if (outcome !== "connection")
    record.setState({ finishedAt: runtime.clock.getCurrentTime() });
  // Cancelling the first download also declines the updates that would follow.
  if (outcome === "cancelled" && record.getState().downloadedAt === undefined)
    record.setState({ isRequested: false });
  run.setState({ status: outcome });
}

/** The download that the reader asks for. */
export async function startDownload(runtime: Runtime): Promise<void> {
  const { record, run } = runtime.offlineDownload;
  if (run.getState().status === "running") return;
  run.setState({ hasManualRun: true });
  record.setState({ isRequested: true, finishedAt: undefined });
  recordOutcome(runtime, await runDownload(runtime));
}

function isUpdateDue({
  clock,
  deviceStatus,
  interfaceState,
  offlineDownload: { record, run },
}: Runtime): boolean {
  const {
    finishedAt = -Infinity,
    isAutomaticUpdateEnabled,
    isRequested,
  } = record.getState();
  return (
    isRequested &&
    isAutomaticUpdateEnabled &&
    // The absolute value covers a clock that was set back.
    Math.abs(clock.getCurrentTime() - finishedAt) >= UPDATE_INTERVAL_MS &&
    run.getState().status !== "running" &&
    deviceStatus.getState().isForeground &&
    interfaceState.getState().hasShownHeadlines
  );
}

/** Resolves to whether the update is still waiting for a connection. */
async function updateIfDue(runtime: Runtime): Promise<boolean> {
  const { deviceStatus, news, offlineDownload, queryClient } = runtime;
  if (!isUpdateDue(runtime)) return false;
  // The headlines get the slow link first, and their failure saves an attempt.
  const hasHeadlines = await queryClient
    .fetchQuery(
      createResourceQuery(runtime, news.createArticleListResource({})),
    )
    .then(Boolean, () => false);
  if (!hasHeadlines) return true;
  if (!isUpdateDue(runtime)) return false;

  const controller = new AbortController();
  const unsubscribe = deviceStatus.subscribe(({ isForeground }) => {
    if (!isForeground) controller.abort();
  });
  const outcome = await runDownload(runtime, controller);
  unsubscribe();

  // Leaving the app pauses the update, and returning continues it.
  if (deviceStatus.getState().isForeground) recordOutcome(runtime, outcome);
  else offlineDownload.run.setState({ status: "idle" });
  return false;
}

/** Updates the download on launch, return and reconnection, once an hour at most. */
export function startAutomaticUpdates(runtime: Runtime): void {
  const { deviceStatus, interfaceState, offlineDownload } = runtime;
  let isWaitingForConnection = false;

  async function tryUpdate(): Promise<void> {
    isWaitingForConnection = false;
    isWaitingForConnection = await updateIfDue(runtime);
  }

  interfaceState.subscribe((state, previousState) => {
    if (state.hasShownHeadlines && !previousState.hasShownHeadlines)
      void tryUpdate();
  });
  subscribeToRecovery(deviceStatus, () => void tryUpdate());
  // The link can also recover while the network monitor reports no change.
  subscribeToSuccess(deviceStatus, () => {
    const { status } = offlineDownload.run.getState();
    if (isWaitingForConnection || status === "connection") void tryUpdate();
  });
}
