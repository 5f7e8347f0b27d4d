import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import type { Viewport } from "./camera";

const PAGE_GUTTER = 16;
const ASPECT_RATIO = 1.06;
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

/** The map's size, known before layout so that the first render draws it. */
export function useMapViewport(): Viewport {
  const window = useWindowDimensions();
  const width = Math.round(window.width - 2 * PAGE_GUTTER);
  const height = Math.round(
    Math.min(width / ASPECT_RATIO, window.height * MAX_WINDOW_HEIGHT_FRACTION),
  );
  return useMemo(() => ({ width, height }), [width, height]);
}
