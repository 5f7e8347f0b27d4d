import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastHost } from "@/components/layout/toast-host";
import { BreakingBar } from "@/features/breaking-news/breaking-bar";
import { useBreakingItem } from "@/features/breaking-news/use-breaking-item";
import { PushNotificationHost } from "@/features/push/push-notification-host";
import { useThemeColorScheme } from "@/theme/theme-provider";

import { ArticlePreloader } from "./article-preloader";
import { StackNavigator } from "./stack-navigator";

/** The top safe area, which turns red with the breaking bar under it. */
function TopArea(): ReactElement {
  const insets = useSafeAreaInsets();
  const colorScheme = useThemeColorScheme();
  const breakingItem = useBreakingItem();

  return (
    <View
      className={breakingItem ? "bg-breaking" : "bg-background"}
      style={{ paddingTop: insets.top }}
    >
      <StatusBar
        style={breakingItem || colorScheme === "dark" ? "light" : "dark"}
      />
      {breakingItem && <BreakingBar item={breakingItem} />}
    </View>
  );
}

export function AppShell(): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <TopArea />
      <StackNavigator />
      <ToastHost />
      <PushNotificationHost />
      <ArticlePreloader />
    </View>
  );
}
