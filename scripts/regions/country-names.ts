import { getNames } from "i18n-iso-countries";

import { normalizeArabic } from "../../src/lib/normalize-arabic";

/** The forms that Arabic news uses, where the package has another. */
const NAME_OVERRIDES = {
  AE: "الإمارات",
  BY: "بيلاروسيا",
  CD: "الكونغو الديمقراطية",
  CF: "أفريقيا الوسطى",
  CG: "الكونغو",
  CZ: "التشيك",
  DO: "الدومينيكان",
  FM: "ميكرونيزيا",
  GB: "بريطانيا",
  GL: "غرينلاند",
  HM: "جزيرة هيرد",
  GS: "جورجيا الجنوبية",
  MM: "ميانمار",
  MV: "المالديف",
  OM: "عُمان",
  SH: "سانت هيلينا",
  SZ: "إسواتيني",
  TF: "الأراضي الفرنسية الجنوبية",
  TZ: "تنزانيا",
  VC: "سانت فينسنت",
  MF: "سان مارتن",
  SX: "سينت مارتن",
};

/** Sudan, then its largest communities abroad (UNHCR 2026, UN DESA 2024). */
const LEADING_COUNTRY_CODES =
  "SD TD EG SA LY SS AE ET UG KW CF FR GB QA OM".split(" ");

export const COUNTRY_NAMES: Record<string, string> = {
  ...getNames("ar"),
  ...NAME_OVERRIDES,
};

/** Puts LEADING_COUNTRY_CODES first and the rest in the order of their names. */
export function sortCountryCodes(codes: string[]): string[] {
  const getSortKey = (code: string): string =>
    normalizeArabic(COUNTRY_NAMES[code]!);
  const otherCodes = codes
    .filter((code) => !LEADING_COUNTRY_CODES.includes(code))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  return [...LEADING_COUNTRY_CODES, ...otherCodes];
}
