import { memo, type ReactElement } from "react";

import { hasIntersection } from "@/regions/geometry";
import type { GridPath, RegionShape } from "@/regions/region-shape";
import type { RegionKind } from "@/regions/regions";
import { getSudanPath, SUDAN_SHAPE } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import { getVisibleBounds, type MapFrame } from "../canvas/camera";
import { MapPath } from "../canvas/map-path";
import { type RegionFill, SHADES, SUDAN_FILL } from "./region-shading";

interface RegionDrawingProps {
  kind: RegionKind;
  shapes: RegionShape[];
  getFill: (code: string) => RegionFill;
  frame: MapFrame;
}

/** One path for each fill, instead of a native view for each region. */
function joinVisibleShapes({
  shapes,
  getFill,
  frame,
}: RegionDrawingProps): Partial<Record<RegionFill, GridPath>> {
  const visibleBounds = getVisibleBounds(frame, 0);
  const paths: Partial<Record<RegionFill, GridPath>> = {};
  for (const { code, bounds, pathData, stepsPerUnit } of shapes) {
    if (!hasIntersection(bounds, visibleBounds)) continue;
    const path = (paths[getFill(code)] ??= { pathData: "", stepsPerUnit });
    path.pathData += pathData;
  }
  return paths;
}

const Surroundings = memo(function Surroundings({
  frame,
}: {
  frame: MapFrame;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <MapPath
        path={getSudanPath("land")}
        frame={frame}
        fill={colors.surface}
      />
      <MapPath
        path={getSudanPath("foreignBorders")}
        frame={frame}
        stroke={colors.border}
      />
    </>
  );
});

const OutlineAndRivers = memo(function OutlineAndRivers({
  frame,
}: {
  frame: MapFrame;
}): ReactElement {
  const colors = useThemeColors();
  const rivers = getSudanPath("rivers");
  return (
    <>
      <MapPath
        path={SUDAN_SHAPE}
        frame={frame}
        stroke={colors["control-border"]}
        strokeWidth={0.7}
      />
      <MapPath
        path={rivers}
        frame={frame}
        stroke={colors["map-land"]}
        strokeWidth={3}
      />
      <MapPath
        testID="map-rivers"
        path={rivers}
        frame={frame}
        stroke={colors["map-river"]}
        strokeWidth={1.4}
      />
    </>
  );
});

export const RegionDrawing = memo(function RegionDrawing(
  props: RegionDrawingProps,
): ReactElement {
  const { kind, frame } = props;
  const colors = useThemeColors();
  const paths = joinVisibleShapes(props);

  return (
    <>
      {kind === "state" && <Surroundings frame={frame} />}
      {SHADES.map(
        (shade) =>
          paths[shade] && (
            <MapPath
              key={shade}
              testID={shade}
              path={paths[shade]}
              frame={frame}
              fill={colors[shade]}
              stroke={colors.surface}
              strokeWidth={0.8}
            />
          ),
      )}
      {paths[SUDAN_FILL] && (
        <MapPath
          path={paths[SUDAN_FILL]}
          frame={frame}
          fill={colors[SUDAN_FILL]}
          stroke={colors["on-amber"]}
          strokeWidth={1.2}
        />
      )}
      {kind === "state" && <OutlineAndRivers frame={frame} />}
    </>
  );
});
