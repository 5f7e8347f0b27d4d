import { type Element, isTag } from "domhandler";

import { EMBED_KINDS, type EmbedBlock, type EmbedKind } from "./blocks";
import { isTrackingPixel, readLazySource } from "./read-attributes";
import { resolveWebUrl, type UrlContext } from "./resolve-url";

const ADVERTISEMENT_HOST =
  /(^|\.)(doubleclick\.net|googlesyndication\.com|googletagmanager\.com|taboola\.com|outbrain\.com|mgid\.com)$/;
const YOUTUBE_HOST = /(^|\.)youtube(-nocookie)?\.com$/;
const VIDEO_HOST =
  /^videos?\.|(^|\.)(youtube(-nocookie)?\.com|youtu\.be|vimeo\.com|dailymotion\.com|tiktok\.com|fb\.watch)$/;
const VIDEO_PATH = /\/(videos?|watch|reel)(\/|$)|\.(mp4|m3u8|webm)$/;
const AUDIO_HOST = /(^|\.)(soundcloud|spotify)\.com$/;
const DOCUMENT_PATH = /\.(pdf|docx?|xlsx?|pptx?)$/i;
/** Where the scripts of social networks and video plugins find their content. */
const SCRIPTED_EMBED_ATTRIBUTES = [
  "data-href",
  "data-instgrm-permalink",
  "data-url",
  "data-video-url",
];

/** Maps the URL of an embedded player to the page that opens in its own app. */
function getPageUrl({ hostname, pathname, searchParams }: URL): string | null {
  if (YOUTUBE_HOST.test(hostname)) {
    const videoId = /^\/(?:embed|v)\/([\w-]+)/.exec(pathname)?.[1];
    if (!videoId || videoId === "videoseries") return null;
    return `https://www.youtube.com/watch?v=${videoId}`;
  }
  if (hostname === "player.vimeo.com" && !searchParams.has("h")) {
    return `https://vimeo.com${pathname.replace("/video", "")}`;
  }
  if (hostname === "www.facebook.com" && pathname.startsWith("/plugins/")) {
    return searchParams.get("href");
  }
  return null;
}

function detectEmbedKind({ hostname, pathname }: URL): EmbedKind {
  if (VIDEO_HOST.test(hostname) || VIDEO_PATH.test(pathname)) return "video";
  if (DOCUMENT_PATH.test(pathname)) return "document";
  return AUDIO_HOST.test(hostname) ? "audio" : "page";
}

export function createEmbed(
  source: string | undefined,
  context: UrlContext,
  kind?: EmbedKind,
): EmbedBlock | undefined {
  const sourceUrl = resolveWebUrl(source, context);
  if (!sourceUrl) return undefined;

  const pageUrl = getPageUrl(sourceUrl);
  const url = (pageUrl && resolveWebUrl(pageUrl, context)) || sourceUrl;
  if (ADVERTISEMENT_HOST.test(url.hostname)) return undefined;
  return { type: "embed", kind: kind ?? detectEmbedKind(url), href: url.href };
}

/** Reads an iframe, embed, object, video or audio element. */
export function readEmbed(
  element: Element,
  context: UrlContext,
): EmbedBlock | undefined {
  if (isTrackingPixel(element)) return undefined;

  const { name, attribs, children } = element;
  const source =
    readLazySource(element) ||
    attribs.src ||
    attribs.data ||
    children
      .filter(isTag)
      .find((child) => child.name === "source" || child.name === "embed")
      ?.attribs.src;
  if (name !== "video" && name !== "audio") return createEmbed(source, context);
  // A player that a script feeds has no usable source, but plays on the website.
  return (
    createEmbed(source, context, name) ??
    createEmbed(context.baseUrl, context, name)
  );
}

/** Reads an element that a script on the website would replace with an embed. */
export function readScriptedEmbed(
  { attribs }: Element,
  context: UrlContext,
): EmbedBlock | undefined {
  const attributeName = SCRIPTED_EMBED_ATTRIBUTES.find((name) => attribs[name]);
  const source = attributeName ? attribs[attributeName] : attribs.cite;
  const embed = source ? createEmbed(source, context) : undefined;
  // A like or share button names the article itself.
  return embed && embed.href !== resolveWebUrl(context.baseUrl, context)?.href
    ? embed
    : undefined;
}

/** Reads an embed in the form that the sanitiser writes. */
export function readSanitizedEmbed(
  { attribs, firstChild }: Element,
  context: UrlContext,
): EmbedBlock | undefined {
  const kind = EMBED_KINDS.find((value) => value === attribs["data-embed"]);
  if (!kind || !firstChild || !isTag(firstChild)) return undefined;
  const url = resolveWebUrl(firstChild.attribs.href, context);
  return url && { type: "embed", kind, href: url.href };
}
