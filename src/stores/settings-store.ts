import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import { datetimeSchema, dropInvalidValue } from "@/api/field-schemas";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./runtime/persisted-store";

export const MIN_TEXT_SCALE = 0.85;
export const MAX_TEXT_SCALE = 1.5;

const settingsSchema = z.object({
  theme: z.enum(["light", "dark", "system"]).catch("system"),
  textScale: z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).catch(1),
  stateCode: z.string().catch("KH"),
  /** Absent until the reader picks one. Prayer times then follow stateCode. */
  prayerLocationId: dropInvalidValue(z.string()),
  sourceCurrencyCode: z.string().catch("USD"),
  targetCurrencyCode: z.string().catch("SDG"),
  isDataSaverEnabled: z.boolean().catch(false),
  dismissedBreakingId: dropInvalidValue(z.string()),
  dismissedBreakingCreatedAt: dropInvalidValue(datetimeSchema),
  /** Dismissed breaking items whose createdAt was still in the future. */
  dismissedPostdatedIds: dropInvalidValue(z.array(z.string())),
});

export type Settings = z.infer<typeof settingsSchema>;

export function updateSettings(
  store: StoreApi<Settings>,
  changes: Partial<Settings>,
): void {
  store.setState(changes);
}

export function loadSettingsStore(
  storage: RecordStorage,
): Promise<StoreApi<Settings>> {
  return loadPersistedStore(storage, "settings", settingsSchema);
}
