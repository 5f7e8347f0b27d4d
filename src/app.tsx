import "./theme/global.css";

import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { ReaderThemeProvider } from "./components/preferences/reader-theme-provider";
import { RuntimeContext } from "./hooks/use-runtime";
import {
  RestartRuntimeContext,
  useRuntimeLifecycle,
} from "./hooks/use-runtime-lifecycle";
import { AppShell } from "./navigation/app-shell";
import { NavigationRoot } from "./navigation/navigation-root";
import type { AppDependencies } from "./stores/runtime/runtime-core";

interface AppProvidersProps {
  dependencies: AppDependencies;
  /** Called once the runtime has loaded. hasRestarted is true after an erase. */
  children: (hasRestarted: boolean) => ReactNode;
}

/** The runtime, the query cache, the theme and the device's metrics. */
export function AppProviders({
  dependencies,
  children,
}: AppProvidersProps): ReactElement {
  const { runtime, hasRestarted, restartRuntime } =
    useRuntimeLifecycle(dependencies);
  useEffect(() => {
    if (runtime) hideSplashScreen();
  }, [runtime]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime && (
        <RuntimeContext value={runtime}>
          <RestartRuntimeContext value={restartRuntime}>
            <QueryClientProvider client={runtime.queryClient}>
              <ReaderThemeProvider>
                {children(hasRestarted)}
              </ReaderThemeProvider>
            </QueryClientProvider>
          </RestartRuntimeContext>
        </RuntimeContext>
      )}
    </SafeAreaProvider>
  );
}

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      {(hasRestarted) => (
        <NavigationRoot shouldIgnoreLaunchLink={hasRestarted}>
          <AppShell />
        </NavigationRoot>
      )}
    </AppProviders>
  );
}
