import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

const GRID_SIZE = 24;

// Lucide's icons (ISC), each joined into one path: a sun is otherwise nine views.
const ICONS = {
  clear: {
    color: "on-amber",
    path: "M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M4.93 4.93l1.41 1.41M17.66 17.66l1.41 1.41M6.34 17.66l-1.41 1.41M19.07 4.93l-1.41 1.41",
  },
  partly_cloudy: {
    color: "on-teal",
    path: "M12 2v2M4.93 4.93l1.41 1.41M20 12h2M19.07 4.93l-1.41 1.41M15.947 12.65a4 4 0 0 0-5.925-4.128M13 22H7a5 5 0 1 1 4.9-6H13a3 3 0 0 1 0 6",
  },
  cloudy: {
    color: "on-slate",
    path: "M17.5 19H9a7 7 0 1 1 6.71-9h1.79a4.5 4.5 0 1 1 0 9",
  },
  dust: {
    color: "on-orange",
    path: "M12.8 19.6A2 2 0 1 0 14 16H2M17.5 8a2.5 2.5 0 1 1 2 4H2M9.8 4.4A2 2 0 1 1 11 8H2",
  },
  rain: {
    color: "on-blue",
    path: "M4 14.899A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 2.5 8.242M16 14v6M8 14v6M12 16v6",
  },
  thunderstorm: {
    color: "on-violet",
    path: "M6 16.326A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 .5 8.973M13 12l-3 5h4l-3 5",
  },
  unknown: {
    color: "on-slate",
    path: "M14 4v10.54a4 4 0 1 1-4 0V4a2 2 0 0 1 4 0",
  },
  night: {
    color: "on-blue",
    path: "M20.985 12.486a9 9 0 1 1-9.473-9.472c.405-.022.617.46.402.803a6 6 0 0 0 8.268 8.268c.344-.215.825-.004.803.401",
  },
} satisfies Record<string, { color: ColorToken; path: string }>;

export type WeatherIconName = keyof typeof ICONS;

interface WeatherIconsProps {
  /** From right to left. An undefined entry leaves its position empty. */
  names: (WeatherIconName | undefined)[];
  size: number;
  /** The distance from one icon to the next. */
  pitch?: number;
  /** Draws thin lines and a solid sun, for a large icon. */
  isIllustration?: boolean;
}

/** A line of icons in one drawing, which costs fewer views than one for each. */
export function WeatherIcons({
  names,
  size,
  pitch = size,
  isIllustration = false,
}: WeatherIconsProps): ReactElement {
  const colors = useThemeColors();
  const scale = size / GRID_SIZE;
  const lastOffset = (names.length - 1) * pitch;

  return (
    <Svg
      aria-hidden
      width={lastOffset + size}
      height={size}
      fill="none"
      strokeWidth={isIllustration ? 1.3 : 2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {names.map((name, index) => {
        if (!name) return null;
        const isSolid = isIllustration && name === "clear";
        return (
          <Path
            key={index}
            d={ICONS[name].path}
            stroke={colors[isSolid ? "sun" : ICONS[name].color]}
            fill={isSolid ? colors.sun : "none"}
            transform={[scale, 0, 0, scale, lastOffset - index * pitch, 0]}
          />
        );
      })}
    </Svg>
  );
}
