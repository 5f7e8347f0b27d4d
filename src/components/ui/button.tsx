import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const CONTENT_COLORS = {
  primary: "on-primary",
  tonal: "on-blue",
  danger: "on-red",
  plain: "primary",
} satisfies Record<string, ColorToken>;

const getButtonClasses = cva("flex-row items-center justify-center gap-2", {
  variants: {
    variant: {
      primary: "bg-primary",
      tonal: "bg-blue-container",
      danger: "bg-red-container",
      plain: "",
    },
    size: {
      regular: "rounded-control px-6 py-3",
      medium: "rounded-control px-3 py-2.5",
      compact: "rounded-full px-4 py-1.5",
    },
  },
});

interface ButtonProps {
  label: string;
  /** Replaces label for a screen reader, where label needs its surroundings. */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "regular" | "medium" | "compact";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const colors = useThemeColors();

  return (
    <Touchable
      label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={getButtonClasses({ variant, size, className })}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        variant={size === "regular" ? "label" : "chipBold"}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
