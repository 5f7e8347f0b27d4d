import { type ChildNode, type Element, isTag } from "domhandler";

import { type Block, countRows, type TableCell } from "./blocks";
import { isNonContent, readInteger } from "./read-attributes";

const MAX_CELL_SPAN = 50;
const MAX_CELL_ROW_COUNT = 20;
const ROW_GROUP_TAG_NAMES = ["thead", "tbody", "tfoot"];

/** Returns the blocks of a table element. readBlocks reads a cell's content. */
export function readTable(
  table: Element,
  readBlocks: (nodes: ChildNode[]) => Block[],
): Block[] {
  const rows: TableCell[][] = [];
  // The caption, and any content that is outside every cell.
  const trailingNodes: ChildNode[] = [];

  function readRow(row: Element): void {
    const cells: TableCell[] = [];
    for (const node of row.children) {
      if (!isTag(node) || (node.name !== "td" && node.name !== "th")) {
        trailingNodes.push(node);
      } else if (!isNonContent(node)) {
        cells.push({
          isHeader: node.name === "th",
          colspan: readInteger(node.attribs.colspan, 2, MAX_CELL_SPAN),
          rowspan: readInteger(node.attribs.rowspan, 2, MAX_CELL_SPAN),
          blocks: readBlocks(node.children),
        });
      }
    }
    if (cells.length > 0) rows.push(cells);
  }

  function readRows(parent: Element): void {
    for (const node of parent.children) {
      if (!isTag(node) || isNonContent(node)) trailingNodes.push(node);
      else if (node.name === "tr") readRow(node);
      else if (ROW_GROUP_TAG_NAMES.includes(node.name)) readRows(node);
      else trailingNodes.push(node);
    }
  }

  readRows(table);
  const cellBlocks = rows.flat().flatMap((cell) => cell.blocks);
  // A table with one column, or around another table or a long text, is page layout.
  const isDataTable =
    cellBlocks.length > 0 &&
    rows.some((cells) => cells.length > 1) &&
    !cellBlocks.some(({ type }) => type === "table") &&
    rows.flat().every(({ blocks }) => countRows(blocks) <= MAX_CELL_ROW_COUNT);
  const blocks: Block[] = isDataTable ? [{ type: "table", rows }] : cellBlocks;
  return blocks.concat(readBlocks(trailingNodes));
}
