import { type Document, DomHandler } from "domhandler";
import { decodeHTMLAttribute } from "entities/decode";
import { Parser } from "htmlparser2";

import { countUtf8Bytes, MEGABYTE } from "../byte-size";

const MAX_HTML_BYTES = MEGABYTE;
const MAX_NESTING_DEPTH = 100;

// htmlparser2 keeps a second stack for these SVG and MathML elements and pops it
// only at their end tags, so without a limit its parse time is quadratic.
const FOREIGN_TAG_NAME =
  /^(svg|math|m[inos]|mtext|annotation-xml|foreignobject|desc|title)$/;
const MAX_FOREIGN_ELEMENT_COUNT = 10_000;

/** A longer data URL holds a real image, and a shorter one a placeholder. */
export const MAX_PLACEHOLDER_URL_LENGTH = 256;
const LONG_DATA_URL = new RegExp(
  `(data:image/[\\w+.-]{1,20};base64,[\\w+/=\\r\\n]{${MAX_PLACEHOLDER_URL_LENGTH}})[\\w+/=\\r\\n]+`,
  "g",
);

// The start tags of the elements whose children are not shown.
const OPAQUE_START_TAG =
  /<(applet|audio|button|canvas|dialog|form|head|iframe|math|nav|noembed|noframes|noscript|object|script|select|style|svg|template|textarea|title|video|xml|xmp)(?:\s[^<>]*)?>/gi;

/** The HTML is larger or more deeply nested than the app renders. */
export class HtmlLimitError extends Error {
  override name = "HtmlLimitError";

  constructor(
    readonly limit: "size" | "depth",
    message: string,
  ) {
    super(message);
  }
}

class LimitedDomHandler extends DomHandler {
  private foreignElementCount = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    // tagStack holds the document and the ancestors of the new element.
    if (this.tagStack.length > MAX_NESTING_DEPTH) {
      throw new HtmlLimitError(
        "depth",
        `html must nest at most ${MAX_NESTING_DEPTH} elements deep`,
      );
    }
    if (FOREIGN_TAG_NAME.test(name)) this.foreignElementCount += 1;
    if (this.foreignElementCount > MAX_FOREIGN_ELEMENT_COUNT) {
      throw new HtmlLimitError(
        "size",
        `html must have at most ${MAX_FOREIGN_ELEMENT_COUNT} SVG or MathML containers`,
      );
    }
    for (const [attributeName, value] of Object.entries(attributes)) {
      attributes[attributeName] = decodeHTMLAttribute(value);
    }
    super.onopentag(name, attributes);
  }
}

/** Closes each opaque element without an end tag, which would hide the rest of html. */
function closeOpaqueElements(html: string): string {
  if (html.search(OPAQUE_START_TAG) === -1) return html;

  const lastEndTagIndexes = new Map<string, number>();
  for (const { 1: name = "", index } of html.matchAll(/<\/([a-z]+)/gi)) {
    lastEndTagIndexes.set(name.toLowerCase(), index);
  }
  return html.replace(OPAQUE_START_TAG, (tag, name: string, index: number) =>
    index < (lastEndTagIndexes.get(name.toLowerCase()) ?? -1)
      ? tag
      : `${tag}</${name}>`,
  );
}

function exceedsSizeLimit(html: string): boolean {
  // A UTF-16 code unit takes 1 to 3 bytes, so most strings need no encoding.
  if (3 * html.length <= MAX_HTML_BYTES) return false;
  return html.length > MAX_HTML_BYTES || countUtf8Bytes(html) > MAX_HTML_BYTES;
}

/**
 * Parses html, or throws HtmlLimitError. Text nodes keep their entities, so
 * that an escaped bracket is not mistaken for a shortcode. Image data URLs are
 * truncated first, so they do not count towards the size limit.
 */
export function parseHtml(fullHtml: string): Document {
  const html = fullHtml.replace(LONG_DATA_URL, "$1");
  if (exceedsSizeLimit(html)) {
    throw new HtmlLimitError(
      "size",
      `html must be at most ${MAX_HTML_BYTES} UTF-8 bytes`,
    );
  }
  const handler = new LimitedDomHandler();
  new Parser(handler, {
    decodeEntities: false,
    recognizeSelfClosing: true,
  }).end(closeOpaqueElements(html));
  return handler.root;
}
