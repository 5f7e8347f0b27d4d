import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useThemeColors } from "@/theme/theme-provider";

/** A legend's sample of a river. */
export function RiverSymbol(): ReactElement {
  return (
    <Svg width={18} height={10}>
      <Path
        d="M1 7q4-7 8-2t8-2"
        fill="none"
        stroke={useThemeColors()["map-river"]}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
