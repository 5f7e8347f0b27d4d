/** The allowed inline elements, from outermost to innermost. */
export const INLINE_TAG_NAMES = [
  "strong",
  "em",
  "u",
  "s",
  "sub",
  "sup",
  "code",
] as const;

export type InlineTagName = (typeof INLINE_TAG_NAMES)[number];

/** Text with one style and at most one link. "\n" is a line break. */
export interface TextRun {
  text: string;
  tagNames: readonly InlineTagName[];
  href?: string;
}

export interface TextBlock {
  type: "text";
  tagName: "p" | "h2" | "h3" | "h4" | "figcaption";
  runs: TextRun[];
}

export interface ImageBlock {
  type: "image";
  src: string;
  alt?: string;
  width?: number;
  height?: number;
}

export const EMBED_KINDS = [
  "video",
  "audio",
  "gallery",
  "image",
  "document",
  "page",
] as const;

export type EmbedKind = (typeof EMBED_KINDS)[number];

export interface EmbedBlock {
  type: "embed";
  kind: EmbedKind;
  href: string;
}

export interface TableCell {
  isHeader: boolean;
  colspan?: number;
  rowspan?: number;
  blocks: Block[];
}

export interface ListBlock {
  type: "list";
  isOrdered: boolean;
  start?: number;
  /** The first item began in the previous block, so it has no marker. */
  isContinued?: boolean;
  items: Block[][];
}

/** The allow-list: only what this type can express survives sanitising. */
export type Block =
  | TextBlock
  | ImageBlock
  | EmbedBlock
  | { type: "rule" }
  | { type: "quote"; blocks: Block[] }
  | ListBlock
  | { type: "table"; rows: TableCell[][] };

export function getRunsText(runs: TextRun[]): string {
  return runs.map((run) => run.text).join("");
}

/** The paragraphs, images and table rows in blocks, at any depth. */
export function countRows(blocks: Block[]): number {
  return blocks.reduce((count, block) => {
    if (block.type === "quote") return count + countRows(block.blocks);
    if (block.type === "list") return count + countRows(block.items.flat());
    return count + (block.type === "table" ? block.rows.length : 1);
  }, 0);
}
