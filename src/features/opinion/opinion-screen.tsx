import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { MessageView } from "@/components/layout/message-view";
import { PagedList } from "@/components/layout/paged-list";
import { Screen } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/tab-header";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useArticleList } from "@/hooks/use-article-list";
import { type QueryState, useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { findWriter } from "@/lib/writer-identity";

import { ColumnCard } from "./column-card";
import { ColumnsSkeleton } from "./columns-skeleton";
import { FilteredColumns } from "./filtered-columns";
import { WriterChips } from "./writer-chips";

const SKELETON = <ColumnsSkeleton />;

function WritersFailure({
  state,
}: {
  state: QueryState<unknown>;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      <Text aria-live="polite" color="muted" className="flex-1">
        {translate("opinion.writersFailed")}
      </Text>
      <Button
        variant="tonal"
        size="compact"
        label={translate("common.retry")}
        isBusy={state.isFetching}
        onPress={state.retry}
      />
    </View>
  );
}

export function OpinionScreen(): ReactElement {
  const writerPage = useResource(useRuntime().news.writersResource);
  const columns = useArticleList({ section: "opinion" });
  const [writerId, setWriterId] = useState<string>();
  const writers = writerPage.data?.items;
  const selectedWriter = writers?.find(({ id }) => id === writerId);
  // When the columns failed too, their message and Retry stand for both.
  const isWritersFailureShown =
    !writers && writerPage.failure && !columns.failure;

  const isOffline = columns.failure === "connection";
  const renderCard = useCallback(
    (column: ArticleSummary) => (
      <ColumnCard
        column={column}
        writer={findWriter(column, writers)}
        isOffline={isOffline}
      />
    ),
    [isOffline, writers],
  );

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Opinion")}
        subtitle={translate("opinion.subtitle")}
      />
      {isWritersFailureShown ? (
        <WritersFailure state={writerPage} />
      ) : (
        <WriterChips
          writers={writers}
          selectedWriter={selectedWriter}
          onSelect={setWriterId}
        />
      )}
      {selectedWriter ? (
        <FilteredColumns
          writer={selectedWriter}
          onRemoveFilter={() => setWriterId(undefined)}
        />
      ) : (
        <PagedList
          state={columns}
          renderCard={renderCard}
          skeleton={SKELETON}
          emptyView={
            <MessageView
              icon="feather"
              accent="violet"
              title={translate("opinion.emptyTitle")}
              message={translate("opinion.emptyMessage")}
              action={{
                label: translate("feed.refresh"),
                onPress: columns.retry,
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
