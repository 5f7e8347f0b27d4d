const RIGHT_TO_LEFT_MARK = "\u200F";
const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

const INVISIBLE_MARKS =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LATIN_BEFORE_ARABIC =
  /^[^A-Za-z\u0600-\u06FF\u200F]*[A-Za-z].*[\u0600-\u06FF]/s;

/** Removes direction marks, zero-width characters and soft hyphens. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, "");
}

/** Keeps a code, score, URL or temperature in order inside an Arabic line. */
export function isolateLeftToRight(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/**
 * Android takes a paragraph's direction from its first letter, so Arabic text
 * that starts with a Latin word needs a leading right-to-left mark.
 */
export function forceRightToLeft(text: string): string {
  return LATIN_BEFORE_ARABIC.test(text) ? RIGHT_TO_LEFT_MARK + text : text;
}
