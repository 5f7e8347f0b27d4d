import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./persisted-store";

const pushRegistrationSchema = z.object({
  breakingPush: z.boolean().catch(false),
});

export type PushRegistrationStore = StoreApi<
  z.infer<typeof pushRegistrationSchema>
>;

export function loadPushRegistrationStore(
  storage: RecordStorage,
): Promise<PushRegistrationStore> {
  return loadPersistedStore(
    storage,
    "push-registration",
    pushRegistrationSchema,
  );
}
