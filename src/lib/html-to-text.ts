import { decodeHTMLStrict } from "entities/decode";

const HIDDEN_CONTENT = /<!--.*?(?:-->|$)|<(script|style)\b.*?(?:<\/\1>|$)/gis;
// Only these names count as tags, so that plain text keeps "3 < 5" and "<Starlink>".
const BLOCK_TAGS =
  /<\/?(?:blockquote|br|center|div|figcaption|figure|h[1-6r]|iframe|img|li|[ou]l|p|pre|section|t[dhr]|table|tbody)(?:[\s/][^<>]*)?>/gi;
const INLINE_TAGS =
  /<\/?(?:[abiqsu]|abbr|bd[io]|big|cite|code|del|em|font|ins|mark|o:p|small|span|strong|su[bp]|time|wbr)(?:[\s/][^<>]*)?>/gi;
/** An entity whose ampersand was escaped again, such as "&amp;#8220;". */
const ESCAPED_ENTITY_START = /&(?:amp;|#0*38;)+(?=#?\w+;)/g;
const TRUNCATION_MARK = /\[(?:…|\.{3})\]$/;

/**
 * Converts a title, excerpt or name, which may be HTML or plain text, to one
 * line of text. Call it once, on a response: its result may contain "<b>".
 */
export function convertHtmlToText(html: string): string {
  const text = /[<&]/.test(html)
    ? decodeHTMLStrict(
        html
          .replace(HIDDEN_CONTENT, "")
          .replace(BLOCK_TAGS, " ")
          .replace(INLINE_TAGS, "")
          .replace(ESCAPED_ENTITY_START, "&"),
      )
    : html;
  return text.replace(/\s+/g, " ").trim().replace(TRUNCATION_MARK, "").trim();
}
