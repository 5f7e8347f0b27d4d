import type { Block, TableCell } from "@/lib/article-html/blocks";

/** The most rows, items or quoted blocks in one part. */
const MAX_PART_SIZE = 20;

function splitIntoParts<Item>(items: Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / MAX_PART_SIZE) },
    (_, index) =>
      items.slice(index * MAX_PART_SIZE, (index + 1) * MAX_PART_SIZE),
  );
}

/** Repeats the header rows in each part, and never splits a row span. */
function splitRows(rows: TableCell[][]): TableCell[][][] {
  const headerRowCount = rows.findIndex((cells) =>
    cells.some(({ isHeader }) => !isHeader),
  );
  const headerRows =
    headerRowCount < MAX_PART_SIZE
      ? rows.slice(0, Math.max(headerRowCount, 0))
      : [];
  const parts: TableCell[][][] = [];
  let part: TableCell[][] = [];
  let spanEndIndex = 0;

  rows.forEach((cells, index) => {
    const rowCount = part.length - headerRows.length;
    if (rowCount >= MAX_PART_SIZE && index >= spanEndIndex) {
      parts.push(part);
      part = [...headerRows];
    }
    part.push(cells);
    for (const { rowspan = 1 } of cells) {
      spanEndIndex = Math.max(spanEndIndex, index + rowspan);
    }
  });
  return [...parts, part];
}

/** Splits a long table, list or quote into blocks that can mount separately. */
export function splitBlock(block: Block): Block[] {
  switch (block.type) {
    case "table":
      return splitRows(block.rows).map((rows) => ({ ...block, rows }));
    case "list":
      return splitIntoParts(block.items).map((items, index) => ({
        ...block,
        items,
        start: (block.start ?? 1) + index * MAX_PART_SIZE,
      }));
    case "quote": {
      const innerBlocks = block.blocks.flatMap(splitBlock);
      const parts =
        innerBlocks.length > block.blocks.length
          ? innerBlocks.map((innerBlock) => [innerBlock])
          : splitIntoParts(innerBlocks);
      return parts.map((blocks) => ({ ...block, blocks }));
    }
    default:
      return [block];
  }
}
