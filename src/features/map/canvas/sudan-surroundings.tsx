import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { SURROUNDING_RINGS } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import type { MapFrame } from "./camera";
import { RingPath } from "./ring-path";

/** The Red Sea and the neighbours' borders, under the states. */
export function SudanSurroundings({
  frame,
}: {
  frame: MapFrame;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Rect {...frame.viewport} fill={colors["teal-container"]} />
      <RingPath
        rings={SURROUNDING_RINGS}
        frame={frame}
        fill={colors.surface}
        stroke={colors.border}
      />
    </>
  );
}
