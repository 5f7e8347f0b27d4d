import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface NoticeProps {
  icon: IconName;
  accent: Accent;
  title?: string;
  message: string;
}

export function Notice({
  icon,
  accent,
  title,
  message,
}: NoticeProps): ReactElement {
  const color = `on-${accent}` as const;
  return (
    <View
      aria-live="polite"
      className={cx(
        "flex-row gap-3 rounded-card px-4 py-3",
        ACCENT_BACKGROUND_CLASSES[accent],
      )}
    >
      <View className="pt-0.5">
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text variant="bodyBold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text color={color}>{message}</Text>
      </View>
    </View>
  );
}
