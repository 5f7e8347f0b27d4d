import type { ReactElement } from "react";

import { useIsLargeText, useThemeColors } from "@/theme/theme-provider";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that navigates instead of filtering. */
  isSelected?: boolean;
  /** "muted" keeps the chip visible on a card or a white page. */
  fill?: "surface" | "muted";
}

export function Chip({
  label,
  onPress,
  isSelected,
  fill = "surface",
}: ChipProps): ReactElement {
  const isLargeText = useIsLargeText();
  const colors = useThemeColors();
  const unselectedFill = fill === "surface" ? "surface" : "surface-muted";
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? "button" : "tab"}
      aria-selected={isSelected}
      onPress={onPress}
      className="max-w-full justify-center py-0.5"
    >
      <Text
        variant={isSelected ? "chipBold" : "chip"}
        color={isSelected ? "on-primary" : "foreground"}
        align="center"
        numberOfLines={1}
        // A style, because resolving classes for a row of chips delays the launch.
        style={{
          overflow: "hidden",
          borderRadius: 9999,
          paddingVertical: 7,
          paddingHorizontal: isLargeText ? 18 : 14,
          backgroundColor: colors[isSelected ? "primary" : unselectedFill],
        }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
