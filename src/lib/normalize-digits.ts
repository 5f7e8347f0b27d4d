import { removeInvisibleMarks } from "./bidi";

const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts Arabic-Indic and Persian digits to 0-9 and drops invisible marks. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return removeInvisibleMarks(text).replace(EASTERN_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}
