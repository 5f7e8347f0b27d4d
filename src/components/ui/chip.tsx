import { cx } from "class-variance-authority";
import type { ReactElement } from "react";

import { useIsLargeText } from "@/theme/theme-provider";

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
  const unselectedClass =
    fill === "surface" ? "bg-surface" : "bg-surface-muted";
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
        className={cx(
          "overflow-hidden rounded-full py-[7px]",
          isLargeText ? "px-[18px]" : "px-3.5",
          isSelected ? "bg-primary" : unselectedClass,
        )}
      >
        {label}
      </Text>
    </Touchable>
  );
}
