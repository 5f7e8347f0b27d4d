import {
  type Block,
  countRows,
  type ListBlock,
  type TableCell,
} from "@/lib/article-html/blocks";

/** The most rows in one part, not counting a table's header. */
const MAX_PART_SIZE = 20;

/** Groups consecutive items into parts of at most MAX_PART_SIZE rows. */
function groupIntoParts<Item>(
  items: Item[],
  getBlocks: (item: Item) => Block[],
): Item[][] {
  const parts: Item[][] = [];
  let partRowCount = Infinity;
  for (const item of items) {
    const rowCount = countRows(getBlocks(item));
    if (partRowCount + rowCount > MAX_PART_SIZE) {
      parts.push([]);
      partRowCount = 0;
    }
    parts.at(-1)?.push(item);
    partRowCount += rowCount;
  }
  return parts;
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

/** Splits the content of a quote or a list item. */
function splitContent(blocks: Block[]): Block[][] {
  return groupIntoParts(blocks.flatMap(splitBlock), (block) => [block]);
}

function splitList(list: ListBlock): ListBlock[] {
  const itemParts = list.items.flatMap((item, itemIndex) =>
    splitContent(item).map((blocks, partIndex) => ({
      blocks,
      ordinal: (list.start ?? 1) + itemIndex,
      isContinued: partIndex > 0,
    })),
  );
  // Two parts of one item exceed MAX_PART_SIZE, so a continued part comes first.
  return groupIntoParts(itemParts, ({ blocks }) => blocks).map((parts) => ({
    ...list,
    items: parts.map(({ blocks }) => blocks),
    start: parts[0]?.ordinal,
    isContinued: parts[0]?.isContinued,
  }));
}

/** Splits a long table, list or quote into blocks that can mount separately. */
export function splitBlock(block: Block): Block[] {
  if (countRows([block]) <= MAX_PART_SIZE) return [block];
  switch (block.type) {
    case "table":
      return splitRows(block.rows).map((rows) => ({ ...block, rows }));
    case "list":
      return splitList(block);
    case "quote":
      return splitContent(block.blocks).map((blocks) => ({ ...block, blocks }));
    default:
      return [block];
  }
}
