import type { ComponentProps, ReactElement } from "react";

import { Text } from "@/components/ui/text";
import type { TextBlock } from "@/lib/article-html/blocks";
import type { ColorToken } from "@/theme/colors";
import { FONT_FAMILIES, type TextVariant } from "@/theme/typography";

interface BodyTextStyle {
  variant: TextVariant;
  color: ColorToken;
  isBold?: boolean;
  role?: "heading";
}

export const TEXT_BLOCK_STYLES: Record<TextBlock["tagName"], BodyTextStyle> = {
  p: { variant: "articleBody", color: "foreground" },
  h2: { variant: "featuredTitle", color: "foreground", role: "heading" },
  h3: {
    variant: "articleBody",
    color: "foreground",
    role: "heading",
    isBold: true,
  },
  h4: { variant: "articleBody", color: "muted", role: "heading", isBold: true },
  figcaption: { variant: "caption", color: "muted" },
};

const LATIN_LETTER = /[A-Za-z]/;
const ARABIC_CHARACTER = /[\u0600-\u06FF\uFB50-\uFEFC]/;

export function getBoldFontFamily(variant: TextVariant): string {
  return variant === "caption"
    ? FONT_FAMILIES.sansBold
    : FONT_FAMILIES.serifBold;
}

interface BodyTextProps extends Pick<
  ComponentProps<typeof Text>,
  "children" | "onLayout" | "style"
> {
  /** The characters of children, which decide the direction. */
  text: string;
  textStyle: BodyTextStyle;
}

export function BodyText({
  text,
  textStyle: { isBold, ...textProps },
  style,
  ...props
}: BodyTextProps): ReactElement {
  const isLatin = !ARABIC_CHARACTER.test(text) && LATIN_LETTER.test(text);
  return (
    <Text
      selectable
      {...textProps}
      {...props}
      style={{
        ...style,
        ...(isBold && { fontFamily: getBoldFontFamily(textProps.variant) }),
        ...(isLatin && { writingDirection: "ltr" }),
      }}
    />
  );
}
