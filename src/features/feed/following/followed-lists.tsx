import { type ReactElement, useCallback, useMemo } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { useMergedList } from "@/hooks/use-article-list";
import { usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import {
  type Follow,
  createFollowResource,
  matchesFollow,
} from "@/stores/follow-store";

import type { FollowedList } from "./merge-followed-lists";

function useFollowedList(follow: Follow): FollowedList {
  const { news } = useRuntime();
  const source = usePagedList(createFollowResource(news, follow));
  const matches = useCallback(
    (article: ArticleSummary) => matchesFollow(article, follow),
    [follow],
  );

  return {
    ...useMergedList(source, matches),
    loadedUntil: source.scannedUntil ?? source.data?.at(-1)?.publishedAt ?? "",
    isPagingManual: follow.kind === "writer",
  };
}

export interface LoadedLists {
  lists: FollowedList[];
  /** The articles of lists. The array changes only when one of them does. */
  articles: ArticleSummary[];
}

interface FollowedListsProps {
  /** At least one. */
  follows: Follow[];
  earlier?: LoadedLists;
  children: (loaded: LoadedLists) => ReactElement;
}

/**
 * Loads the list of each follow. Hooks cannot run in a loop, so each level
 * loads one list and nests the rest.
 */
export function FollowedLists({
  follows: [follow, ...laterFollows],
  earlier,
  children,
}: FollowedListsProps): ReactElement {
  const list = useFollowedList(follow!);
  const earlierArticles = earlier?.articles;
  const articles = useMemo(
    () => [...(earlierArticles ?? []), ...(list.data ?? [])],
    [earlierArticles, list.data],
  );
  const loaded = { lists: [...(earlier?.lists ?? []), list], articles };

  if (laterFollows.length === 0) return children(loaded);
  return (
    <FollowedLists follows={laterFollows} earlier={loaded}>
      {children}
    </FollowedLists>
  );
}
