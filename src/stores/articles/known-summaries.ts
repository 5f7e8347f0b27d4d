import { ARTICLE_LIST_OPTIONS } from "@/api/resources/articles";

import type { Runtime } from "../runtime/runtime";
import { isStillWithdrawn } from "./merge-list";
import { type KnownSummary, selectNewestSummaries } from "./stored-article";

/** The stored articles and the headlines of the cached lists, none withdrawn. */
export async function listKnownSummaries({
  articles,
  news,
  responses,
}: Runtime): Promise<KnownSummary[]> {
  const keyPrefix = news.createArticleListResource({}).key;
  const listKeys = [...(await responses.loadIndex()).keys()].filter((key) =>
    key.startsWith(keyPrefix),
  );
  const [entries, ...pages] = await Promise.all([
    articles.loadIndex(),
    ...listKeys.map((key) =>
      responses.read(key, ARTICLE_LIST_OPTIONS.storedSchema.parse),
    ),
  ]);
  const headlines = pages.flatMap((page) =>
    page
      ? page.value.items.map((summary) => ({
          summary,
          fetchedAt: page.fetchedAt,
        }))
      : [],
  );

  const withdrawals = articles.withdrawals.getState();
  return selectNewestSummaries([...entries, ...headlines]).filter(
    ({ summary, fetchedAt }) =>
      !isStillWithdrawn(withdrawals, summary.id, fetchedAt),
  );
}
