import type { Element } from "domhandler";

import type { ImageBlock } from "./blocks";
import {
  isTrackingPixel,
  readInteger,
  readLazySource,
} from "./read-attributes";
import { resolveImageUrl, type UrlContext } from "./resolve-url";

/** The article column of a phone, in physical pixels at 2x density. */
const TARGET_IMAGE_WIDTH = 640;
const MIN_DIMENSION = 3;
const MAX_DIMENSION = 20_000;

/** Returns the narrowest candidate that fills the column, or else the widest. */
function selectSrcsetCandidate(srcset = ""): string | undefined {
  // A URL can contain commas, so only these two patterns separate candidates.
  const candidates = srcset
    .split(/,\s|(?<=\s[\d.]{1,5}[wx]),/)
    .map((candidate) => {
      const [url, descriptor = "1x"] = candidate.trim().split(/\s+/);
      const unitWidth = descriptor.endsWith("x") ? TARGET_IMAGE_WIDTH : 1;
      return { url, width: (Number.parseFloat(descriptor) || 0) * unitWidth };
    })
    .sort((first, second) => first.width - second.width);
  return (
    candidates.find(({ width }) => width >= TARGET_IMAGE_WIDTH) ??
    candidates.at(-1)
  )?.url;
}

export function readImage(
  element: Element,
  context: UrlContext,
): ImageBlock | undefined {
  const { attribs } = element;
  const lazySrcset = attribs["data-srcset"] || attribs["data-lazy-srcset"];
  const sources = [selectSrcsetCandidate(lazySrcset), readLazySource(element)];
  if (!isTrackingPixel(element)) {
    sources.push(selectSrcsetCandidate(attribs.srcset), attribs.src);
  }

  for (const source of sources) {
    const src = resolveImageUrl(source, context);
    if (!src) continue;
    return {
      type: "image",
      src,
      alt: attribs.alt?.replace(/\s+/g, " ").trim() || undefined,
      width: readInteger(attribs.width, MIN_DIMENSION, MAX_DIMENSION),
      height: readInteger(attribs.height, MIN_DIMENSION, MAX_DIMENSION),
    };
  }
  return undefined;
}
