import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppMark } from "@/components/ui/app-mark";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { THEME_COLORS } from "@/theme/colors";

import type { FakePushGateway } from "./fake-push-gateway";

/** Stands in for the system's notification. It shows the newest in the tray. */
export function FakeNotificationBanner({
  gateway,
}: {
  gateway: FakePushGateway;
}): ReactElement | null {
  const notification = useStore(gateway.notifications, (tray) => tray.at(-1));
  if (!notification) return null;

  return (
    <View style={styles.banner}>
      <Touchable
        label={`إشعار: ${notification.title}`}
        onPress={() => gateway.tapNotification(notification)}
        className="flex-1 flex-row items-center gap-3 py-3 ps-3"
      >
        <AppMark size={40} />
        <View className="flex-1">
          <Text variant="bodyBold" color="on-media">
            عاجل
          </Text>
          <Text color="on-media" numberOfLines={2}>
            {notification.title}
          </Text>
        </View>
      </Touchable>
      <Touchable
        label="إزالة الإشعار"
        onPress={() => gateway.dismissNotification(notification)}
        className="items-center justify-center"
      >
        <Icon icon="x" color="on-media" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    start: 8,
    end: 8,
    flexDirection: "row",
    borderRadius: 20,
    backgroundColor: THEME_COLORS.dark.border,
    boxShadow: "0 6px 20px #00000066",
  },
});
