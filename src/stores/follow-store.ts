import { z } from "zod/v3";
import type { StoreApi } from "zustand/vanilla";

import { dropInvalidValue } from "@/api/field-schemas";
import type { NewsSource } from "@/api/news-source";
import type { Page, Resource } from "@/api/resource";
import type { ArticleFilter, ArticleSummary } from "@/api/resources/articles";
import { createWriterColumnsResource } from "@/api/writer-columns";
import { isColumnByWriter, isSameWriter } from "@/lib/writer-identity";
import type { RecordStorage } from "@/storage/record-storage";

import { loadPersistedStore } from "./runtime/persisted-store";

export const MAX_FOLLOW_COUNT = 10;

const followSchema = z.union([
  z.object({
    kind: z.enum(["state", "country"]),
    code: z.string(),
    name: z.string(),
  }),
  z.object({
    kind: z.literal("writer"),
    id: z.string().optional(),
    name: z.string(),
    avatarUrl: z.string().optional(),
  }),
]);

const followRecordSchema = z.object({
  /** In the order in which the reader followed them. */
  follows: z
    .array(dropInvalidValue(followSchema))
    .transform((follows) => follows.filter((follow) => follow !== undefined))
    .catch([]),
});

/** A region or a writer that the reader follows. */
export type Follow = z.infer<typeof followSchema>;

export type FollowStore = StoreApi<{ follows: Follow[] }>;

export function loadFollowStore(storage: RecordStorage): Promise<FollowStore> {
  return loadPersistedStore(storage, "follows", followRecordSchema);
}

function isSameFollow(first: Follow, second: Follow): boolean {
  if (first.kind === "writer")
    return second.kind === "writer" && isSameWriter(first, second);
  return first.kind === second.kind && first.code === second.code;
}

export function findFollowIndex(follows: Follow[], follow: Follow): number {
  return follows.findIndex((candidate) => isSameFollow(candidate, follow));
}

/** Inserts follow at index, or last. Returns false at MAX_FOLLOW_COUNT. */
export function addFollow(
  store: FollowStore,
  follow: Follow,
  index = MAX_FOLLOW_COUNT,
): boolean {
  const { follows } = store.getState();
  if (findFollowIndex(follows, follow) >= 0) return true;
  if (follows.length >= MAX_FOLLOW_COUNT) return false;
  store.setState({
    follows: [...follows.slice(0, index), follow, ...follows.slice(index)],
  });
  return true;
}

/** Returns the index that follow had, with which addFollow restores it. */
export function removeFollow(store: FollowStore, follow: Follow): number {
  const { follows } = store.getState();
  const removedIndex = findFollowIndex(follows, follow);
  store.setState({
    follows: follows.filter((_, index) => index !== removedIndex),
  });
  return removedIndex;
}

export function getFollowFilter(follow: Follow): ArticleFilter {
  if (follow.kind === "writer")
    return { section: "opinion", writerId: follow.id };
  return follow.kind === "state"
    ? { stateCode: follow.code }
    : { countryCode: follow.code };
}

/** The list that the followed feed shows and the download stores. */
export function createFollowResource(
  news: NewsSource,
  follow: Follow,
): Resource<Page<ArticleSummary>> {
  return follow.kind === "writer"
    ? createWriterColumnsResource(news, follow)
    : news.createArticleListResource(getFollowFilter(follow));
}

export function matchesFollow(
  article: ArticleSummary,
  follow: Follow,
): boolean {
  if (follow.kind === "writer")
    return article.section === "opinion" && isColumnByWriter(article, follow);
  const code =
    follow.kind === "state" ? article.stateCode : article.countryCode;
  return code === follow.code;
}
