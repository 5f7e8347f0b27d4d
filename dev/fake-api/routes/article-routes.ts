import type { Express } from "express";
import { z } from "zod/v3";

import { DAY_MS } from "../../../src/lib/durations";
import { HttpError } from "../http-error";
import { getPage, sortNewestFirst } from "../pagination";
import {
  buildSnippet,
  containsAllTerms,
  parseSearchTerms,
} from "../search-articles";
import type { ServerState } from "../server-state";
import type { Article } from "../wire-types";
import { serveJson } from "./serve-json";

const RELATED_ARTICLE_COUNT = 3;
const REGION_COUNT_PERIOD_MS = 7 * DAY_MS;

const listQuerySchema = z.record(z.string());
const searchQuerySchema = z.object({
  q: z.string().min(2).max(200),
  section: z.string().optional(),
  cursor: z.string().optional(),
});

function buildSummary(article: Article): object {
  const { bodyHtml, tags, imageCaption, ...summary } = article;
  return summary;
}

function buildDetail(article: Article, sortedArticles: Article[]): object {
  const related = sortedArticles
    .filter(
      ({ id, section }) => section === article.section && id !== article.id,
    )
    .slice(0, RELATED_ARTICLE_COUNT)
    .map(buildSummary);
  return { ...article, related };
}

function matchesRegion(code?: string, filterCode?: string): boolean {
  const normalizeCode = (text = ""): string =>
    text.toUpperCase().replace(/^SD-/, "");
  return !filterCode || normalizeCode(code) === normalizeCode(filterCode);
}

function listArticles(state: ServerState, query: unknown): object {
  const { section, stateCode, countryCode, cursor, ...optionalQuery } =
    listQuerySchema.parse(query);
  const { writerId, include } = state.isSpecOnly ? {} : optionalQuery;
  const sortedArticles = sortNewestFirst(state.content.articles);
  const matchingArticles = sortedArticles.filter(
    (article) =>
      (section ? article.section === section : article.section !== "opinion") &&
      matchesRegion(article.stateCode, stateCode) &&
      matchesRegion(article.countryCode, countryCode) &&
      (!writerId || article.writerId === writerId),
  );
  const { items, nextCursor } = getPage(matchingArticles, cursor);
  return {
    items: items.map((article) =>
      include === "body"
        ? buildDetail(article, sortedArticles)
        : buildSummary(article),
    ),
    nextCursor,
  };
}

function getArticle(state: ServerState, id: string): object {
  const { articles } = state.content;
  const article = articles.find((candidate) => String(candidate.id) === id);
  if (article) return buildDetail(article, sortNewestFirst(articles));

  throw state.withdrawnArticleIds.has(id)
    ? new HttpError(410, `article ${id} was withdrawn`)
    : new HttpError(404, `no article has id ${id}`);
}

function searchArticles(state: ServerState, query: unknown): object {
  const { q, section, cursor } = searchQuerySchema.parse(query);
  const terms = parseSearchTerms(q);
  const matchingArticles = state.content.articles.filter(
    (article) =>
      (!section || article.section === section) &&
      containsAllTerms(article, terms),
  );
  const page = getPage(sortNewestFirst(matchingArticles), cursor);
  return {
    ...page,
    items: page.items.map((article) => ({
      ...buildSummary(article),
      snippet: buildSnippet(article, terms),
    })),
  };
}

function countByCode(kind: string, codes: (string | undefined)[]): object[] {
  const counts = new Map<string, number>();
  for (const code of codes) {
    if (code) counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return [...counts].map(([code, articleCount]) => ({
    kind,
    code,
    articleCount,
  }));
}

function listRegionCounts(state: ServerState): object {
  if (state.isSpecOnly) {
    throw new HttpError(404, "a spec-only server has no /region-counts");
  }
  const startTime = state.getCurrentTime() - REGION_COUNT_PERIOD_MS;
  const recentArticles = state.content.articles.filter(
    ({ section, publishedAt }) =>
      section !== "opinion" && Date.parse(publishedAt) >= startTime,
  );
  const stateCodes = recentArticles.map(({ stateCode }) => stateCode);
  const countryCodes = recentArticles.map(({ countryCode }) => countryCode);
  return {
    items: [
      ...countByCode("state", stateCodes),
      ...countByCode("country", countryCodes),
    ],
  };
}

export function addArticleRoutes(app: Express, state: ServerState): void {
  app.get(
    "/articles",
    serveJson(state, "articles", ({ query }) => listArticles(state, query)),
  );
  app.get(
    "/articles/:id",
    serveJson(state, "article", ({ params }) =>
      getArticle(state, String(params.id)),
    ),
  );
  app.get(
    "/search",
    serveJson(state, "search", ({ query }) => searchArticles(state, query)),
  );
  app.get(
    "/region-counts",
    serveJson(state, "region-counts", () => listRegionCounts(state)),
  );
}
