import { HtmlLimitError } from "./article-html/parse-html";
import { readBlocks } from "./article-html/read-blocks";
import { getBlocksText } from "./article-html/write-text";

/**
 * Returns the text that the reader sees, with a blank line between paragraphs.
 * A body beyond the limits of sanitizeArticleHtml shows none, so it gives "".
 */
export function extractPlainText(html: string): string {
  try {
    return getBlocksText(readBlocks(html, {}));
  } catch (error) {
    if (error instanceof HtmlLimitError) return "";
    throw error;
  }
}
