import type { Element } from "domhandler";

import { INLINE_TAG_NAMES, type InlineTagName } from "./blocks";

const NON_CONTENT_TAG_NAMES = new Set(
  `applet button canvas dialog form head math nav noembed noframes script select
  style svg template textarea title xml xmp`.split(/\s+/),
);

// Matches the start of one class name or id, up to a separator.
const ADVERTISEMENT_NAME =
  /(^|\s)((article|banner|content|div-gpt|google|inline|post)[-_])?(ads?|adsbygoogle|adsense|advert|advertisement|advertising|auto-placed|code-block-\d+|sharedaddy)([-_\s]|$)/i;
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

/** Whether element is a script, a control, an advertisement or hidden. */
export function isNonContent({ name, attribs }: Element): boolean {
  return (
    NON_CONTENT_TAG_NAMES.has(name) ||
    attribs.hidden !== undefined ||
    HIDDEN_STYLE.test(attribs.style ?? "") ||
    ADVERTISEMENT_NAME.test(`${attribs.class ?? ""} ${attribs.id ?? ""}`)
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
