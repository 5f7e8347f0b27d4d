import type { ReactElement } from "react";

import { FormScrollView } from "@/components/layout/form-scroll-view";
import { PagedList } from "@/components/layout/paged-list";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { useIsOnline } from "@/hooks/use-device-status";
import { usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

import { NoResults, type SearchFilterProps } from "./no-results";
import { SearchResultRow } from "./search-result-row";
import { StoredResults } from "./stored-results";

function ResultsSkeleton(): ReactElement[] {
  return Array.from({ length: 5 }, (_, index) => (
    <Card key={index} className="gap-3.5 p-4">
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="h-3 rounded-full" />
      <Skeleton className="h-3 w-2/3 rounded-full" />
      <Skeleton className="h-3 w-1/4 rounded-full" />
    </Card>
  ));
}

/** The archive's results, or the phone's when the archive cannot be reached. */
export function SearchResults(props: SearchFilterProps): ReactElement {
  const { news } = useRuntime();
  const results = usePagedList(news.createSearchResource(props.filter));
  const isOnline = useIsOnline();
  if (!isOnline || results.failure === "connection")
    return <StoredResults {...props} onRetry={results.retry} />;

  return (
    <PagedList
      state={results}
      renderCard={(result) => (
        <SearchResultRow
          article={result}
          snippet={result.snippet}
          query={props.filter.query}
        />
      )}
      skeleton={<ResultsSkeleton />}
      emptyView={
        <FormScrollView keyboardClearance={0}>
          <NoResults
            {...props}
            title={translate("search.emptyTitle")}
            message={translate("search.emptyMessage")}
          />
        </FormScrollView>
      }
    />
  );
}
