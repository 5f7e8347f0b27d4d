import { useEffect } from "react";
import { useStore } from "zustand";

import {
  type IndexScope,
  isScopeLoaded,
} from "@/stores/articles/article-index";
import type { Withdrawals } from "@/stores/articles/stored-article";

import { useRuntime } from "./use-runtime";

/** Loads the indexes of scope into articles.state. null loads nothing. */
export function useLoadArticleIndexes(scope: IndexScope | null): void {
  const { articles } = useRuntime();
  useEffect(() => {
    if (scope && !isScopeLoaded(articles.state.getState(), scope))
      void articles.loadIndexes(scope);
  }, [articles, scope]);
}

export function useWithdrawals(): Withdrawals {
  return useStore(useRuntime().articles.withdrawals);
}
