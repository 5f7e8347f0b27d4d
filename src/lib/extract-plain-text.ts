import { type Block, getRunsText } from "./article-html/blocks";
import { HtmlLimitError } from "./article-html/parse-html";
import { readBlocks } from "./article-html/read-blocks";

function getBlocksText(blocks: Block[], separator: string): string {
  return blocks.map(getBlockText).filter(Boolean).join(separator);
}

function getBlockText(block: Block): string {
  switch (block.type) {
    case "text":
      return getRunsText(block.runs);
    case "quote":
      return getBlocksText(block.blocks, "\n\n");
    case "list":
      return block.items
        .map((item, index) => {
          const marker = block.isOrdered
            ? `${(block.start ?? 1) + index}.`
            : "•";
          return `${marker} ${getBlocksText(item, "\n")}`;
        })
        .join("\n");
    case "table":
      return block.rows
        .map((cells) =>
          cells.map((cell) => getBlocksText(cell.blocks, " ")).join(" | "),
        )
        .join("\n");
    default:
      return "";
  }
}

/**
 * Returns the text that the reader sees, with a blank line between paragraphs.
 * A body beyond the limits of sanitizeArticleHtml shows none, so it gives "".
 */
export function extractPlainText(html: string): string {
  try {
    return getBlocksText(readBlocks(html, {}), "\n\n");
  } catch (error) {
    if (error instanceof HtmlLimitError) return "";
    throw error;
  }
}
