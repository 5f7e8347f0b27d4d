import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BadgeProps {
  label: string;
  accent: Accent;
  icon?: IconName;
}

export function Badge({ label, accent, icon }: BadgeProps): ReactElement {
  return (
    <View
      className={cx(
        "shrink flex-row items-center gap-1.5 rounded-full px-3 py-0.5",
        ACCENT_BACKGROUND_CLASSES[accent],
      )}
    >
      {icon && <Icon icon={icon} color={`on-${accent}`} size={14} />}
      <Text variant="captionBold" color={`on-${accent}`} className="shrink">
        {label}
      </Text>
    </View>
  );
}
