import type { Dependencies } from "@/platform/dependencies";
import { createRecordStorage } from "@/storage/record-storage";

import { PUSH_RECORD_KEY, type PushRecord } from "../push/push-store";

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
      .filter((key) => key !== PUSH_RECORD_KEY)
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
  const { logger, nativeCache, pushGateway } = dependencies;
  const steps = {
    pushRecord: () => resetPushRecord(dependencies, sentTokens),
    records: () => removeOtherRecords(dependencies),
    notifications: () => pushGateway.dismissNotifications(),
    nativeCache: () => nativeCache.clear(),
    log: () => logger.clear(),
  };

  const failedSteps: string[] = [];
  for (const [name, runStep] of Object.entries(steps)) {
    await runStep().catch(() => failedSteps.push(name));
  }
  if (failedSteps.length > 0)
    logger.logError("erase_failed", { steps: failedSteps.join(", ") });
  return failedSteps.length === 0;
}
