import { I18nManager, type TextStyle } from "react-native";

/** Each weight is its own family, because Android synthesises no weights. */
export const FONT_FAMILIES = {
  serif: "NotoNaskhArabic-Regular",
  serifBold: "NotoNaskhArabic-Bold",
  sans: "NotoSansArabic-Regular",
  sansBold: "NotoSansArabic-SemiBold",
  icons: "Lucide",
} as const;

export const MAX_SYSTEM_FONT_SCALE = 2;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** A style, and the font sizes between which the text size setting keeps it. */
interface TypeRule extends TypeStyle {
  minFontSize: number;
  maxFontSize: number;
}

/** Headlines and article text follow the whole range of the setting. */
function defineReadingText(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TypeRule {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    minFontSize: 0,
    maxFontSize: Infinity,
  };
}

/** Interface text grows up to maxFontSize, and never shrinks. */
function defineInterfaceText(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontSize = Infinity,
): TypeRule {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    minFontSize: fontSize,
    maxFontSize,
  };
}

const { serif, serifBold, sans, sansBold } = FONT_FAMILIES;

// No line height may be below its font's own, which generate-fonts.ts sets.
export const TYPE_SCALE = {
  articleTitle: defineReadingText(serifBold, 26, 41),
  featuredTitle: defineReadingText(serifBold, 22, 35),
  rowTitle: defineReadingText(serifBold, 17, 28),
  cardTitle: defineReadingText(serifBold, 16, 26),
  articleBody: defineReadingText(serif, 19, 35),
  excerpt: defineReadingText(serif, 16, 28),
  masthead: defineInterfaceText(serifBold, 34, 50, 34),
  screenTitle: defineInterfaceText(serifBold, 26, 41, 34),
  sectionTitle: defineInterfaceText(serifBold, 19, 31, 25),
  display: defineInterfaceText(sansBold, 32, 52, 42),
  value: defineInterfaceText(sansBold, 20, 33, 26),
  label: defineInterfaceText(sansBold, 15, 25, 21),
  input: defineInterfaceText(sans, 16, 28, 21),
  body: defineInterfaceText(sans, 14, 24),
  bodyBold: defineInterfaceText(sansBold, 14, 24),
  chip: defineInterfaceText(sans, 14, 24, 18),
  chipBold: defineInterfaceText(sansBold, 14, 24, 18),
  caption: defineInterfaceText(sans, 12, 20, 16),
  captionBold: defineInterfaceText(sansBold, 12, 20, 16),
  tab: defineInterfaceText(sans, 12, 20, 13),
  tabBold: defineInterfaceText(sansBold, 12, 20, 13),
};

export type TextVariant = keyof typeof TYPE_SCALE;

export function getTypeStyle(
  variant: TextVariant,
  textScale: number,
): TypeStyle {
  const { fontFamily, fontSize, lineHeight, minFontSize, maxFontSize } =
    TYPE_SCALE[variant];
  const scaledSize = Math.min(
    Math.max(fontSize * textScale, minFontSize),
    maxFontSize,
  );
  return {
    fontFamily,
    fontSize: Math.round(scaledSize),
    lineHeight: Math.round((lineHeight * scaledSize) / fontSize),
  };
}

/** A native right-to-left layout swaps the meaning of "left" and "right". */
export const TEXT_ALIGNMENTS = {
  start: I18nManager.isRTL ? "left" : "right",
  center: "center",
  end: I18nManager.isRTL ? "right" : "left",
} satisfies Record<string, TextStyle["textAlign"]>;
