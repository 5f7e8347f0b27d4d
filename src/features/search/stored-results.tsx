import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement, useEffect, useMemo, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { CardList } from "@/components/layout/card-list";
import { LoadingView } from "@/components/layout/loading-view";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { QueryState } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { ArchiveFailureNotice } from "./archive-failure-notice";
import { extractSnippet } from "./match-words";
import { NoResults, type SearchFilterProps } from "./no-results";
import {
  findDocuments,
  type SearchDocument,
  type SearchIndex,
  updateSearchIndex,
} from "./search-index";
import { SearchResultRow } from "./search-result-row";

// A response within this time saves reading the stored articles.
const STORED_SEARCH_DELAY_MS = 300;

function useIsDelayOver(delayMs: number): boolean {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return isOver;
}

function ResultsSkeleton(): ReactElement {
  return (
    <LoadingView>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} className="gap-3.5 p-4 pb-10">
          <Skeleton className="h-4 w-5/6 rounded-full" />
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-2/3 rounded-full" />
        </Card>
      ))}
    </LoadingView>
  );
}

/** Extracts the snippet here, so that it is computed only for mounted rows. */
const StoredResultRow = memo(function StoredResultRow({
  document,
  query,
  isOffline,
}: {
  document: SearchDocument;
  query: string;
  isOffline: boolean;
}): ReactElement {
  return (
    <SearchResultRow
      article={document.summary}
      snippet={extractSnippet(document.bodyText, query)}
      query={query}
      isOffline={isOffline}
    />
  );
});

function ResultsHeading({
  status,
  isBusy,
}: {
  status: string;
  isBusy: boolean;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-1">
      <Icon icon="smartphone" size={18} />
      <Text role="heading" variant="label" className="grow">
        {translate("search.storedResults")}
      </Text>
      <Text aria-live="polite" variant="caption" color="muted">
        {status}
      </Text>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
    </View>
  );
}

interface StoredResultsProps extends SearchFilterProps {
  index: SearchIndex;
  /** The archive's request, which is pending or has failed. */
  archive: Pick<QueryState<unknown>, "failure" | "isFetching" | "retry">;
}

/** The matches among the articles and headlines that are on the phone. */
export function StoredResults({
  index,
  archive: { failure, isFetching, retry },
  ...filterProps
}: StoredResultsProps): ReactElement {
  const { filter } = filterProps;
  const isEnabled = useIsDelayOver(STORED_SEARCH_DELAY_MS) || failure !== null;
  const shouldUpdate = useIsFocused() && isEnabled;
  const runtime = useRuntime();
  useEffect(() => {
    if (!shouldUpdate) return;
    const controller = new AbortController();
    void updateSearchIndex(index, runtime, controller.signal);
    return () => controller.abort();
  }, [index, runtime, shouldUpdate]);

  const { documents, isUpdating } = useStore(index);
  const matches = useMemo(
    () => (isEnabled ? findDocuments(documents, filter) : []),
    [documents, filter, isEnabled],
  );
  if (!failure && matches.length === 0) return <ResultsSkeleton />;

  function describeStatus(): string {
    if (!failure) return translate("search.archiveSearching");
    return isUpdating
      ? translate("search.storedSearching")
      : translate("search.resultCount", { count: matches.length });
  }

  return (
    <CardList
      testID="stored-results"
      data={matches}
      keyExtractor={({ summary }) => summary.id}
      renderCard={(document) => (
        <StoredResultRow
          document={document}
          query={filter.query}
          isOffline={failure === "connection"}
        />
      )}
      revision={`${filter.section} ${filter.query}`}
      ListHeaderComponent={
        <View className="gap-2.5 px-4 pb-2.5">
          {failure && (
            <>
              <ArchiveFailureNotice failure={failure} />
              <Button
                variant="tonal"
                icon="rotate-cw"
                label={translate("common.retry")}
                isBusy={isFetching}
                onPress={retry}
              />
            </>
          )}
          {matches.length === 0 && !isUpdating ? (
            <NoResults
              {...filterProps}
              title={translate("search.storedEmptyTitle")}
              message={translate("search.storedEmptyMessage")}
            />
          ) : (
            <ResultsHeading
              status={describeStatus()}
              isBusy={!failure || isUpdating}
            />
          )}
        </View>
      }
    />
  );
}
