import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ConditionIcon } from "@/components/weather/describe-condition";
import { useThemeColors } from "@/theme/theme-provider";

// Lucide's outlines (ISC). At this size the icon font's strokes are too wide.
const PATHS: Record<ConditionIcon["icon"], string> = {
  sun: "M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M4.93 4.93l1.41 1.41M17.66 17.66l1.41 1.41M6.34 17.66l-1.41 1.41M19.07 4.93l-1.41 1.41",
  "cloud-sun":
    "M12 2v2M4.93 4.93l1.41 1.41M20 12h2M19.07 4.93l-1.41 1.41M15.947 12.65a4 4 0 0 0-5.925-4.128M13 22H7a5 5 0 1 1 4.9-6H13a3 3 0 0 1 0 6",
  cloud: "M17.5 19H9a7 7 0 1 1 6.71-9h1.79a4.5 4.5 0 1 1 0 9",
  wind: "M12.8 19.6A2 2 0 1 0 14 16H2M17.5 8a2.5 2.5 0 1 1 2 4H2M9.8 4.4A2 2 0 1 1 11 8H2",
  "cloud-rain":
    "M4 14.899A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 2.5 8.242M16 14v6M8 14v6M12 16v6",
  "cloud-lightning":
    "M6 16.326A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 .5 8.973M13 12l-3 5h4l-3 5",
  thermometer: "M14 4v10.54a4 4 0 1 1-4 0V4a2 2 0 0 1 4 0",
};

export function WeatherIllustration({
  icon,
  color,
  size,
}: ConditionIcon & { size: number }): ReactElement {
  const colors = useThemeColors();
  const isSun = icon === "sun";

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[icon]}
        fill={isSun ? colors.sun : "none"}
        stroke={colors[isSun ? "sun" : color]}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
