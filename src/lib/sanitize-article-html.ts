import { readBlocks } from "./article-html/read-blocks";
import { writeHtml } from "./article-html/write-html";

/**
 * Rebuilds html from an allow-list, with one top-level element on each line.
 * Article runs the same two steps, and calls writeHtml as each segment mounts.
 *
 * Relative URLs resolve against baseUrl. An http image is upgraded to https
 * unless it shares the origin of apiBaseUrl. An embed becomes
 * `<div data-embed="…"><a href="…">…</a></div>`.
 *
 * @throws HtmlLimitError if html exceeds 1 MB or nests over 100 elements deep.
 */
export function sanitizeArticleHtml(
  html: string,
  baseUrl: string,
  apiBaseUrl?: string,
): string {
  return writeHtml(readBlocks(html, { baseUrl, apiBaseUrl }));
}
