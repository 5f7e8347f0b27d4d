import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

import { Icon, type IconName } from "./icon";

const ICON_SIZES = { small: 18, medium: 26, large: 40 };

const getTileClasses = cva("items-center justify-center", {
  variants: {
    size: {
      small: "h-9 w-9 rounded-thumbnail",
      medium: "h-12 w-12 rounded-card",
      large: "h-24 w-24 rounded-full",
    },
  },
});

interface IconTileProps {
  icon: IconName;
  accent: Accent;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon,
  accent,
  size = "small",
}: IconTileProps): ReactElement {
  return (
    <View
      className={getTileClasses({
        size,
        className: ACCENT_BACKGROUND_CLASSES[accent],
      })}
    >
      <Icon icon={icon} color={`on-${accent}`} size={ICON_SIZES[size]} />
    </View>
  );
}
