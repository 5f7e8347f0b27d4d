import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";

import { SectionChips } from "@/components/article/section-chips";
import { FormScrollView } from "@/components/layout/form-scroll-view";
import { PagedList } from "@/components/layout/paged-list";
import { usePagedList } from "@/hooks/use-paged-list";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import type { Section } from "@/lib/sections";

import { NoResults } from "./no-results";
import { SearchResultRow } from "./search-result-row";
import { StoredResults } from "./stored-results";

interface SearchResultsProps {
  query: string;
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

  const filterProps = {
    filter,
    onRemoveSection: () => setSection(undefined),
    onSelectWord,
  };

  return (
    <>
      <SectionChips section={section} onSelect={setSection} />
      {results.data === undefined ? (
        <StoredResults {...filterProps} archive={results} />
      ) : (
        <PagedList
          state={results}
          renderCard={(result) => (
            <SearchResultRow
              article={result}
              snippet={result.snippet}
              query={query}
              isOffline={results.failure === "connection"}
            />
          )}
          skeleton={null}
          emptyView={
            <FormScrollView keyboardClearance={0}>
              <NoResults
                {...filterProps}
                title={translate("search.emptyTitle")}
                message={translate("search.emptyMessage")}
              />
            </FormScrollView>
          }
        />
      )}
    </>
  );
}
