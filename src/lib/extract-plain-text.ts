import type { Block } from "./article-html/blocks";
import { HtmlLimitError } from "./article-html/parse-html";
import { readBlocks } from "./article-html/read-blocks";
import { getBlocksText } from "./article-html/write-text";

/** A body beyond the limits of parseHtml is not shown, so it has no blocks. */
function readShownBlocks(html: string): Block[] {
  try {
    return readBlocks(html, {});
  } catch (error) {
    if (error instanceof HtmlLimitError) return [];
    throw error;
  }
}

/** The text that the reader sees, with a blank line between paragraphs. */
export function extractPlainText(html: string): string {
  return getBlocksText(readShownBlocks(html));
}

/** The first paragraph that is no heading or caption, on one line, or "". */
export function extractFirstParagraph(html: string): string {
  const paragraphs = readShownBlocks(html).filter(
    (block) => block.type === "text" && block.tagName === "p",
  );
  return getBlocksText(paragraphs.slice(0, 1)).replaceAll("\n", " ");
}
