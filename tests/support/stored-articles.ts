/** A fictional article. */
export function buildArticle(id, overrides = {}) {
  return {
    id,
    title: `خبر ${id}`,
    section: "society",
    publishedAt: "2026-12-01T08:00:00.000Z",
    canonicalUrl: `https://mogran.example/${id}`,
    bodyHtml: "<p>نص مخزّن</p>",
    ...overrides,
  };
}

/**
 * Storage records for count fictional articles, named `${group}-0` and up.
 * group is "opened-articles", "downloaded-articles" or "saved-articles". The
 * app builds the indexes on its first launch.
 */
export function buildStoredArticles(group, count, bodyHtml = "<p>نص مخزّن</p>") {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => {
      const id = `${group}-${index}`;
      const value = buildArticle(id, { title: `خبر مخزّن ${index}`, bodyHtml });
      const record = {
        value,
        fetchedAt: Date.parse("2026-12-01T09:00:00Z"),
        byteCount: Buffer.byteLength(JSON.stringify(value)),
        reasons: { [group.replace("-articles", "")]: index },
      };
      return [`articles/${id}`, record];
    }),
  );
}
