import { useStore } from "zustand";

import { useRuntime } from "./use-runtime";

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStatus, (status) => status.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useRuntime().deviceStatus, (status) => status.isForeground);
}
