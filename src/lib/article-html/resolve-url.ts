import { removeInvisibleMarks } from "../bidi";
import { normalizeDigits } from "../normalize-digits";
import { upgradeToHttps } from "../upgrade-to-https";

const MAX_URL_LENGTH = 4096;
const WEB_PROTOCOLS = ["http:", "https:"];
const LINK_PROTOCOLS = [...WEB_PROTOCOLS, "mailto:", "tel:"];
const ABSOLUTE_URL = /^(https?:\/\/|mailto:|tel:)/i;

export interface UrlContext {
  /** The article's URL. Without it, relative URLs are dropped. */
  baseUrl?: string;
  /** Only images on this URL's origin may load over plain HTTP. */
  apiBaseUrl?: string;
}

// Expo installs a WHATWG URL on native, so results match Node's and a browser's.
function parseUrl(text: string, baseUrl?: string): URL | undefined {
  try {
    return new URL(text, baseUrl);
  } catch {
    return undefined;
  }
}

function resolveUrl(
  value: string | undefined,
  { baseUrl }: UrlContext,
  protocols: string[],
): URL | undefined {
  const text = removeInvisibleMarks(value ?? "").trim();
  if (text === "" || text.length > MAX_URL_LENGTH) return undefined;

  const reference = /^tel:/i.test(text)
    ? normalizeDigits(text).replace(/\s/g, "")
    : text.replace(/^www\./i, "https://$&");
  // Parsing baseUrl is slow, and an invalid one would fail an absolute URL too.
  const url = parseUrl(
    reference,
    ABSOLUTE_URL.test(reference) ? undefined : baseUrl,
  );
  // Credentials can disguise the host: https://trusted.example@other.example
  if (!url || url.username || url.password) return undefined;
  return protocols.includes(url.protocol) && url.href.length <= MAX_URL_LENGTH
    ? url
    : undefined;
}

export function resolveLinkUrl(
  value: string | undefined,
  context: UrlContext,
): string | undefined {
  return resolveUrl(value, context, LINK_PROTOCOLS)?.href;
}

export function resolveWebUrl(
  value: string | undefined,
  context: UrlContext,
): URL | undefined {
  return resolveUrl(value, context, WEB_PROTOCOLS);
}

export function resolveImageUrl(
  value: string | undefined,
  context: UrlContext,
): string | undefined {
  const url = resolveWebUrl(value, context);
  // Parsing again drops a port that the upgrade has made the default.
  return (
    url && parseUrl(upgradeToHttps(url.href, context.apiBaseUrl ?? ""))?.href
  );
}
