import { type Block, getRunsText } from "@/lib/article-html/blocks";

const IMAGE_EXTENSIONS = /(\.(avif|gif|jpe?g|png|webp))+(\?.*)?$/i;
/** What WordPress appends to the name of a resized or edited image. */
const VARIANT_SUFFIXES = /(-\d+x\d+|-scaled|-rotated|-e\d{10,}|@\dx){1,4}$/;
const ORIGIN = /^https?:\/\/[^/]+/i;

/** The part of url that every size and format of one image shares. */
function getImagePath(url: string): string {
  const path = url
    .replace(ORIGIN, "")
    .replace(IMAGE_EXTENSIONS, "")
    .replace(VARIANT_SUFFIXES, "");
  // One URL may spell an Arabic file name in letters, and the other in escapes.
  return path.replace(/[\u0080-\uD7FF]+/g, encodeURIComponent).toLowerCase();
}

function isSameImage(firstUrl: string, secondUrl: string): boolean {
  const [first, second] = [getImagePath(firstUrl), getImagePath(secondUrl)];
  // An image CDN puts the site's host, or a size, in front of the path.
  return first.endsWith(second) || second.endsWith(first);
}

/** Removes the first image of blocks, with its caption, if it is the lead image. */
export function removeLeadImage(
  blocks: Block[],
  leadImageUrl: string | undefined,
): { blocks: Block[]; leadCaption?: string } {
  const index = blocks.findIndex(({ type }) => type === "image");
  const image = blocks[index];
  if (image?.type !== "image" || !leadImageUrl) return { blocks };
  if (!isSameImage(image.src, leadImageUrl)) return { blocks };

  const nextBlock = blocks[index + 1];
  const hasCaption =
    nextBlock?.type === "text" && nextBlock.tagName === "figcaption";
  return {
    blocks: [
      ...blocks.slice(0, index),
      ...blocks.slice(index + (hasCaption ? 2 : 1)),
    ],
    leadCaption: hasCaption ? getRunsText(nextBlock.runs) : undefined,
  };
}
