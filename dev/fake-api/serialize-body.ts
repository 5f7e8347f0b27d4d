/** The fields that the contract marks optional, on any record. */
const OPTIONAL_FIELDS = new Set([
  "thumbnailUrl",
  "writerId",
  "snippet",
  "tags",
  "related",
  "imageCaption",
  "marketLabelAr",
  "sourceAr",
  "isContested",
]);

const MEDIA_URL_FIELDS = new Set([
  "imageUrl",
  "thumbnailUrl",
  "avatarUrl",
  "streamUrl",
]);

/** Serializes `body` with its media URLs resolved against `origin`. */
export function serializeBody(
  body: unknown,
  { origin, isSpecOnly }: { origin: string; isSpecOnly: boolean },
): string {
  return JSON.stringify(body, function (this: object, field, value: unknown) {
    // The spec requires thumbnailUrl on a video.
    const isOptional = OPTIONAL_FIELDS.has(field) && !("streamUrl" in this);
    if (isSpecOnly && isOptional) return undefined;
    if (typeof value !== "string") return value;

    if (field === "bodyHtml") {
      return value.replaceAll('="/media/', `="${origin}/media/`);
    }
    const isMediaPath = MEDIA_URL_FIELDS.has(field) && value.startsWith("/");
    return isMediaPath ? origin + value : value;
  });
}
