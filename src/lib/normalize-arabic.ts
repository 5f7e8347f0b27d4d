import { normalizeDigits } from "./normalize-digits";

const DIACRITICS_AND_TATWEEL =
  /[\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;

/**
 * Maps spellings that readers treat as equal to one form, for matching only.
 * NFKC expands presentation forms, such as the lam-alef ligature.
 */
export function normalizeArabic(text: string): string {
  return normalizeDigits(text.normalize("NFKC"))
    .replace(DIACRITICS_AND_TATWEEL, "")
    .replace(/[أإآٱ]/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/[ىی]/g, "ي")
    .replace(/ک/g, "ك")
    .toLowerCase();
}
