import { removeInvisibleMarks } from "@/lib/bidi";
import { normalizeArabic } from "@/lib/normalize-arabic";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

// With the u flag this matches only unpaired surrogates, which have no URL encoding.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** A server may match these literally. "3.5" and "1,000" stay whole. */
const SENTENCE_PUNCTUATION = /[،؛؟«»“”…!?]|[.,:;](?![\w\u0660-\u0669/])/g;

export interface ParsedQuery {
  /** The text without invisible marks, sentence punctuation and extra white space. */
  query: string;
  status: "empty" | "tooShort" | "tooLong" | "valid";
}

export function parseQuery(text: string): ParsedQuery {
  const query = removeInvisibleMarks(text)
    .replace(LONE_SURROGATES, "")
    .replace(SENTENCE_PUNCTUATION, " ")
    .replace(/\s+/g, " ")
    .trim();

  if (query === "") return { query, status: "empty" };
  if (query.length > MAX_QUERY_LENGTH) return { query, status: "tooLong" };
  // Diacritics and tatweel do not count towards the minimum.
  const characterCount = [...normalizeArabic(query).trim()].length;
  return {
    query,
    status: characterCount < MIN_QUERY_LENGTH ? "tooShort" : "valid",
  };
}
