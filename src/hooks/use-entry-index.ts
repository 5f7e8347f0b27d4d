import { useEffect } from "react";
import { useStore } from "zustand";

import type { EntryIndex } from "@/storage/entry-index";
import type { EntryStore } from "@/storage/entry-store";

function useLoadIndex(store: EntryStore, shouldLoad: boolean): void {
  useEffect(() => {
    if (shouldLoad && !store.index.getState()) void store.loadIndex();
  }, [shouldLoad, store]);
}

/** The index of store, or null until it is loaded. */
export function useEntryIndex(
  store: EntryStore,
  shouldLoad = true,
): EntryIndex | null {
  useLoadIndex(store, shouldLoad);
  return useStore(store.index);
}

/** False until the index is loaded. Renders again only when the result changes. */
export function useIndexCondition(
  store: EntryStore,
  condition: (index: EntryIndex) => boolean,
  shouldLoad = true,
): boolean {
  useLoadIndex(store, shouldLoad);
  return useStore(store.index, (index) => index !== null && condition(index));
}
