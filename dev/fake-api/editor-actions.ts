import { HOUR_MS } from "../../src/lib/durations";
import { buildCanonicalUrl, buildImageUrls } from "../fixtures/build-urls";
import { HttpError } from "./http-error";
import type { ServerState, VerifyRequest } from "./server-state";
import type { Article, BreakingItem } from "./wire-types";

const FIRST_PUBLISHED_ID = 2001;
const DEFAULT_BREAKING_LIFETIME_MS = 6 * HOUR_MS;

export type BreakingItemInput = Pick<BreakingItem, "articleId"> &
  Partial<BreakingItem>;

function findArticle(state: ServerState, id: string): Article | undefined {
  return state.content.articles.find((article) => article.id === id);
}

/** Publishes an article, or replaces the one that has `overrides.id`. */
export function publishArticle(
  state: ServerState,
  overrides: Partial<Article> = {},
): Article {
  const serialNumber = FIRST_PUBLISHED_ID + state.publishedArticleCount++;
  const id = overrides.id ?? `a-${serialNumber}`;
  const title = overrides.title ?? `خبر تجريبي رقم ${serialNumber}`;
  const article: Article = {
    id,
    title,
    excerpt: "ملخص خبر نُشر للتجربة.",
    bodyHtml: "<p>هذا نص خبر نُشر للتجربة، ولا يصف واقعة حقيقية.</p>",
    section: "society",
    authorName: "فريق التحرير",
    publishedAt: new Date(state.getCurrentTime()).toISOString(),
    canonicalUrl: buildCanonicalUrl(id, title),
    isBreaking: false,
    tags: [],
    ...("imageUrl" in overrides ? {} : buildImageUrls("press-conference")),
    ...overrides,
  };
  state.withdrawnArticleIds.delete(id);
  state.content.articles = [
    article,
    ...state.content.articles.filter((existing) => existing.id !== id),
  ];
  return article;
}

export function withdrawArticle(state: ServerState, id: string): void {
  if (!findArticle(state, id)) {
    throw new HttpError(404, `no article has id ${id}`);
  }
  withdrawBreakingItem(state, id);
  state.withdrawnArticleIds.add(id);
  state.content.articles = state.content.articles.filter(
    (article) => article.id !== id,
  );
}

export function publishBreakingItem(
  state: ServerState,
  input: BreakingItemInput,
): BreakingItem {
  const { articleId } = input;
  const article = findArticle(state, articleId);
  const title = input.title ?? article?.title;
  if (title === undefined) {
    throw new HttpError(
      404,
      `title is required because no article has id ${articleId}`,
    );
  }
  const createdAt =
    input.createdAt ?? new Date(state.getCurrentTime()).toISOString();
  const expiresAt =
    input.expiresAt ??
    new Date(
      Date.parse(createdAt) + DEFAULT_BREAKING_LIFETIME_MS,
    ).toISOString();
  const item = { articleId, title, createdAt, expiresAt };

  withdrawBreakingItem(state, articleId);
  state.content.breakingItems.unshift(item);
  if (article) {
    article.isBreaking = true;
    article.breakingExpiresAt = expiresAt;
  }
  state.push.pushBreakingItem(item);
  return item;
}

export function withdrawBreakingItem(
  state: ServerState,
  articleId: string,
): void {
  state.content.breakingItems = state.content.breakingItems.filter(
    (item) => item.articleId !== articleId,
  );
  const article = findArticle(state, articleId);
  if (article) {
    article.isBreaking = false;
    delete article.breakingExpiresAt;
  }
}

export function getVerifyRequest(
  state: ServerState,
  serverRef: string,
): VerifyRequest {
  const verifyRequest = state.verifyRequests.find(
    (candidate) => candidate.serverRef === serverRef,
  );
  if (!verifyRequest) {
    throw new HttpError(404, `no verify request has serverRef ${serverRef}`);
  }
  return verifyRequest;
}

export function setVerifyStatus(
  state: ServerState,
  serverRef: string,
  status: string,
  verdictNote?: string,
): void {
  Object.assign(getVerifyRequest(state, serverRef), { status, verdictNote });
}
