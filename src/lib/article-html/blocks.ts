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

/** The allow-list: only what this type can express survives sanitising. */
export type Block =
  | TextBlock
  | ImageBlock
  | EmbedBlock
  | { type: "rule" }
  | { type: "quote"; blocks: Block[] }
  | { type: "list"; isOrdered: boolean; start?: number; items: Block[][] }
  | { type: "table"; rows: TableCell[][] };

export function getRunsText(runs: TextRun[]): string {
  return runs.map((run) => run.text).join("");
}
