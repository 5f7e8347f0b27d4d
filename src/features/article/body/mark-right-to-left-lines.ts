import {
  type Document,
  isTag,
  isText,
  type ParentNode,
  type Text,
} from "domhandler";

import { INLINE_TAG_NAMES } from "@/lib/article-html/blocks";
import { forceRightToLeft } from "@/lib/bidi";

const LINE_TAG_NAMES: readonly string[] = ["a", ...INLINE_TAG_NAMES];

/** Applies forceRightToLeft to each line, which can span several text nodes. */
export function markRightToLeftLines(document: Document): void {
  let lineNodes: Text[] = [];

  function endLine(): void {
    const [firstNode] = lineNodes;
    const line = lineNodes.map((node) => node.data).join("");
    lineNodes = [];
    if (!firstNode) return;
    const mark = forceRightToLeft(line).slice(0, -line.length);
    firstNode.data = mark + firstNode.data;
  }

  function visitChildren(parent: ParentNode): void {
    for (const node of parent.children) {
      if (isText(node)) lineNodes.push(node);
      if (!isTag(node)) continue;
      const isInline = LINE_TAG_NAMES.includes(node.name);
      if (!isInline) endLine();
      visitChildren(node);
      if (!isInline) endLine();
    }
  }

  visitChildren(document);
}
