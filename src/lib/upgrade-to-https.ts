/** Rewrites an http URL to https, unless it is on the origin of apiBaseUrl. */
export function upgradeToHttps(url: string, apiBaseUrl: string): string {
  const apiOrigin = apiBaseUrl.split("/", 3).join("/");
  return url.startsWith(`${apiOrigin}/`)
    ? url
    : url.replace(/^http:/i, "https:");
}
