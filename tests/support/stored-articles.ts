/** Storage records for count fictional articles in one article store. */
export function buildStoredArticles(
  namespace,
  count,
  bodyHtml = "<p>نص مخزّن</p>",
) {
  const entries = Array.from({ length: count }, (_, index) => ({
    value: {
      id: `${namespace}-${index}`,
      title: `خبر مخزّن ${index}`,
      section: "society",
      publishedAt: "2026-12-01T08:00:00.000Z",
      canonicalUrl: `https://mogran.example/${index}`,
      bodyHtml,
    },
    fetchedAt: Date.parse("2026-12-01T09:00:00Z"),
    usedAt: index,
  }));

  return {
    ...Object.fromEntries(
      entries.map((entry) => [`${namespace}/${entry.value.id}`, entry]),
    ),
    [`index/${namespace}`]: entries.map((entry) => [
      entry.value.id,
      {
        byteCount: Buffer.byteLength(JSON.stringify(entry)),
        usedAt: entry.usedAt,
      },
    ]),
  };
}
