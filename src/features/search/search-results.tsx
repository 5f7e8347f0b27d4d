import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";

import type { SearchResult } from "@/api/resources/search";
import { SECTION_OPTIONS } from "@/components/article/section-options";
import { PagedList } from "@/components/layout/paged-list";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { ChipRow } from "@/components/ui/chip-row";
import { usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import { useWithdrawals } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";
import type { Section } from "@/lib/sections";
import { isStillWithdrawn } from "@/stores/articles/merge-list";

import { NoResults } from "./no-results";
import type { SearchIndex } from "./search-index";
import { SearchResultRow } from "./search-result-row";
import { StoredResults } from "./stored-results";

interface SearchResultsProps {
  query: string;
  searchIndex: SearchIndex;
  /** Each increment requests the results, however fresh they are. */
  submitCount: number;
  onSelectWord: (word: string) => void;
}

/**
 * The archive's results, or the phone's until those arrive. It owns the section
 * filter, so that the filter ends when its chips leave the screen.
 */
export function SearchResults({
  query,
  searchIndex,
  submitCount,
  onSelectWord,
}: SearchResultsProps): ReactElement {
  const [section, setSection] = useState<Section>();
  const filter = useMemo(() => ({ query, section }), [query, section]);
  const results = usePagedList(useRuntime().news.createSearchResource(filter));

  const refreshResults = useEffectEvent(() => void results.refresh());
  useEffect(() => {
    if (submitCount > 0) refreshResults();
  }, [submitCount]);

  const { data, fetchedAt = 0 } = results;
  const withdrawals = useWithdrawals();
  const publishedResults = useMemo(
    () =>
      data?.filter(({ id }) => !isStillWithdrawn(withdrawals, id, fetchedAt)),
    [data, fetchedAt, withdrawals],
  );

  const isOffline = results.failure === "connection";
  const renderCard = useCallback(
    (result: SearchResult) => (
      <SearchResultRow
        article={result}
        snippet={result.snippet}
        query={query}
        isOffline={isOffline}
      />
    ),
    [isOffline, query],
  );

  const filterProps = {
    filter,
    onRemoveSection: () => setSection(undefined),
    onSelectWord,
  };

  return (
    <>
      <ChipRow
        options={SECTION_OPTIONS}
        selectedValue={section}
        onSelect={setSection}
      />
      {data === undefined ? (
        <StoredResults {...filterProps} index={searchIndex} archive={results} />
      ) : (
        <PagedList
          state={{ ...results, data: publishedResults }}
          renderCard={renderCard}
          skeleton={null}
          emptyView={
            <ScreenScrollView>
              <NoResults
                {...filterProps}
                title={translate("search.emptyTitle")}
                message={translate("search.emptyMessage")}
              />
            </ScreenScrollView>
          }
        />
      )}
    </>
  );
}
