import { cx } from "class-variance-authority";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useThemeColors } from "@/theme/theme-provider";

const BAR_HEIGHT = 66;
const BAR_MARGIN = 12;
const MAX_NARROW_WINDOW_WIDTH = 320;
// The fade starts FADE_OFFSET above the bar and is opaque after FADE_LENGTH.
const FADE_OFFSET = 32;
const FADE_LENGTH = 44;
// Five labels must fit the bar's fixed height on a narrow phone.
const MAX_LABEL_SCALE = 1.2;

/** The space above the bottom safe area that the bar covers. */
export const FLOATING_BAR_CLEARANCE = BAR_HEIGHT + BAR_MARGIN;

/** A pill above the bottom safe area. Content fades out under it. */
export function FloatingBar({
  role,
  children,
}: {
  role: ViewProps["role"];
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = useThemeColors();
  const isNarrow = useWindowDimensions().width <= MAX_NARROW_WINDOW_WIDTH;
  const fadeHeight = insets.bottom + FLOATING_BAR_CLEARANCE + FADE_OFFSET;

  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, FADE_LENGTH / fadeHeight]}
        style={{
          position: "absolute",
          start: 0,
          end: 0,
          bottom: 0,
          height: fadeHeight,
          pointerEvents: "none",
        }}
      />
      <View
        role={role}
        className={cx(
          "absolute flex-row rounded-full border border-border bg-surface-raised p-1",
          isNarrow ? "inset-x-2" : "inset-x-4",
        )}
        style={{
          bottom: insets.bottom + BAR_MARGIN,
          height: BAR_HEIGHT,
          boxShadow: "0 6px 20px #0000002E",
        }}
      >
        {children}
      </View>
    </>
  );
}

interface FloatingBarItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  role?: "button" | "tab";
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** When set, a dot marks the item, and a screen reader announces this. */
  alert?: string;
}

export function FloatingBarItem({
  icon,
  label,
  onPress,
  role = "button",
  isHighlighted = false,
  isDisabled,
  alert,
}: FloatingBarItemProps): ReactElement {
  const color = isHighlighted ? "on-blue" : "subtle";
  return (
    <Touchable
      label={label}
      role={role}
      aria-selected={role === "tab" ? isHighlighted : undefined}
      aria-valuetext={alert}
      disabled={isDisabled}
      onPress={onPress}
      className={cx(
        "flex-1 items-center justify-center gap-0.5 rounded-full",
        isHighlighted ? "bg-blue-container" : "bg-surface-raised",
      )}
    >
      <Icon icon={icon} color={color} size={21} />
      <Text
        variant={isHighlighted ? "tabBold" : "tab"}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ alignSelf: "stretch" }}
      >
        {label}
      </Text>
      {alert ? (
        <View className="absolute start-1/2 top-1 ms-2.5 h-3.5 w-3.5 rounded-full border-2 border-surface-raised bg-primary" />
      ) : null}
    </Touchable>
  );
}
