import { type Block, getRunsText } from "./blocks";

/** Returns the text that the reader sees, with separator between the blocks. */
export function getBlocksText(blocks: Block[], separator = "\n\n"): string {
  return blocks.map(getBlockText).filter(Boolean).join(separator);
}

function getBlockText(block: Block): string {
  switch (block.type) {
    case "text":
      return getRunsText(block.runs);
    case "quote":
      return getBlocksText(block.blocks);
    case "list":
      return block.items
        .map((item, index) => {
          const text = getBlocksText(item, "\n");
          if (index === 0 && block.isContinued) return text;
          const marker = block.isOrdered
            ? `${(block.start ?? 1) + index}.`
            : "•";
          return `${marker} ${text}`;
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
