import { cva } from "class-variance-authority";
import type { ReactElement } from "react";

import type { ColorToken } from "@/theme/colors";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const getIconButtonClasses = cva("items-center justify-center rounded-full", {
  variants: {
    variant: { plain: "", surface: "bg-surface", tonal: "bg-blue-container" },
  },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "surface" | "tonal";
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "tonal" ? "on-blue" : "foreground",
  isDisabled,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={getIconButtonClasses({ variant, className })}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
