import { decodeHTML } from "entities/decode";

// A WordPress shortcode: a built-in name, a plugin's name with an underscore,
// a name with attributes or a URL, or a closing tag. "[1]" and "[sic]" are text.
const SHORTCODE =
  /(\[(?:(?:audio|caption|embed|gallery|playlist|video|[a-z]{1,20}_[a-z\d_]{1,40})(?:\s[^[\]]*)?|[a-z][\w-]{0,40}(?:\s+[\w-]{1,40}=|[\s=]+https?:\/\/)[^[\]]*|\/[a-z][\w-]{0,40})\])/;

// WordPress turns the quotes of an unregistered shortcode into typographic ones.
const CAPTION_ATTRIBUTE =
  /\scaption=["'“”″«»](.{0,2000}?)["'“”″«»](?=\s+[\w-]+=|\s*\/?\]$)/s;
const ABSOLUTE_URL = /https?:\/\/[^\s"'“”″«»\]]+/;
const RELATIVE_URL_ATTRIBUTE =
  /\s(?:href|link|src|url)=["'“”″«»]?(\/[^\s"'“”″«»\]]+)/;

export interface Shortcode {
  /** Starts with "/" in a closing tag. */
  name: string;
  /** The first URL among the attributes. */
  url?: string;
  caption?: string;
}

function parseShortcode(source: string): Shortcode {
  return {
    name: /[/\w-]+/.exec(source)?.[0] ?? "",
    url:
      ABSOLUTE_URL.exec(source)?.[0] ??
      RELATIVE_URL_ATTRIBUTE.exec(source)?.[1],
    caption: CAPTION_ATTRIBUTE.exec(source)?.[1],
  };
}

/** Splits text with undecoded entities into decoded text and shortcodes. */
export function splitShortcodes(rawText: string): (string | Shortcode)[] {
  if (!/[[&]/.test(rawText)) return [rawText];
  return rawText
    .split(SHORTCODE)
    .map((part, index) =>
      index % 2 === 0 ? decodeHTML(part) : parseShortcode(decodeHTML(part)),
    );
}

/** Keeps text that looks like a shortcode as text when it is parsed again. */
export function escapeShortcodes(escapedText: string): string {
  // Escaping only the match could turn the brackets around it into a shortcode.
  return SHORTCODE.test(escapedText)
    ? escapedText.replaceAll("[", "&#91;")
    : escapedText;
}
