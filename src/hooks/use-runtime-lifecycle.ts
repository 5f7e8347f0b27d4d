import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";

import { finishInterruptedErase } from "@/stores/runtime/erase-stored-data";
import { preloadResource } from "@/stores/runtime/resource-queries";
import { loadRuntime, type Runtime } from "@/stores/runtime/runtime";
import type { AppDependencies } from "@/stores/runtime/runtime-core";
import { loadFonts } from "@/theme/fonts";

/**
 * Stops the runtime, so that nothing in flight can write, runs task, and
 * resolves to a new runtime loaded from what task left in storage.
 */
export type RestartRuntime = (task: () => Promise<void>) => Promise<Runtime>;

interface RuntimeLifecycle {
  runtime: Runtime | null;
  hasRestarted: boolean;
  restartRuntime: RestartRuntime;
}

export const RestartRuntimeContext = createContext<RestartRuntime | null>(null);

export function useRestartRuntime(): RestartRuntime {
  const restartRuntime = useContext(RestartRuntimeContext);
  if (!restartRuntime)
    throw new Error(
      "useRestartRuntime requires a RestartRuntimeContext provider",
    );
  return restartRuntime;
}

/** Home's cached page is in memory, and its request sent, before any render. */
async function startRuntime(
  dependencies: AppDependencies,
  signal: AbortSignal,
): Promise<Runtime> {
  const fontLoading = loadFonts().catch(() =>
    dependencies.logger.logError("font_load_failed"),
  );
  await finishInterruptedErase(dependencies);
  const runtime = await loadRuntime(dependencies, signal);
  await preloadResource(runtime, runtime.news.createArticleListResource({}));
  await fontLoading;
  return runtime;
}

export function useRuntimeLifecycle(
  dependencies: AppDependencies,
): RuntimeLifecycle {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasRestarted, setHasRestarted] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  const replaceRuntime = useCallback(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return startRuntime(dependencies, controller.signal).then((nextRuntime) => {
      if (!controller.signal.aborted) setRuntime(nextRuntime);
      return nextRuntime;
    });
  }, [dependencies]);

  useEffect(() => {
    void replaceRuntime();
    return () => controllerRef.current?.abort();
  }, [replaceRuntime]);

  const restartRuntime = useCallback<RestartRuntime>(
    async (task) => {
      controllerRef.current?.abort();
      setRuntime(null);
      setHasRestarted(true);
      await task().catch(() =>
        dependencies.logger.logError("restart_task_failed"),
      );
      return replaceRuntime();
    },
    [dependencies, replaceRuntime],
  );

  return { runtime, hasRestarted, restartRuntime };
}
