import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastHost } from "@/components/layout/toast-host";
import { BreakingBar } from "@/features/breaking-news/breaking-bar";
import { useBreakingItem } from "@/features/breaking-news/use-breaking-item";
import { PushHost } from "@/features/push/push-host";
import { useRuntime } from "@/hooks/use-runtime";
import { useThemeColorScheme } from "@/theme/theme-provider";

import { ArticlePreloader } from "./article-preloader";
import { StackNavigator } from "./stack-navigator";

const DOUBLE_TAP_TIMEOUT_MS = 500;

/** The top safe area, which turns red with the breaking bar under it. */
function TopArea(): ReactElement {
  const insets = useSafeAreaInsets();
  const isDark = useThemeColorScheme() === "dark";
  const { item, dismissItem } = useBreakingItem();
  const [isBlockingTaps, setIsBlockingTaps] = useState(false);

  // Closing the bar moves the screen's header under the finger, where the
  // second tap of a double tap would press a button.
  function closeBar(): void {
    dismissItem();
    setIsBlockingTaps(true);
    setTimeout(() => setIsBlockingTaps(false), DOUBLE_TAP_TIMEOUT_MS);
  }

  return (
    <>
      <View
        className={item ? "bg-breaking" : "bg-background"}
        style={{ paddingTop: insets.top }}
      >
        <StatusBar style={item || isDark ? "light" : "dark"} />
        {item && <BreakingBar item={item} onDismiss={closeBar} />}
      </View>
      {isBlockingTaps && (
        <View
          collapsable={false}
          className="absolute inset-x-0 top-0 z-10 h-1/3"
        />
      )}
    </>
  );
}

export function AppShell(): ReactElement {
  const { availableFeatures } = useRuntime();

  return (
    <View className="flex-1 bg-background">
      <TopArea />
      <StackNavigator />
      <ToastHost />
      {availableFeatures.push && <PushHost />}
      <ArticlePreloader />
    </View>
  );
}
