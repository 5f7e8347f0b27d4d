import type { Dependencies } from "@/platform/dependencies";
import { createRecordStorage } from "@/storage/record-storage";

import { PUSH_RECORD_KEY, type PushRecord } from "../push/push-store";

/** Present from the start of an erase to its end. */
const ERASE_MARKER_KEY = "erase-in-progress";

/** Overwrites the record in one write, so that a kill cannot lose the tokens. */
async function resetPushRecord(
  { keyValueStorage, logger }: Dependencies,
  sentTokens: string[],
): Promise<void> {
  if (sentTokens.length === 0)
    return keyValueStorage.removeItem(PUSH_RECORD_KEY);

  // The stopped runtime's storage refuses writes.
  const { signal } = new AbortController();
  const storage = createRecordStorage({ keyValueStorage, logger, signal });
  const record: Partial<PushRecord> = { sentTokens };
  if (!(await storage.write(PUSH_RECORD_KEY, record)))
    throw new Error(`could not write ${PUSH_RECORD_KEY}`);
}

async function removeOtherRecords({
  keyValueStorage,
}: Dependencies): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  const results = await Promise.allSettled(
    keys
      .filter((key) => key !== PUSH_RECORD_KEY && key !== ERASE_MARKER_KEY)
      .map((key) => keyValueStorage.removeItem(key)),
  );
  if (results.some(({ status }) => status === "rejected"))
    throw new Error("could not remove every storage key");
}

/**
 * Erases everything but sentTokens, which the next runtime unregisters. Call it
 * while no runtime is running. Resolves to whether every step succeeded.
 */
export async function eraseStoredData(
  dependencies: Dependencies,
  sentTokens: string[],
): Promise<boolean> {
  const { keyValueStorage, logger, nativeCache, pushGateway } = dependencies;
  // A full disk refuses the marker, and must not prevent the erase.
  await keyValueStorage
    .setItem(ERASE_MARKER_KEY, sentTokens.join("\n"))
    .catch(() => undefined);

  const steps = {
    pushRecord: () => resetPushRecord(dependencies, sentTokens),
    records: () => removeOtherRecords(dependencies),
    notifications: () => pushGateway.dismissNotifications(),
    nativeCache: () => nativeCache.clear(),
    log: () => logger.clear(),
    marker: () => keyValueStorage.removeItem(ERASE_MARKER_KEY),
  };

  const failedSteps: string[] = [];
  for (const [name, runStep] of Object.entries(steps)) {
    await runStep().catch(() => failedSteps.push(name));
  }
  if (failedSteps.length > 0)
    logger.logError("erase_failed", { steps: failedSteps.join(", ") });
  return failedSteps.length === 0;
}

/** Completes an erase during which the app was killed. */
export async function finishInterruptedErase(
  dependencies: Dependencies,
): Promise<void> {
  const marker = await dependencies.keyValueStorage
    .getItem(ERASE_MARKER_KEY)
    .catch(() => null);
  if (marker !== null)
    await eraseStoredData(dependencies, marker.split("\n").filter(Boolean));
}
