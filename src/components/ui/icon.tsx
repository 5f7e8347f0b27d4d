import type { ReactElement } from "react";
// eslint-disable-next-line no-restricted-imports -- An icon has no direction and no text size.
import { Text as NativeText } from "react-native";
import { Path, Svg } from "react-native-svg";

import type { ColorToken } from "@/theme/colors";
import GLYPHS from "@/theme/generated/icon-glyphs.json";
import { useThemeColors } from "@/theme/theme-provider";
import { FONT_FAMILIES } from "@/theme/typography";

// Lucide's outlines on its 24-unit grid. Its font has no filled icons.
const FILLED_PATHS = {
  "bookmark-filled":
    "M17 3a2 2 0 0 1 2 2v15a1 1 0 0 1-1.496.868l-4.512-2.578a2 2 0 0 0-1.984 0l-4.512 2.578A1 1 0 0 1 5 20V5a2 2 0 0 1 2-2z",
  "pause-filled": "M14 3h5v18h-5zM5 3h5v18H5z",
  "play-filled":
    "M5 5a2 2 0 0 1 3.008-1.728l11.997 6.998a2 2 0 0 1 .003 3.458l-12 7A2 2 0 0 1 5 19z",
};

type FilledIconName = keyof typeof FILLED_PATHS;
export type IconName = keyof typeof GLYPHS | FilledIconName;

interface IconProps {
  icon: IconName;
  color?: ColorToken;
  size?: number;
}

function isFilledIcon(icon: IconName): icon is FilledIconName {
  return icon in FILLED_PATHS;
}

/** A glyph of the icon font: one native view, where an SVG takes up to eleven. */
export function Icon({
  icon,
  color: colorToken = "foreground",
  size = 20,
}: IconProps): ReactElement {
  const color = useThemeColors()[colorToken];

  if (isFilledIcon(icon)) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={FILLED_PATHS[icon]}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      cssInterop={false}
      style={{
        width: size,
        color,
        fontFamily: FONT_FAMILIES.icons,
        fontSize: size,
        lineHeight: size,
        includeFontPadding: false,
      }}
    >
      {GLYPHS[icon]}
    </NativeText>
  );
}
