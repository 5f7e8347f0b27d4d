import type { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/storage/record-storage";

/**
 * Loads a store that writes each change back under key. Every field of schema
 * needs a `.catch()` default, so that an invalid field resets only itself.
 */
export async function loadPersistedStore<State extends object>(
  storage: RecordStorage,
  key: string,
  schema: z.ZodType<State, z.ZodTypeDef, unknown>,
): Promise<StoreApi<State>> {
  const storedState = await storage.read(key, schema.parse);
  const store = createStore<State>(() => storedState ?? schema.parse({}));
  store.subscribe((state) => void storage.write(key, state));
  return store;
}
