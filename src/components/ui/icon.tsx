import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";

import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <Glyph
      aria-hidden
      color={colorValue}
      fill={isFilled ? colorValue : "none"}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
});
