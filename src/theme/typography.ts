import { I18nManager, type TextStyle } from "react-native";

/** Each weight is its own family, because Android synthesises no weights. */
export const FONT_FAMILIES = {
  serif: "NotoNaskhArabic-Regular",
  serifBold: "NotoNaskhArabic-Bold",
  sans: "NotoSansArabic-Regular",
  sansBold: "NotoSansArabic-SemiBold",
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Whether the reader's text size setting applies. */
  isScalable?: boolean;
}

const { serif, serifBold, sans, sansBold } = FONT_FAMILIES;

const TYPE_SCALE = {
  screenTitle: { fontFamily: serifBold, fontSize: 26, lineHeight: 41 },
  sectionTitle: { fontFamily: serifBold, fontSize: 19, lineHeight: 31 },
  articleTitle: {
    fontFamily: serifBold,
    fontSize: 26,
    lineHeight: 41,
    isScalable: true,
  },
  featuredTitle: {
    fontFamily: serifBold,
    fontSize: 22,
    lineHeight: 35,
    isScalable: true,
  },
  rowTitle: {
    fontFamily: serifBold,
    fontSize: 17,
    lineHeight: 28,
    isScalable: true,
  },
  articleBody: {
    fontFamily: serif,
    fontSize: 19,
    lineHeight: 35,
    isScalable: true,
  },
  excerpt: {
    fontFamily: serif,
    fontSize: 16,
    lineHeight: 28,
    isScalable: true,
  },
  display: { fontFamily: sansBold, fontSize: 32, lineHeight: 52 },
  value: { fontFamily: sansBold, fontSize: 20, lineHeight: 33 },
  label: { fontFamily: sansBold, fontSize: 15, lineHeight: 25 },
  input: { fontFamily: sans, fontSize: 16, lineHeight: 28 },
  body: { fontFamily: sans, fontSize: 14, lineHeight: 24 },
  bodyBold: { fontFamily: sansBold, fontSize: 14, lineHeight: 24 },
  caption: { fontFamily: sans, fontSize: 12, lineHeight: 20 },
  captionBold: { fontFamily: sansBold, fontSize: 12, lineHeight: 20 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

export function getTypeStyle(
  variant: TextVariant,
  textScale: number,
): Omit<TypeStyle, "isScalable"> {
  const { fontFamily, fontSize, lineHeight, isScalable }: TypeStyle =
    TYPE_SCALE[variant];
  const scale = isScalable ? textScale : 1;
  return {
    fontFamily,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}

/** A native right-to-left layout swaps the meaning of "left" and "right". */
export const TEXT_ALIGNMENTS = {
  start: I18nManager.isRTL ? "left" : "right",
  center: "center",
  end: I18nManager.isRTL ? "right" : "left",
} satisfies Record<string, TextStyle["textAlign"]>;
