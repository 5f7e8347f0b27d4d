import { normalizeArabic } from "@/lib/normalize-arabic";

import { MIN_QUERY_LENGTH } from "./parse-query";

/** Runs of white space and of ASCII, Arabic and typographic punctuation. */
const WORD_SEPARATORS = /([\s!-/:-@[-`{-~«»،؛؟٪\u2010-\u2027]+)/;

/**
 * Prepositions, conjunctions and pronouns, normalised. «على» is absent,
 * because its normalised form is also the name «علي».
 */
const STOP_WORDS = new Set(
  "و في من الي عن مع او ثم ان ما ماذا هل لا لم لن قد هو هي هذا هذه ذلك تلك التي الذي بين بعد قبل حتي عند منذ حول كل".split(
    " ",
  ),
);

/** A noncharacter, so that no text contains it. */
const WORD_DELIMITER = "\uFFFF";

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

function isStopWord(word: string): boolean {
  return word === "على" || STOP_WORDS.has(normalizeArabic(word));
}

/** The normalised words of query. Stop words count only if it has no others. */
export function listSearchTerms(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !isStopWord(word));
  return (keywords.length > 0 ? keywords : words)
    .map(normalizeArabic)
    .filter(Boolean);
}

/** For each of words, whether it contains a term of query. */
function matchWords(words: string[], query: string): boolean[] {
  const terms = listSearchTerms(query);
  // One call for all the words is several times faster than one for each.
  return normalizeArabic(words.join(WORD_DELIMITER))
    .split(WORD_DELIMITER)
    .map((word) =>
      // A single letter occurs in most words, so it matches only itself.
      terms.some((term) =>
        term.length === 1 ? word === term : word.includes(term),
      ),
    );
}

/**
 * Splits text at the edges of the words that match query. A word is never
 * split, because phones do not join Arabic letters across two text spans.
 */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const parts = text.split(WORD_SEPARATORS).filter(Boolean);
  const matches = matchWords(parts, query);
  const segments: TextSegment[] = [];
  parts.forEach((part, index) => {
    const isMatch = matches[index] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += part;
    else segments.push({ text: part, isMatch });
  });
  return segments;
}

/** The part of text around its first match, or undefined if it has none. */
export function extractSnippet(
  text: string,
  query: string,
): string | undefined {
  const words = text.split(/\s+/);
  const matchIndex = matchWords(words, query).indexOf(true);
  if (matchIndex === -1) return undefined;

  const startIndex = Math.max(0, matchIndex - SNIPPET_LEADING_WORD_COUNT);
  const snippet = words.slice(startIndex, startIndex + SNIPPET_WORD_COUNT);
  return (startIndex > 0 ? ["…", ...snippet] : snippet).join(" ");
}

/** The distinct keywords of query. A lone keyword has just failed, so it gives none. */
export function listSingleWordQueries(query: string): string[] {
  const keywords = new Map(
    splitWords(query)
      .filter((word) => !isStopWord(word))
      .map((word) => [normalizeArabic(word), word] as const)
      .filter(([term]) => term.length >= MIN_QUERY_LENGTH),
  );
  return keywords.size > 1 ? [...keywords.values()] : [];
}
