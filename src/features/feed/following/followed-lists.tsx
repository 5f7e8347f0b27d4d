import { type ReactElement, useCallback, useMemo } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { useMergedList } from "@/hooks/use-article-list";
import { usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import {
  type Follow,
  getFollowFilter,
  matchesFollow,
} from "@/stores/follow-store";

import type { FollowedList } from "./merge-followed-lists";

const PAGE_SIZE = 20;

function useFollowedList(follow: Follow): FollowedList {
  const { news } = useRuntime();
  const source = usePagedList(
    news.createArticleListResource(getFollowFilter(follow)),
  );
  const matches = useCallback(
    (article: ArticleSummary) => matchesFollow(article, follow),
    [follow],
  );
  const list = useMergedList(source, matches);

  // A server may ignore the writer filter. A region's list is never filtered
  // again, because a site without region tags answers with a search.
  const isWriter = follow.kind === "writer";
  const data = useMemo(
    () => (isWriter ? list.data?.filter(matches) : list.data),
    [isWriter, list.data, matches],
  );

  return {
    ...list,
    data,
    loadedUntil: source.data?.at(-1)?.publishedAt ?? "",
    isSparse: isWriter && !source.data?.slice(-PAGE_SIZE).some(matches),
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
