import { useEffect } from "react";

import { useHasShownHeadlines } from "@/hooks/use-has-shown-headlines";
import { useRuntime } from "@/hooks/use-runtime";
import { subscribeToRecovery } from "@/stores/runtime/device-status-store";
import { synchronizePush } from "@/stores/push/synchronize-push";

/** Synchronizes after launch, on resume, on reconnection and on a new token. */
export function usePushSynchronization(): void {
  const runtime = useRuntime();
  const hasShownHeadlines = useHasShownHeadlines();

  useEffect(() => {
    if (hasShownHeadlines) void synchronizePush(runtime);
  }, [hasShownHeadlines, runtime]);

  useEffect(
    () =>
      subscribeToRecovery(
        runtime.deviceStatus,
        () => void synchronizePush(runtime),
      ),
    [runtime],
  );

  useEffect(
    () =>
      runtime.dependencies.pushGateway.onTokenChange(
        () => void synchronizePush(runtime),
      ),
    [runtime],
  );
}
