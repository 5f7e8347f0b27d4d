import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_BAR_CLEARANCE } from "./floating-bar";

const GUTTER = 16;

/** The padding that lets scrolling content clear the safe area and the tab bar. */
export function useBottomPadding(hasActionBar = false): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    insets.bottom +
    GUTTER +
    (hasTabBar || hasActionBar ? FLOATING_BAR_CLEARANCE : 0)
  );
}
