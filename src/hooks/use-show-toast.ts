import { useCallback } from "react";

import { setToast, type Toast } from "@/stores/runtime/interface-store";

import { useRuntime } from "./use-runtime";

export function useShowToast(): (
  message: string,
  action?: Toast["action"],
) => void {
  const { interfaceState } = useRuntime();
  return useCallback(
    (message, action) => setToast(interfaceState, { message, action }),
    [interfaceState],
  );
}
