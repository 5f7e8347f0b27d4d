import { memo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import type { LabelStyle, MapLabel } from "@/regions/map-label";
import type { Point } from "@/regions/projection";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

import { convertMapToScreen, type MapFrame } from "./camera";

interface DotLayer {
  radii: Partial<Record<LabelStyle, number>>;
  fill: ColorToken;
  fillOpacity?: number;
  stroke?: ColorToken;
}

/** Bottom up. Each layer is one native path. */
const DOT_LAYERS: DotLayer[] = [
  { radii: { selectedTown: 13 }, fill: "primary", fillOpacity: 0.25 },
  {
    radii: { town: 2.6, nationalCapital: 5 },
    fill: "map-land",
    stroke: "foreground",
  },
  {
    radii: {
      capital: 3.2,
      zoomedCapital: 3.6,
      nationalCapital: 3.2,
      callout: 3.4,
    },
    fill: "foreground",
    stroke: "map-land",
  },
  { radii: { region: 1.8 }, fill: "foreground" },
  { radii: { selectedTown: 6 }, fill: "primary", stroke: "map-land" },
];

/** The leader's points and then the anchor, on screen. The dot is at the first. */
function listMarkPoints(label: MapLabel, frame: MapFrame): Point[] {
  const values = [...(label.leader ?? []), label.x, label.y];
  return Array.from({ length: values.length / 2 }, (_, index) =>
    convertMapToScreen(
      { x: values[2 * index]!, y: values[2 * index + 1]! },
      frame,
    ),
  );
}

function buildCircle({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** The dots and leaders of labels, as children of the map's Svg. */
export const MapMarks = memo(function MapMarks({
  labels,
  frame,
}: {
  labels: MapLabel[];
  frame: MapFrame;
}): ReactElement {
  const colors = useThemeColors();
  const marks = labels
    .filter(({ style, leader }) => style !== "region" || leader)
    .map((label) => ({ label, points: listMarkPoints(label, frame) }));
  const leaders = marks
    .filter(({ label }) => label.leader)
    .map(({ points }) => `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`)
    .join("");

  return (
    <>
      {leaders !== "" && (
        <Path
          d={leaders}
          fill="none"
          stroke={colors.subtle}
          strokeWidth={0.8}
        />
      )}
      {DOT_LAYERS.map(({ radii, fill, fillOpacity, stroke }, index) => {
        const circles = marks
          .filter(({ label }) => radii[label.style])
          .map(({ label, points }) =>
            buildCircle(points[0]!, radii[label.style]!),
          )
          .join("");
        return (
          circles !== "" && (
            <Path
              key={index}
              d={circles}
              fill={colors[fill]}
              fillOpacity={fillOpacity}
              stroke={stroke && colors[stroke]}
              strokeWidth={1.2}
            />
          )
        );
      })}
    </>
  );
});
