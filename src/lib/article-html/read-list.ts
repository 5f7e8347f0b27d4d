import { type ChildNode, type Element, isTag } from "domhandler";

import type { Block } from "./blocks";
import { readInteger } from "./read-attributes";

const MAX_LIST_START = 99_999;

/** Returns the blocks of a ul or ol element. readBlocks reads an item's content. */
export function readList(
  list: Element,
  readBlocks: (nodes: ChildNode[]) => Block[],
): Block[] {
  // Editors put a nested list after its item, so such nodes join that item.
  const itemNodes: ChildNode[][] = [[]];
  for (const node of list.children) {
    if (isTag(node) && node.name === "li") itemNodes.push([node]);
    else itemNodes.at(-1)?.push(node);
  }

  const items = itemNodes.map(readBlocks).filter((item) => item.length > 0);
  if (items.length === 0) return [];
  const isOrdered = list.name === "ol";
  const start = isOrdered
    ? readInteger(list.attribs.start, 0, MAX_LIST_START)
    : undefined;
  return [{ type: "list", isOrdered, start, items }];
}
