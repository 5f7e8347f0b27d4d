import { isNotFoundError } from "@/api/api-error";
import {
  createArticleEndpoint,
  createArticleListEndpoint,
  createFullArticleListEndpoint,
  createSearchEndpoint,
} from "@/api/content-api/news-endpoints";
import type { Page } from "@/api/resource";
import type { ArticleFilter, ArticleSummary } from "@/api/resources/articles";
import { normalizeArabic } from "@/lib/normalize-arabic";
import { SECTIONS } from "@/lib/sections";

import { type ApiChecker, createNextPageEndpoint } from "./api-checker";

const UNKNOWN_ID = "0";
const ARTICLE_SAMPLE_SIZE = 5;
const ARABIC_WORDS = /[\u0621-\u063A\u0641-\u064A]{4,}/g;

function findFilterProblems(
  { items }: Page<ArticleSummary>,
  filter: ArticleFilter,
): string[] {
  const problems: string[] = [];
  for (const field of ["section", "stateCode", "countryCode"] as const) {
    const expected = filter[field];
    // A summary may omit its region, so only a different value is a mismatch.
    const article = items.find(
      (item) => expected && item[field] && item[field] !== expected,
    );
    if (article) {
      problems.push(
        `article ${article.id} has ${field} ${article[field]}, expected ${expected}`,
      );
    }
  }
  return problems;
}

function findOrderProblems({ items }: Page<ArticleSummary>): string[] {
  const article = items.find(
    (item, index) =>
      item.publishedAt > (items[index - 1]?.publishedAt ?? item.publishedAt),
  );
  return article
    ? [`article ${article.id} has a later publishedAt than the one before it`]
    : [];
}

async function checkList(
  checker: ApiChecker,
  filter: ArticleFilter,
): Promise<ArticleSummary[]> {
  const page = await checker.checkCall(
    createArticleListEndpoint(filter),
    (value) => [
      ...findFilterProblems(value, filter),
      ...findOrderProblems(value),
    ],
  );
  return page?.items ?? [];
}

async function checkLatest(checker: ApiChecker): Promise<ArticleSummary[]> {
  const resource = createArticleListEndpoint({});
  const page = await checker.checkCall(resource, (value) => [
    ...findOrderProblems(value),
    ...(value.items.length === 0
      ? ["items is empty, so no article or search can be checked"]
      : []),
    ...value.items
      .filter(({ section }) => section === "opinion")
      .map(({ id }) => `article ${id} is opinion, which needs section=opinion`),
  ]);
  if (page?.nextCursor) {
    await checker.checkCall(
      createNextPageEndpoint(resource, page.nextCursor),
      ({ items }) =>
        items[0]?.id === page.items[0]?.id
          ? ["cursor is ignored: the response repeats the first page"]
          : [],
    );
  }
  return page?.items ?? [];
}

async function checkDetails(
  checker: ApiChecker,
  summaries: ArticleSummary[],
): Promise<void> {
  for (const { id } of summaries.slice(0, ARTICLE_SAMPLE_SIZE)) {
    const article = await checker.checkCall(
      createArticleEndpoint(id),
      (value) => (value.id === id ? [] : [`id is ${value.id}, expected ${id}`]),
    );
    checker.recordFields(
      "Article",
      [article],
      ["tags", "related", "imageCaption"],
    );
  }

  await checker.checkCall(
    {
      ...createArticleEndpoint(UNKNOWN_ID),
      isEmptyResult: isNotFoundError,
      decode: (body) => body,
    },
    (body) => (body === null ? [] : ["an unknown id must answer 404 or 410"]),
  );
}

async function checkOptionalParameters(
  checker: ApiChecker,
  summaries: ArticleSummary[],
): Promise<void> {
  const page = await checker.checkCall(createFullArticleListEndpoint({}));
  checker.recordFeature(
    "/articles?include=body",
    page?.items.some((item) => "bodyHtml" in item) ?? false,
  );

  const writerId = summaries.find((item) => item.writerId)?.writerId;
  const columns = writerId
    ? await checkList(checker, { section: "opinion", writerId })
    : [];
  checker.recordFeature(
    "/articles?writerId=",
    columns.length > 0 && columns.every((item) => item.writerId === writerId),
  );
}

/** Searches for a word of a headline, as written and in normalised spelling. */
async function checkSearch(
  checker: ApiChecker,
  summaries: ArticleSummary[],
): Promise<void> {
  const words = summaries.flatMap(
    ({ title }) => title.match(ARABIC_WORDS) ?? [],
  );
  const word =
    words.find((candidate) => normalizeArabic(candidate) !== candidate) ??
    "السودان";
  const resource = createSearchEndpoint({ query: word });
  const page = await checker.checkCall(resource);
  checker.recordFields("SearchResult", page?.items, ["snippet"]);
  if (!page) return;

  const headers = (await checker.fetchRawResponse(resource))?.headers;
  if (headers && !/no-store/i.test(String(headers["cache-control"]))) {
    checker.addProblems(resource.key, [
      "Cache-Control lacks no-store, so the phone keeps what a reader searched for",
    ]);
  }

  if (normalizeArabic(word) === word) return;
  await checker.checkCall(
    createSearchEndpoint({ query: normalizeArabic(word) }),
    ({ items }) =>
      items.length === 0 && page.items.length > 0
        ? [`q is not normalised: no results, though ${word} has some`]
        : [],
  );
}

export async function checkArticles(checker: ApiChecker): Promise<void> {
  const summaries = [...(await checkLatest(checker))];
  for (const section of SECTIONS) {
    summaries.push(...(await checkList(checker, { section })));
  }
  const { stateCode = "KH" } = summaries.find((item) => item.stateCode) ?? {};
  const { countryCode = "EG" } =
    summaries.find((item) => item.countryCode) ?? {};
  await checkList(checker, { stateCode });
  await checkList(checker, { countryCode });
  checker.recordFields("Article", summaries, ["thumbnailUrl", "writerId"]);

  await checkDetails(checker, summaries);
  await checkOptionalParameters(checker, summaries);
  await checkSearch(checker, summaries);
}
