import { memo, type ReactElement } from "react";

import { parseRings } from "@/regions/region-shape";
import { getSudanPath, SUDAN_SHAPE } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import type { MapFrame } from "../canvas/camera";
import { MapPath } from "../canvas/map-path";
import type { PartyPaint } from "./party-paint";
import type { ZoneGroup } from "./project-zones";
import { ZoneFills } from "./zone-fills";

/** From this zoom, borders and rivers are wider. */
const DETAIL_ZOOM = 40;
const FOREIGN_WATER_OPACITY = 0.35;
const STATE_BORDER_DASHES = [2, 3];

const SUDAN_RINGS = parseRings(SUDAN_SHAPE);

interface ControlDrawingProps {
  zoneGroups: ZoneGroup[];
  paints: PartyPaint[];
  frame: MapFrame;
}

export const ControlDrawing = memo(function ControlDrawing({
  zoneGroups,
  paints,
  frame,
}: ControlDrawingProps): ReactElement {
  const colors = useThemeColors();
  const isDetailed = frame.camera.zoom >= DETAIL_ZOOM;
  const border = { frame, stroke: colors["control-border"] };
  const river = {
    frame,
    stroke: colors["map-river"],
    strokeWidth: isDetailed ? 2.2 : 1.4,
  };

  return (
    <>
      <MapPath
        path={getSudanPath("land")}
        frame={frame}
        fill={colors["map-neighbor"]}
      />
      <MapPath
        path={getSudanPath("foreignBorders")}
        {...border}
        strokeWidth={0.7}
        strokeOpacity={0.45}
      />
      <MapPath path={SUDAN_SHAPE} frame={frame} fill={colors["map-land"]} />
      <ZoneFills
        zoneGroups={zoneGroups}
        paints={paints}
        clipRings={SUDAN_RINGS}
        frame={frame}
        edgeWidth={1.2}
      />
      <MapPath
        path={getSudanPath("stateBorders")}
        {...border}
        strokeWidth={isDetailed ? 0.9 : 0.6}
        strokeDasharray={STATE_BORDER_DASHES}
      />
      <MapPath path={SUDAN_SHAPE} {...border} strokeWidth={1.1} />
      <MapPath
        path={getSudanPath("lakes")}
        frame={frame}
        fill={colors["map-river"]}
        fillOpacity={FOREIGN_WATER_OPACITY}
      />
      <MapPath
        path={getSudanPath("foreignRivers")}
        {...river}
        strokeOpacity={FOREIGN_WATER_OPACITY}
      />
      <MapPath testID="map-rivers" path={getSudanPath("rivers")} {...river} />
    </>
  );
});
