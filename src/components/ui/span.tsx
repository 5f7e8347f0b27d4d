import type { ReactElement } from "react";
// eslint-disable-next-line no-restricted-imports -- This file is a wrapper.
import { Text as NativeText } from "react-native";

import type { ColorToken } from "@/theme/colors";
import { useTextScale, useThemeColors } from "@/theme/theme-provider";
import { getTypeStyle, type TextVariant } from "@/theme/typography";

interface SpanProps {
  variant: TextVariant;
  color: ColorToken;
  children: string;
}

/** Part of a Text in another style. It keeps the line height and adds no view. */
export function Span({ variant, color, children }: SpanProps): ReactElement {
  const { fontFamily, fontSize } = getTypeStyle(variant, useTextScale());
  const colors = useThemeColors();
  return (
    <NativeText
      cssInterop={false}
      style={{ fontFamily, fontSize, color: colors[color] }}
    >
      {children}
    </NativeText>
  );
}
