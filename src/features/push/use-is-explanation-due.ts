import { NavigationContainerRefContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useHasShownHeadlines } from "@/hooks/use-has-shown-headlines";
import { useRuntime } from "@/hooks/use-runtime";

function useIsHomeFocused(): boolean {
  const container = useContext(NavigationContainerRefContext)!;
  const subscribe = useCallback(
    (onChange: () => void) => container.addListener("state", onChange),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => container.getCurrentRoute()?.name === "Home",
  );
}

export function useIsExplanationDue(): boolean {
  const { dependencies, pushRegistration } = useRuntime();
  const { hasSeenExplanation } = useStore(pushRegistration.record);
  const { isExplanationDeferred } = useStore(pushRegistration.session);
  const hasShownHeadlines = useHasShownHeadlines();
  const isHomeFocused = useIsHomeFocused();

  return (
    dependencies.pushGateway.isConfigured &&
    !hasSeenExplanation &&
    !isExplanationDeferred &&
    hasShownHeadlines &&
    isHomeFocused
  );
}
