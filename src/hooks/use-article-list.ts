import {
  type ArticleFilter,
  type ArticleSummary,
  createArticleListResource,
} from "@/api/resources/articles";

import { type PagedListState, usePagedList } from "./use-paged-list";

export function useArticleList(
  filter: ArticleFilter,
): PagedListState<ArticleSummary> {
  return usePagedList(createArticleListResource(filter));
}
