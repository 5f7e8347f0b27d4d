import { useStore } from "zustand";

import { useRuntime } from "./use-runtime";

export function useHasShownHeadlines(): boolean {
  return useStore(
    useRuntime().interfaceState,
    (state) => state.hasShownHeadlines,
  );
}
