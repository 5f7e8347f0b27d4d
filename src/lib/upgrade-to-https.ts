/** Rewrites an http URL to https, unless it is on the origin of a source URL. */
export function upgradeToHttps(
  url: string,
  ...sourceUrls: (string | undefined)[]
): string {
  const isOnSourceOrigin = sourceUrls.some(
    (sourceUrl) =>
      sourceUrl && url.startsWith(`${sourceUrl.split("/", 3).join("/")}/`),
  );
  return isOnSourceOrigin ? url : url.replace(/^http:/i, "https:");
}
