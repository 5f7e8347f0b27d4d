import { type ReactElement, useId } from "react";
import { ClipPath, Defs, G } from "react-native-svg";

import type { ControlParty } from "@/api/resources/control-layer";
import { STATE_SHAPES, SUDAN_OUTLINE } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import type { MapFrame } from "../canvas/camera";
import { RingPath } from "../canvas/ring-path";
import { SudanSurroundings } from "../canvas/sudan-surroundings";
import { PartyPattern } from "./party-pattern";
import type { ZoneGroup } from "./project-zones";

export const NO_DATA_COLOR = "surface-muted";

const STATE_RINGS = STATE_SHAPES.flatMap(({ rings }) => rings);

interface ControlDrawingProps {
  parties: ControlParty[];
  zoneGroups: ZoneGroup[];
  frame: MapFrame;
}

export function ControlDrawing({
  parties,
  zoneGroups,
  frame,
}: ControlDrawingProps): ReactElement {
  const colors = useThemeColors();
  const idPrefix = useId();

  return (
    <>
      <Defs>
        <ClipPath id={`${idPrefix}sudan`}>
          <RingPath rings={SUDAN_OUTLINE} frame={frame} />
        </ClipPath>
        {parties.map((party, index) => (
          <PartyPattern
            key={party.id}
            id={idPrefix + index}
            party={party}
            partyIndex={index}
          />
        ))}
      </Defs>
      <SudanSurroundings frame={frame} />
      <RingPath
        rings={SUDAN_OUTLINE}
        frame={frame}
        fill={colors[NO_DATA_COLOR]}
      />
      <G clipPath={`url(#${idPrefix}sudan)`}>
        {zoneGroups.map(({ partyIndex, rings }, index) => (
          <RingPath
            key={index}
            testID="control-zone"
            rings={rings}
            frame={frame}
            fill={`url(#${idPrefix}${partyIndex})`}
            stroke={parties[partyIndex]!.color}
            strokeWidth={1.2}
          />
        ))}
      </G>
      <RingPath
        rings={STATE_RINGS}
        frame={frame}
        stroke={colors.surface}
        strokeWidth={1.2}
      />
      <RingPath
        rings={SUDAN_OUTLINE}
        frame={frame}
        stroke={colors["control-border"]}
      />
    </>
  );
}
