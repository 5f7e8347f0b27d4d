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

/**
 * Parses html, or throws HtmlLimitError. Text nodes keep their entities, so
 * that an escaped bracket is not mistaken for a shortcode.
 */
export function parseHtml(html: string): Document {
  // The length check refuses a very long string without encoding it.
  if (html.length > MAX_HTML_BYTES || countUtf8Bytes(html) > MAX_HTML_BYTES) {
    throw new HtmlLimitError(
      "size",
      `html must be at most ${MAX_HTML_BYTES} UTF-8 bytes`,
    );
  }
  const handler = new LimitedDomHandler();
  new Parser(handler, {
    decodeEntities: false,
    recognizeSelfClosing: true,
  }).end(html);
  return handler.root;
}
