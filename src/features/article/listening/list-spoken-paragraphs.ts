import type { Segment } from "../body/read-body";

const URL_OR_BULLET = /https?:\/\/\S+|^• /gm;
const CELL_SEPARATOR = " | ";

export interface SpokenParagraph {
  segmentIndex: number;
  text: string;
}

/** The segments that have words to speak. The headline opens the first one. */
export function listSpokenParagraphs(
  title: string,
  segments: Segment[],
): SpokenParagraph[] {
  return segments
    .map(({ index, text }) => ({
      segmentIndex: index,
      text: text
        .replace(URL_OR_BULLET, "")
        .replaceAll(CELL_SEPARATOR, "، ")
        .trim(),
    }))
    .filter(({ text }) => text !== "")
    .map((paragraph, index) =>
      index === 0
        ? { ...paragraph, text: `${title}.\n${paragraph.text}` }
        : paragraph,
    );
}
