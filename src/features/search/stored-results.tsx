import RotateCw from "lucide-react-native/icons/rotate-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import { memo, type ReactElement, useMemo } from "react";
import { ActivityIndicator, View } from "react-native";

import { CardList } from "@/components/layout/card-list";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-device-status";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { ArchiveOfflineNotice } from "./archive-offline-notice";
import { extractSnippet } from "./match-words";
import { NoResults, type SearchFilterProps } from "./no-results";
import { findDocuments, type SearchDocument } from "./search-documents";
import { SearchResultRow } from "./search-result-row";
import { useSearchDocuments } from "./use-search-documents";

/** Extracts the snippet here, so that only mounted rows pay for it. */
const StoredResultRow = memo(function StoredResultRow({
  document,
  query,
}: {
  document: SearchDocument;
  query: string;
}): ReactElement {
  return (
    <SearchResultRow
      article={document.summary}
      snippet={extractSnippet(document.bodyText, query)}
      query={query}
    />
  );
});

function ResultsHeading({
  resultCount,
  isLoading,
}: {
  resultCount: number;
  isLoading: boolean;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon icon={Smartphone} size={18} />
      <Text role="heading" variant="label" className="flex-1">
        {translate("search.storedResults")}
      </Text>
      {isLoading ? (
        <ActivityIndicator
          aria-label={translate("search.storedSearching")}
          color={colors.primary}
        />
      ) : (
        <Text variant="caption" color="muted">
          {translate("search.resultCount", { count: resultCount })}
        </Text>
      )}
    </View>
  );
}

interface StoredResultsProps extends SearchFilterProps {
  /** Requests the archive's results again. */
  onRetry: () => void;
}

/** The matches among the articles that are on the phone. */
export function StoredResults({
  onRetry,
  ...filterProps
}: StoredResultsProps): ReactElement {
  const { query, section } = filterProps.filter;
  const isOnline = useIsOnline();
  const { documents, isLoading } = useSearchDocuments();
  const matches = useMemo(
    () => findDocuments(documents, { query, section }),
    [documents, query, section],
  );
  const hasNoMatches = matches.length === 0 && !isLoading;

  return (
    <CardList
      testID="stored-results"
      data={matches}
      keyExtractor={({ summary }) => summary.id}
      renderCard={(document) => (
        <StoredResultRow document={document} query={query} />
      )}
      revision={`${section} ${query}`}
      ListHeaderComponent={
        <View className="gap-2.5 px-4 pb-2.5">
          <ArchiveOfflineNotice />
          {/* Without a network, reconnecting repeats the request by itself. */}
          {isOnline && (
            <Button
              variant="tonal"
              icon={RotateCw}
              label={translate("common.retry")}
              onPress={onRetry}
            />
          )}
          {hasNoMatches ? (
            <NoResults
              {...filterProps}
              title={translate("search.storedEmptyTitle")}
              message={translate("search.storedEmptyMessage")}
            />
          ) : (
            <ResultsHeading
              resultCount={matches.length}
              isLoading={isLoading}
            />
          )}
        </View>
      }
    />
  );
}
