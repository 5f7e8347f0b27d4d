import { normalizeArabic } from "../../src/lib/normalize-arabic";
import type { Article } from "./wire-types";

const SNIPPET_WORD_COUNT = 22;
const SNIPPET_LEADING_WORD_COUNT = 5;

function extractBodyText(bodyHtml: string): string {
  return bodyHtml.replace(
    /<(script|style)\b.*?<\/\1>|<[^>]*>|\[\/?(caption|gallery)[^\]]*\]|&nbsp;/gs,
    " ",
  );
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function parseSearchTerms(query: string): string[] {
  return splitWords(normalizeArabic(query));
}

/** True when the title, excerpt, tags or body contain each of `terms`. */
export function containsAllTerms(article: Article, terms: string[]): boolean {
  const { title, excerpt, tags = [], bodyHtml } = article;
  const text = normalizeArabic(
    [title, excerpt, ...tags, extractBodyText(bodyHtml)].join(" "),
  );
  return terms.length > 0 && terms.every((term) => text.includes(term));
}

/** The body's words around the first match, or the excerpt if it has none. */
export function buildSnippet(article: Article, terms: string[]): string {
  const words = splitWords(extractBodyText(article.bodyHtml));
  const matchIndex = words
    .map(normalizeArabic)
    .findIndex((word) => terms.some((term) => word.includes(term)));
  if (matchIndex === -1) return article.excerpt;

  const startIndex = Math.max(0, matchIndex - SNIPPET_LEADING_WORD_COUNT);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  const prefix = startIndex > 0 ? "… " : "";
  const suffix = endIndex < words.length ? " …" : "";
  return prefix + words.slice(startIndex, endIndex).join(" ") + suffix;
}
