import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";

import { INLINE_TAG_NAMES, type InlineTagName } from "./blocks";

const NON_CONTENT_TAG_NAMES = new Set(
  `applet button canvas dialog form head math nav noembed noframes script select
  style svg template textarea title xml xmp`.split(/\s+/),
);

// Matches one whole class name or id: "ad-slot", but not "ad-damazin".
const ADVERTISEMENT_NAME =
  /(^|\s)(((article|banner|content|google|inline|post)[-_])?(ads?|adsbygoogle|adsense|advert|advertisement|advertising|auto-placed)([-_](banner|block|box|container|label|slot|unit|wrapper|\d+))*|code-block-\d+|div-gpt-ad\S*)(\s|$)/i;
const PROSE_TAG_NAME = /^(p|h[1-6]|li|td|blockquote|figcaption)$/;
const MAX_ADVERTISEMENT_TEXT_LENGTH = 40;
const HIDDEN_STYLE = /display:\s*none|visibility:\s*hidden/i;

const INLINE_TAG_ALIASES = new Map<string, InlineTagName>([
  ...INLINE_TAG_NAMES.map((tagName) => [tagName, tagName] as const),
  ["b", "strong"],
  ["dt", "strong"],
  ["mark", "strong"],
  ["summary", "strong"],
  ["i", "em"],
  ["del", "s"],
  ["strike", "s"],
]);

function isProse({ name }: Element): boolean {
  return PROSE_TAG_NAME.test(name);
}

/** Losing news is worse than showing an advertisement, so a name is not enough. */
function isAdvertisement(element: Element): boolean {
  const { class: className = "", id = "" } = element.attribs;
  return (
    (className !== "" || id !== "") &&
    ADVERTISEMENT_NAME.test(`${className} ${id}`) &&
    !DomUtils.existsOne(isProse, [element]) &&
    DomUtils.innerText(element).trim().length <= MAX_ADVERTISEMENT_TEXT_LENGTH
  );
}

/** Whether element is a script, a control, an advertisement or hidden. */
export function isNonContent(element: Element): boolean {
  const { name, attribs } = element;
  return (
    NON_CONTENT_TAG_NAMES.has(name) ||
    attribs.hidden !== undefined ||
    (attribs.style !== undefined && HIDDEN_STYLE.test(attribs.style)) ||
    // Jetpack's share buttons.
    hasClass(element, "sharedaddy") ||
    isAdvertisement(element)
  );
}

export function hasClass(element: Element, className: string): boolean {
  return element.attribs.class?.split(/\s+/).includes(className) ?? false;
}

/** Returns the allowed inline element that element stands for, if any. */
export function readInlineTagName({
  name,
  attribs,
}: Element): InlineTagName | undefined {
  // Google Docs wraps pasted text in <b style="font-weight:normal">.
  const fontWeight = /font-weight:\s*(\w+)/.exec(attribs.style ?? "")?.[1];
  if (name === "b" && fontWeight === "normal") return undefined;
  if (fontWeight === "bold" || fontWeight === "700") return "strong";
  return INLINE_TAG_ALIASES.get(name);
}

/** Returns an attribute's value if it is an integer from min to max. */
export function readInteger(
  value: string | undefined,
  min: number,
  max: number,
): number | undefined {
  if (!value || !/^\d+(px)?$/.test(value)) return undefined;
  const integer = Number.parseInt(value, 10);
  return integer >= min && integer <= max ? integer : undefined;
}

/** Whether element is declared too small to see, as trackers are. */
export function isTrackingPixel({ attribs }: Element): boolean {
  return [attribs.width, attribs.height].some(
    (value) => readInteger(value, 0, 2) !== undefined,
  );
}

/** Returns the URL that a lazy-loading script would move into src. */
export function readLazySource({ attribs }: Element): string | undefined {
  return (
    attribs["data-src"] || attribs["data-lazy-src"] || attribs["data-original"]
  );
}
