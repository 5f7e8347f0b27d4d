import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import { dropInvalidValue } from "@/api/field-schemas";
import { createTaskQueue, type TaskQueue } from "@/lib/task-queue";
import type { PushPermission } from "@/platform/push-gateway";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "../runtime/persisted-store";

export const PUSH_RECORD_KEY = "push-registration";

const stringListSchema = z.array(z.string()).catch([]);

const pushRecordSchema = z
  .object({
    /** The reader's choice. It stays true while the system denies permission. */
    breakingPush: z.boolean().catch(false),
    /** Since the installation or the last erase. Release 1.0 did not store it. */
    hasEverEnabledPush: dropInvalidValue(z.boolean()),
    hasSeenExplanation: z.boolean().catch(false),
    /** Every token that the server may hold, even if its response was lost. */
    sentTokens: stringListSchema,
    /** The one of sentTokens that the server has confirmed. */
    registeredToken: dropInvalidValue(z.string()),
    notifiedArticleIds: stringListSchema,
    tappedNotificationIds: stringListSchema,
  })
  .transform((record) => ({
    ...record,
    hasEverEnabledPush: record.hasEverEnabledPush ?? record.breakingPush,
  }));

export type PushRecord = z.infer<typeof pushRecordSchema>;

interface PushSession {
  /** null until the system has been asked. */
  permission: PushPermission | null;
  /** Set when the system reports that it cannot issue a token. */
  isTransportMissing: boolean;
  isExplanationDeferred: boolean;
}

export interface PushStore {
  record: StoreApi<PushRecord>;
  /** Not persisted. */
  session: StoreApi<PushSession>;
  /** Keeps the calls that register and unregister tokens in order. */
  enqueue: TaskQueue;
  markExplanationSeen(): void;
  /** Withholds the first-launch explanation until the next launch. */
  deferExplanation(): void;
}

export async function loadPushStore(
  storage: RecordStorage,
): Promise<PushStore> {
  const record = await loadPersistedStore(
    storage,
    PUSH_RECORD_KEY,
    pushRecordSchema,
  );
  const session = createStore<PushSession>(() => ({
    permission: null,
    isTransportMissing: false,
    isExplanationDeferred: false,
  }));

  return {
    record,
    session,
    enqueue: createTaskQueue(),
    markExplanationSeen: () => record.setState({ hasSeenExplanation: true }),
    deferExplanation: () => session.setState({ isExplanationDeferred: true }),
  };
}
