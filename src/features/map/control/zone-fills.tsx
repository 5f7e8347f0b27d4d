import { type ReactElement, useId } from "react";
import { ClipPath, Defs, G, Path } from "react-native-svg";

import type { Ring } from "@/regions/geometry";

import type { MapFrame } from "../canvas/camera";
import { buildScreenPath } from "./build-screen-path";
import { type PartyPaint, PartyPattern } from "./party-paint";
import type { ZoneGroup } from "./project-zones";

interface ZoneFillsProps {
  zoneGroups: ZoneGroup[];
  paints: PartyPaint[];
  /** The zones show only inside these rings. */
  clipRings: Ring[];
  frame: MapFrame;
  edgeWidth: number;
}

export function ZoneFills({
  zoneGroups,
  paints,
  clipRings,
  frame,
  edgeWidth,
}: ZoneFillsProps): ReactElement {
  const idPrefix = useId();
  const zonePaths = zoneGroups
    .map(({ partyIndex, rings }) => ({
      partyIndex,
      pathData: buildScreenPath(rings, frame),
    }))
    .filter(({ pathData }) => pathData !== "");
  const partyIndexes = new Set(zonePaths.map(({ partyIndex }) => partyIndex));

  return (
    <>
      <Defs>
        <ClipPath id={`${idPrefix}clip`}>
          <Path d={buildScreenPath(clipRings, frame)} />
        </ClipPath>
        {[...partyIndexes].map((index) => (
          <PartyPattern
            key={index}
            id={idPrefix + index}
            paint={paints[index]!}
          />
        ))}
      </Defs>
      <G clipPath={`url(#${idPrefix}clip)`}>
        {zonePaths.map(({ partyIndex, pathData }, index) => (
          <Path
            key={index}
            testID="control-zone"
            d={pathData}
            fill={`url(#${idPrefix}${partyIndex})`}
            stroke={paints[partyIndex]!.stroke}
            strokeWidth={edgeWidth}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </>
  );
}
