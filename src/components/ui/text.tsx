import type { ReactElement } from "react";
import {
  // eslint-disable-next-line no-restricted-imports -- This file is the wrapper.
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { forceRightToLeft } from "@/lib/bidi";
import type { ColorToken } from "@/theme/colors";
import { useTextScale, useThemeColors } from "@/theme/theme-provider";
import {
  getTypeStyle,
  MAX_SYSTEM_FONT_SCALE,
  TEXT_ALIGNMENTS,
  type TextVariant,
} from "@/theme/typography";

interface TextProps extends NativeTextProps {
  style?: TextStyle;
  variant?: TextVariant;
  color?: ColorToken;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

/** Owns font, colour, alignment and direction. className is for layout only. */
export function Text({
  variant = "body",
  color = "foreground",
  align = "start",
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const textScale = useTextScale();

  return (
    <NativeText
      cssInterop={props.className !== undefined}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      // Android's default strategy drops the last word of a tight Arabic label.
      textBreakStrategy="simple"
      style={{
        ...getTypeStyle(variant, textScale),
        color: colors[color],
        textAlign: TEXT_ALIGNMENTS[align],
        writingDirection: "rtl",
        includeFontPadding: false,
        ...style,
      }}
      {...props}
    >
      {typeof children === "string" ? forceRightToLeft(children) : children}
    </NativeText>
  );
}
