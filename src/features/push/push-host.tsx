import {
  NavigationContainerRefContext,
  useNavigation,
} from "@react-navigation/native";
import {
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useSyncExternalStore,
} from "react";
import { useStore } from "zustand";

import { useHasShownHeadlines } from "@/hooks/use-has-shown-headlines";
import { useRuntime } from "@/hooks/use-runtime";
import { startPushSynchronization } from "@/stores/push/push-registration";
import { subscribeToPushes } from "@/stores/push/receive-push";

import { PushExplanationSheet } from "./push-explanation-sheet";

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

/** The sheet covers nothing but Home, and only once Home shows some news. */
function FirstLaunchExplanation(): ReactElement | null {
  const { session } = useRuntime().push;
  const isDeferred = useStore(session, (state) => state.isExplanationDeferred);
  const hasShownHeadlines = useHasShownHeadlines();
  const isHomeFocused = useIsHomeFocused();

  return !isDeferred && hasShownHeadlines && isHomeFocused ? (
    <PushExplanationSheet />
  ) : null;
}

/** Mount it after the navigator, which must exist before a launch tap is read. */
export function PushHost(): ReactElement | null {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const needsExplanation = useStore(
    runtime.push.record,
    (record) => !record.hasSeenExplanation && !record.hasEverEnabledPush,
  );

  useEffect(() => startPushSynchronization(runtime), [runtime]);
  useEffect(
    () =>
      subscribeToPushes(runtime, (articleId) =>
        navigation.navigate("Article", { articleId }),
      ),
    [navigation, runtime],
  );

  return needsExplanation && runtime.dependencies.pushGateway.isConfigured ? (
    <FirstLaunchExplanation />
  ) : null;
}
