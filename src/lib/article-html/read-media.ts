import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";

import type { Block, EmbedBlock, ImageBlock } from "./blocks";
import { isNonContent } from "./read-attributes";
import { readEmbed } from "./read-embed";
import { readImage } from "./read-image";
import type { UrlContext } from "./resolve-url";

const MEDIA_TAG_NAMES = ["audio", "embed", "iframe", "img", "object", "video"];

export function isMediaElement(element: Element): boolean {
  return MEDIA_TAG_NAMES.includes(element.name);
}

export function readMedia(
  element: Element,
  context: UrlContext,
): ImageBlock | EmbedBlock | undefined {
  if (!isMediaElement(element) || isNonContent(element)) return undefined;
  return element.name === "img"
    ? readImage(element, context)
    : readEmbed(element, context);
}

function getMediaUrl(block: Block | undefined): string | undefined {
  if (block?.type === "image") return block.src;
  return block?.type === "embed" ? block.href : undefined;
}

/** Returns the media in a noscript element, unless it repeats lazy media. */
export function readNoscript(
  noscript: Element,
  context: UrlContext,
  previousBlock: Block | undefined,
): Block[] {
  const hasMediaSibling = [
    DomUtils.prevElementSibling(noscript),
    DomUtils.nextElementSibling(noscript),
  ].some((sibling) => sibling && readMedia(sibling, context));
  if (hasMediaSibling) return [];

  return DomUtils.findAll(isMediaElement, noscript.children)
    .flatMap((element) => readMedia(element, context) ?? [])
    .filter((block) => getMediaUrl(block) !== getMediaUrl(previousBlock));
}
