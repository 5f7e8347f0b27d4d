import type { ReactElement } from "react";
import { Path, Pattern, Rect } from "react-native-svg";

import type { ControlParty } from "@/api/resources/control-layer";
import { useThemeColors } from "@/theme/theme-provider";

const TILE = { width: 8, height: 8 };

/** Low enough for a label to keep a contrast of 4.5:1 on any party's colour. */
const TINT_OPACITY = 0.32;

const CONTESTED_MARK = { d: "M-2 2L2-2M0 8L8 0M6 10L10 6", strokeWidth: 1.6 };
const PARTY_MARKS = [
  { d: "M2 2h.01M6 6h.01", strokeWidth: 1.9 },
  { d: "M0 2h8M0 6h8", strokeWidth: 0.7 },
  { d: "M4 2v4M2 4h4", strokeWidth: 0.9 },
  { d: "M2 0v8M6 0v8", strokeWidth: 0.7 },
  { d: "M0 6L4 2L8 6", strokeWidth: 0.9 },
  { d: "M2 2h4v4h-4z", strokeWidth: 0.9 },
];

interface PartyPatternProps {
  id: string;
  party: ControlParty;
  partyIndex: number;
}

/** An opaque fill whose marks tell the parties apart without colour. */
export function PartyPattern({
  id,
  party,
  partyIndex,
}: PartyPatternProps): ReactElement {
  const colors = useThemeColors();
  const mark = party.isContested
    ? CONTESTED_MARK
    : PARTY_MARKS[partyIndex % PARTY_MARKS.length];

  return (
    <Pattern id={id} patternUnits="userSpaceOnUse" {...TILE}>
      <Rect {...TILE} fill={colors.surface} />
      <Rect {...TILE} fill={party.color} fillOpacity={TINT_OPACITY} />
      <Path
        {...mark}
        fill="none"
        stroke={party.color}
        strokeLinecap="round"
        strokeOpacity={0.7}
      />
      {/* Keeps the marks visible when the party's colour is near the surface's. */}
      <Path
        {...mark}
        fill="none"
        stroke={colors.foreground}
        strokeLinecap="round"
        strokeOpacity={0.1}
      />
    </Pattern>
  );
}
