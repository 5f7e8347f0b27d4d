import { type Element, isTag } from "domhandler";

import type { EmbedBlock, ImageBlock } from "./blocks";
import { MAX_PLACEHOLDER_URL_LENGTH } from "./parse-html";
import {
  hasClass,
  isTrackingPixel,
  readInteger,
  readLazySource,
} from "./read-attributes";
import { createEmbed } from "./read-embed";
import { resolveImageUrl, type UrlContext } from "./resolve-url";

/** The article column of a phone, in physical pixels at 2x density. */
const TARGET_IMAGE_WIDTH = 640;
const MIN_DIMENSION = 3;
const MAX_DIMENSION = 20_000;
const MAX_ICON_SIZE = 32;
const MAX_EMOJI_SIZE = 72;
const MAX_PICTURE_CHILD_COUNT = 20;
// Symbols, joiners and the surrogate pairs of the emoji planes.
const EMOJI_TEXT = /^[\u200D\u203C-\u3299\uFE0F\uD83C-\uD83E\uDC00-\uDFFF]+$/;

/** Returns the narrowest candidate that fills the column, or else the widest. */
function selectSrcsetCandidate(srcset?: string): string | undefined {
  if (!srcset) return undefined;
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

function readLazySrcset({ attribs }: Element): string | undefined {
  return attribs["data-srcset"] || attribs["data-lazy-srcset"];
}

/** The URLs that element may show, from most to least preferred. */
function listSources(element: Element): (string | undefined)[] {
  const { attribs, parent } = element;
  const sources = [
    selectSrcsetCandidate(readLazySrcset(element)),
    readLazySource(element),
  ];
  if (!isTrackingPixel(element)) {
    sources.push(selectSrcsetCandidate(attribs.srcset), attribs.src);
  }
  if (parent && isTag(parent) && parent.name === "picture") {
    // The last source is the one that the most devices can decode.
    const source = parent.children
      .slice(0, MAX_PICTURE_CHILD_COUNT)
      .filter(isTag)
      .findLast(({ name }) => name === "source");
    const srcset = source && (readLazySrcset(source) || source.attribs.srcset);
    sources.push(selectSrcsetCandidate(srcset));
  }
  return sources;
}

/** Returns the text of an emoji or icon in a sentence, or undefined for a photo. */
export function readInlineImageText(element: Element): string | undefined {
  if (element.name !== "img") return undefined;
  const { alt = "", width, height = width } = element.attribs;
  const isIcon = [width ?? height, height].every(
    (value) => readInteger(value, MIN_DIMENSION, MAX_ICON_SIZE) !== undefined,
  );
  const isEmoji =
    hasClass(element, "emoji") ||
    (EMOJI_TEXT.test(alt) &&
      readInteger(width, MAX_EMOJI_SIZE + 1, MAX_DIMENSION) === undefined);
  return isIcon || isEmoji ? alt : undefined;
}

/** Reads an img element. An image in a data URL becomes a link to the article. */
export function readImage(
  element: Element,
  context: UrlContext,
): ImageBlock | EmbedBlock | undefined {
  const { attribs } = element;
  const sources = listSources(element);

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

  const hasImageData = sources.some(
    (source) =>
      source?.startsWith("data:image/") &&
      source.length > MAX_PLACEHOLDER_URL_LENGTH,
  );
  return hasImageData
    ? createEmbed(context.baseUrl, context, "image")
    : undefined;
}
