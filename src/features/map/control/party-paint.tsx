import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Pattern, Rect } from "react-native-svg";

import type { ControlParty } from "@/api/resources/control-layer";
import type { ThemeColors } from "@/theme/colors";

/** The pattern's tile, which is also the inside of a swatch. */
const TILE = { width: 14, height: 14 };

const FILL_OPACITY = 0.2;
/** Keeps marks and edges visible when the party's colour is near the land's. */
const FOREGROUND_SHARE = 0.12;

interface Mark {
  d: string;
  strokeWidth: number;
  strokeOpacity: number;
}

const CONTESTED_MARK: Mark = {
  d: "M-1 1l2-2M-1 8l9-9M-1 15l16-16M6 15l9-9M13 15l2-2",
  strokeWidth: 1.2,
  strokeOpacity: 0.4,
};
const PARTY_MARKS: Mark[] = [
  {
    d: "M2 2h.1M9 2h.1M5.5 5.5h.1M12.5 5.5h.1M2 9h.1M9 9h.1M5.5 12.5h.1M12.5 12.5h.1",
    strokeWidth: 1.7,
    strokeOpacity: 0.4,
  },
  { d: "M0 3.5h14M0 10.5h14", strokeWidth: 1, strokeOpacity: 0.22 },
  {
    d: "M3.5 1.5v4M1.5 3.5h4M10.5 8.5v4M8.5 10.5h4",
    strokeWidth: 1,
    strokeOpacity: 0.4,
  },
  { d: "M3.5 0v14M10.5 0v14", strokeWidth: 1, strokeOpacity: 0.22 },
  {
    d: "M0 5l3.5-3 3.5 3 3.5-3 3.5 3M0 12l3.5-3 3.5 3 3.5-3 3.5 3",
    strokeWidth: 1,
    strokeOpacity: 0.22,
  },
  { d: "M2 2h3v3H2zM9 9h3v3H9z", strokeWidth: 1, strokeOpacity: 0.4 },
];

/** How a party looks. Its mark tells it from the others without colour. */
export interface PartyPaint {
  label: string;
  /** Opaque, so that a later zone covers an earlier one. */
  fill: string;
  stroke: string;
  mark?: Mark;
}

function parseChannels(color: string): number[] {
  const digits = color.length === 4 ? color.replace(/\w/g, "$&$&") : color;
  return [1, 3, 5].map((start) => parseInt(digits.slice(start, start + 2), 16));
}

/** Both colours are #rgb or #rrggbb. */
function mixColors(base: string, overlay: string, opacity: number): string {
  const overlayChannels = parseChannels(overlay);
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel + (overlayChannels[index]! - channel) * opacity),
  );
  return `rgb(${channels.join(",")})`;
}

/** A paint for each party, and then one for land that no zone covers. */
export function createPaints(
  parties: ControlParty[],
  noDataLabel: string,
  colors: ThemeColors,
): PartyPaint[] {
  return [
    ...parties.map(({ labelAr, color, isContested }, index) => ({
      label: labelAr,
      fill: mixColors(colors["map-land"], color, FILL_OPACITY),
      stroke: mixColors(color, colors.foreground, FOREGROUND_SHARE),
      mark: isContested
        ? CONTESTED_MARK
        : PARTY_MARKS[index % PARTY_MARKS.length],
    })),
    {
      label: noDataLabel,
      fill: colors["map-land"],
      stroke: colors["control-border"],
    },
  ];
}

function MarkPath({ paint }: { paint: PartyPaint }): ReactElement {
  return (
    <Path
      {...paint.mark}
      fill="none"
      stroke={paint.stroke}
      strokeLinecap="round"
    />
  );
}

export function PartyPattern({
  id,
  paint,
}: {
  id: string;
  paint: PartyPaint;
}): ReactElement {
  return (
    <Pattern id={id} patternUnits="userSpaceOnUse" {...TILE}>
      <Rect {...TILE} fill={paint.fill} />
      <MarkPath paint={paint} />
    </Pattern>
  );
}

export const PartySwatch = memo(function PartySwatch({
  paint,
}: {
  paint: PartyPaint;
}): ReactElement {
  return (
    <View
      style={{
        width: TILE.width + 2,
        height: TILE.height + 2,
        borderWidth: 1,
        borderRadius: 5,
        borderColor: paint.stroke,
        backgroundColor: paint.fill,
        overflow: "hidden",
      }}
    >
      {paint.mark && (
        <Svg {...TILE}>
          <MarkPath paint={paint} />
        </Svg>
      )}
    </View>
  );
});
