import { readBlocks } from "./article-html/read-blocks";
import { writeBlocks } from "./article-html/write-html";

/**
 * Rebuilds html from an allow-list, with one top-level element on each line.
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
  const blocks = readBlocks(html, { baseUrl, apiBaseUrl });
  return writeBlocks(blocks).join("\n");
}
