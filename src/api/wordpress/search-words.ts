import { removeInvisibleMarks } from "@/lib/bidi";
import { normalizeArabic } from "@/lib/normalize-arabic";

/** WordPress treats ten or more terms as one phrase. */
const MAX_WORD_COUNT = 9;
/** Most matches of a shorter stem are other words. */
const MIN_RELIABLE_STEM_LENGTH = 4;

/** Also removes WordPress's operators, which are quotes and a leading "-". */
const WORD_SEPARATORS = /[^\da-z\u00C0-\u024F\u0621-\u064A\u0671-\u06D3]+/;
const LEADING_ALEF = /^(?:(?:[وفبك]?ال|لل)[اأإآ]|[اأإآ])/;

export interface SearchWord {
  /** The part of the word that all its usual spellings share. */
  stem: string;
  /** The normalised word, if a match of stem alone proves too little. */
  requiredText?: string;
}

/** A hamza inside a word stays, because WordPress matches letters exactly. */
function normalizeExceptHamza(text: string): string {
  return removeInvisibleMarks(text)
    .normalize("NFKC")
    .replace(/[^أإآ]+/g, normalizeArabic);
}

/** «الإقتصاد» and «الاقتصاد» both give the stem «قتصاد». */
export function parseSearchWords(query: string): SearchWord[] {
  const words = normalizeExceptHamza(query).split(WORD_SEPARATORS);
  return [...new Set(words.filter(Boolean))]
    .slice(0, MAX_WORD_COUNT)
    .map((word) => {
      const stem = word.replace(LEADING_ALEF, "").replace(/[هي]$/, "");
      if (stem === word || stem.length >= MIN_RELIABLE_STEM_LENGTH)
        return { stem };
      return { stem, requiredText: normalizeArabic(word) };
    });
}

/** The value of WordPress's `search` parameter. */
export function joinStems(words: SearchWord[]): string {
  return words
    .map(({ stem }) => stem)
    .join(" ")
    .trim();
}
