import { escapeUTF8 } from "entities/escape";

import type { Block, TableCell, TextRun } from "./blocks";
import { escapeShortcodes } from "./shortcodes";

type Attributes = Record<string, string | number | undefined>;

function writeStartTag(tagName: string, attributes: Attributes = {}): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escapeUTF8(String(value))}"`)
    .join("");
  return `<${tagName}${attributeText}>`;
}

function writeElement(
  tagName: string,
  content: string,
  attributes?: Attributes,
): string {
  return `${writeStartTag(tagName, attributes)}${content}</${tagName}>`;
}

function writeText(text: string): string {
  return escapeShortcodes(escapeUTF8(text)).replaceAll("\n", "<br>");
}

function writeRuns(runs: TextRun[]): string {
  return runs
    .map(({ text, tagNames, href }, index) => {
      const content = tagNames.reduceRight(
        (html, tagName) => writeElement(tagName, html),
        writeText(text),
      );
      if (!href) return content;
      // Consecutive runs with the same href share one anchor.
      const startTag =
        runs[index - 1]?.href === href ? "" : writeStartTag("a", { href });
      const endTag = runs[index + 1]?.href === href ? "" : "</a>";
      return startTag + content + endTag;
    })
    .join("");
}

/** Writes the content of a list item or a cell, whose first paragraph is bare. */
function writeItemContent(blocks: Block[]): string {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock?.type === "text" && firstBlock.tagName === "p"
    ? writeRuns(firstBlock.runs) + writeBlocks(otherBlocks).join("")
    : writeBlocks(blocks).join("");
}

function writeCell({ isHeader, blocks, colspan, rowspan }: TableCell): string {
  return writeElement(isHeader ? "th" : "td", writeItemContent(blocks), {
    colspan,
    rowspan,
  });
}

function writeBlock(block: Block): string {
  switch (block.type) {
    case "text":
      return writeElement(block.tagName, writeRuns(block.runs));
    case "image": {
      const { src, alt, width, height } = block;
      return writeStartTag("img", { src, alt, width, height });
    }
    case "embed":
      return writeElement(
        "div",
        writeElement("a", writeText(block.href), { href: block.href }),
        { "data-embed": block.kind },
      );
    case "rule":
      return writeStartTag("hr");
    case "quote":
      return writeElement("blockquote", writeBlocks(block.blocks).join(""));
    case "list":
      return writeElement(
        block.isOrdered ? "ol" : "ul",
        block.items
          .map((item) => writeElement("li", writeItemContent(item)))
          .join(""),
        {
          start: block.start,
          "data-continued": block.isContinued ? "true" : undefined,
        },
      );
    case "table":
      return writeElement(
        "table",
        block.rows
          .map((cells) => writeElement("tr", cells.map(writeCell).join("")))
          .join(""),
      );
  }
}

/** Returns one HTML element per block. A caption joins its subject in a figure. */
function writeBlocks(blocks: Block[]): string[] {
  const elements: string[] = [];
  blocks.forEach((block, index) => {
    if (block.type !== "text" || block.tagName !== "figcaption") {
      elements.push(writeBlock(block));
      return;
    }
    const previousType = blocks[index - 1]?.type ?? "";
    const hasSubject = ["image", "embed", "table"].includes(previousType);
    const subject = hasSubject ? elements.pop() : "";
    elements.push(writeElement("figure", subject + writeBlock(block)));
  });
  return elements;
}

/** The sanitised HTML of blocks, with one top-level element on each line. */
export function writeHtml(blocks: Block[]): string {
  return writeBlocks(blocks).join("\n");
}
