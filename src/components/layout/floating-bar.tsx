import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

const BAR_HEIGHT = 66;
const BAR_MARGIN = 12;
// Five labels must fit the bar's fixed height on a narrow phone.
const MAX_LABEL_SCALE = 1.2;

/** The space above the bottom safe area that the bar covers. */
export const FLOATING_BAR_CLEARANCE = BAR_HEIGHT + BAR_MARGIN;

export function FloatingBar({
  role,
  children,
}: {
  role: ViewProps["role"];
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role={role}
      className="absolute inset-x-4 flex-row rounded-full border border-border bg-surface-raised p-1"
      style={{
        bottom: insets.bottom + BAR_MARGIN,
        height: BAR_HEIGHT,
        boxShadow: "0 6px 20px #0000002E",
      }}
    >
      {children}
    </View>
  );
}

interface FloatingBarItemProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  role?: "button" | "tab";
  isHighlighted?: boolean;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function FloatingBarItem({
  icon,
  label,
  onPress,
  role = "button",
  isHighlighted = false,
  isIconFilled,
  isDisabled,
}: FloatingBarItemProps): ReactElement {
  const color = isHighlighted ? "on-blue" : "subtle";
  return (
    <Touchable
      label={label}
      role={role}
      aria-selected={role === "tab" ? isHighlighted : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className={cx(
        "flex-1 items-center justify-center gap-0.5 rounded-full",
        isHighlighted ? "bg-blue-container" : "bg-surface-raised",
      )}
    >
      <Icon icon={icon} color={color} size={21} isFilled={isIconFilled} />
      <Text
        variant={isHighlighted ? "captionBold" : "caption"}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="self-stretch"
      >
        {label}
      </Text>
    </Touchable>
  );
}
