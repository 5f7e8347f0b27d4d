import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

// Gradient points are physical, and a row ends on the left.
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** Fades the end of a horizontal list into color, to show that it continues. */
export const EndFade = memo(function EndFade({
  color,
}: {
  color: ColorToken;
}): ReactElement {
  const value = useThemeColors()[color];
  return (
    <LinearGradient
      colors={[value, `${value}00`]}
      start={LEFT}
      end={RIGHT}
      style={styles.fade}
    />
  );
});

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: 0,
    bottom: 0,
    end: 0,
    width: 24,
    pointerEvents: "none",
  },
});
