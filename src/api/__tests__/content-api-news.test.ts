import { ApiError } from "../api-error";
import { createContentApiNews } from "../content-api/content-api-news";
import { isWithdrawalError } from "../news-source";
import { ratesResource } from "../resources/rates";

const BASE_URL = "https://example.com/api";
const news = createContentApiNews(BASE_URL);

function buildSummary(id, day, fields = {}) {
  return {
    id,
    title: id,
    publishedAt: `2027-01-${day}T00:00:00.000Z`,
    canonicalUrl: "https://example.com/a",
    ...fields,
  };
}

async function listOutdatedIds(
  listedArticles,
  storedArticles,
  nextCursor = "next",
) {
  const changes = await news
    .createChangesResource({ filter: {}, count: 20, storedArticles })
    .load({
      contentApiUrl: BASE_URL,
      fetchJson: async () => ({ items: listedArticles, nextCursor }),
    });
  return changes.outdatedIds;
}

it.each([
  [{ status: 410 }, false, true],
  [{ status: 404 }, true, true],
  [{ status: 404 }, false, false],
  [{ status: 404, isHtmlPage: true }, true, false],
  [{ status: 500 }, true, false],
])(
  "for the response %j and isKnown %s, reports a withdrawal: %s",
  async (details, isKnown, expectedResult) => {
    const error = await news
      .createArticleResource("a")
      .load({
        contentApiUrl: BASE_URL,
        fetchJson: () => Promise.reject(new ApiError("server", "", details)),
      })
      .catch((reason) => reason);

    expect(isWithdrawalError(error, isKnown)).toBe(expectedResult);
  },
);

it("reports a stored article whose title changed", async () => {
  const listed = [buildSummary("a", 20, { title: "تصحيح" })];

  expect(await listOutdatedIds(listed, [buildSummary("a", 20)])).toEqual(["a"]);
});

it("does not report a listed text that is older than the stored one", async () => {
  const listed = [
    buildSummary("a", 20, { updatedAt: "2027-01-21T00:00:00.000Z" }),
  ];
  const stored = [
    buildSummary("a", 20, {
      title: "تصحيح",
      updatedAt: "2027-01-22T00:00:00.000Z",
    }),
  ];

  expect(await listOutdatedIds(listed, stored)).toEqual([]);
});

it("reports an unlisted older article once the list has ended", async () => {
  const listed = [buildSummary("last", 20)];

  expect(
    await listOutdatedIds(listed, [buildSummary("older", 15)], null),
  ).toEqual(["older"]);
});

it("reports an unlisted article only within the list's range, pinned items aside", async () => {
  const listed = [buildSummary("pinned", 10), buildSummary("last", 20)];
  const stored = [buildSummary("skipped", 21), buildSummary("older", 15)];

  expect(await listOutdatedIds(listed, stored)).toEqual(["skipped"]);
});

it("sends no request when no content API is configured", async () => {
  const fetchJson = jest.fn();

  await expect(ratesResource.load({ fetchJson })).rejects.toThrow(
    "contentApiUrl is not set",
  );

  expect(fetchJson).not.toHaveBeenCalled();
});
