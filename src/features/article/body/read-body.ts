import type { Article } from "@/api/resources/articles";
import type { Block } from "@/lib/article-html/blocks";
import { HtmlLimitError } from "@/lib/article-html/parse-html";
import { readBlocks } from "@/lib/article-html/read-blocks";
import { getBlocksText } from "@/lib/article-html/write-text";

import { removeLeadImage } from "./remove-lead-image";
import { splitBlock } from "./split-block";

// A weight estimates height and rendering cost, in characters of prose.
const LINE_BREAK_WEIGHT = 40;
const MEDIA_WEIGHT = 200;
/** What fits under the headline on the first screen. */
const FIRST_CHUNK_WEIGHT = 500;
const CHUNK_WEIGHT = 2500;

/** The unit that is measured, spoken and highlighted: a block and its caption. */
export interface Segment {
  index: number;
  blocks: Block[];
  text: string;
}

export interface Body {
  blocks: Block[];
  segments: Segment[];
  /** The groups of segments that mount together. */
  chunks: Segment[][];
  wordCount: number;
  /** The caption that the body gave to its copy of the lead image. */
  leadCaption?: string;
  /** Set when the HTML was refused. The body is then empty. */
  exceededLimit?: HtmlLimitError["limit"];
}

function createSegments(blocks: Block[]): Segment[] {
  const groups: Block[][] = [];
  for (const block of blocks.flatMap(splitBlock)) {
    const lastGroup = groups.at(-1);
    const isCaption = block.type === "text" && block.tagName === "figcaption";
    if (isCaption && lastGroup?.length === 1) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups.map((group, index) => ({
    index,
    blocks: group,
    text: getBlocksText(group),
  }));
}

function getWeight({ text }: Segment): number {
  if (text === "") return MEDIA_WEIGHT;
  return text.length + LINE_BREAK_WEIGHT * text.split("\n").length;
}

function groupIntoChunks(segments: Segment[]): Segment[][] {
  const chunks: Segment[][] = [];
  let remainingWeight = 0;
  for (const segment of segments) {
    if (remainingWeight <= 0) {
      remainingWeight = chunks.length === 0 ? FIRST_CHUNK_WEIGHT : CHUNK_WEIGHT;
      chunks.push([]);
    }
    chunks.at(-1)?.push(segment);
    remainingWeight -= getWeight(segment);
  }
  return chunks;
}

function createBody(blocks: Block[]): Body {
  const segments = createSegments(blocks);
  return {
    blocks,
    segments,
    chunks: groupIntoChunks(segments),
    wordCount: segments.reduce(
      (sum, { text }) => sum + (text ? text.split(" ").length : 0),
      0,
    ),
  };
}

/** Parses an article's HTML once, for display, speech, sharing and reading time. */
export function readBody(
  article: Pick<Article, "bodyHtml" | "canonicalUrl" | "imageUrl">,
  apiBaseUrl: string,
): Body {
  try {
    const { blocks, leadCaption } = removeLeadImage(
      readBlocks(article.bodyHtml, {
        baseUrl: article.canonicalUrl,
        apiBaseUrl,
      }),
      article.imageUrl,
    );
    return { ...createBody(blocks), leadCaption };
  } catch (error) {
    if (!(error instanceof HtmlLimitError)) throw error;
    return { ...createBody([]), exceededLimit: error.limit };
  }
}
