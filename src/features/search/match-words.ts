import { normalizeArabic } from "@/lib/normalize-arabic";

import { parseQuery } from "./parse-query";

/** Runs of white space and of ASCII, Arabic and typographic punctuation. */
const WORD_SEPARATORS = /([\s!-/:-@[-`{-~«»،؛؟٪\u2010-\u2027]+)/;

const SNIPPET_LEADING_WORD_COUNT = 4;
const SNIPPET_WORD_COUNT = 30;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function splitWords(text: string): string[] {
  return text
    .split(WORD_SEPARATORS)
    .filter((part) => part !== "" && !WORD_SEPARATORS.test(part));
}

/** Returns a test for whether a word contains one of the words of query. */
function createWordMatcher(query: string): (word: string) => boolean {
  const terms = splitWords(normalizeArabic(query));
  return (word) => {
    const normalizedWord = normalizeArabic(word);
    // A single letter occurs in most words, so it matches only itself.
    return terms.some((term) =>
      term.length === 1
        ? normalizedWord === term
        : normalizedWord.includes(term),
    );
  };
}

/**
 * Splits text at the edges of the words that match query. A word is never
 * split, because phones do not join Arabic letters across two text spans.
 */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const matchesQuery = createWordMatcher(query);
  const segments: TextSegment[] = [];
  for (const part of text.split(WORD_SEPARATORS).filter(Boolean)) {
    const isMatch = matchesQuery(part);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}

/** The part of text around its first match, or undefined if it has none. */
export function extractSnippet(
  text: string,
  query: string,
): string | undefined {
  const words = text.split(/\s+/);
  const matchesQuery = createWordMatcher(query);
  const matchIndex = words.findIndex(matchesQuery);
  if (matchIndex === -1) return undefined;

  const startIndex = Math.max(0, matchIndex - SNIPPET_LEADING_WORD_COUNT);
  const snippet = words.slice(startIndex, startIndex + SNIPPET_WORD_COUNT);
  return (startIndex > 0 ? ["…", ...snippet] : snippet).join(" ");
}

/** The distinct words of query that are valid, shorter queries themselves. */
export function listSingleWordQueries(query: string): string[] {
  return [...new Set(splitWords(query))].filter(
    (word) => word !== query && parseQuery(word).status === "valid",
  );
}
