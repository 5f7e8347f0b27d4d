import { type ReactElement, type ReactNode, useMemo } from "react";
import { Animated } from "react-native";

import { useThemeColors } from "@/theme/theme-provider";

/** Ties a header to the list that scrolls its upper part away. */
export interface HeaderCollapse {
  /** The height of the part that scrolls away. */
  height: number;
  /** The list's scroll offset, which the native side drives. */
  scrollOffset: Animated.Value;
}

interface CollapsibleHeaderProps {
  collapse: HeaderCollapse;
  /** children follow the header, instead of starting with its upper part. */
  isExtension?: boolean;
  children: ReactNode;
}

/** Overlaps the list's top padding, and moves up with it by collapse.height. */
export function CollapsibleHeader({
  collapse: { height, scrollOffset },
  isExtension = false,
  children,
}: CollapsibleHeaderProps): ReactElement {
  const { background } = useThemeColors();
  const style = useMemo(() => {
    const restingOffset = isExtension ? height : 0;
    const translateY = scrollOffset.interpolate({
      inputRange: [0, height],
      outputRange: [restingOffset, restingOffset - height],
      extrapolate: "clamp",
    });
    return {
      zIndex: 1,
      marginBottom: restingOffset - height,
      backgroundColor: background,
      transform: [{ translateY }],
    };
  }, [background, height, isExtension, scrollOffset]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
