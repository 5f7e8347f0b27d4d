import Feather from "lucide-react-native/icons/feather";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { isColumnByWriter } from "@/api/resources/writers";
import { MessageView } from "@/components/layout/message-view";
import { PagedList } from "@/components/layout/paged-list";
import { Screen } from "@/components/layout/screen";
import { TabHeader } from "@/components/layout/tab-header";
import { Card } from "@/components/ui/card";
import { ChipRow } from "@/components/ui/chip-row";
import { Skeleton } from "@/components/ui/skeleton";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

import { ColumnCard } from "./column-card";
import { useColumns } from "./use-columns";

function ColumnsSkeleton(): ReactElement[] {
  return Array.from({ length: 4 }, (_, index) => (
    <Card key={index} className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-3.5 w-1/3 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="h-3 rounded-full" />
    </Card>
  ));
}

export function OpinionScreen(): ReactElement {
  const writerPage = useResource(useRuntime().news.writersResource);
  const writers = writerPage.data?.items ?? [];
  const [writerId, setWriterId] = useState<string>();
  const selectedWriter = writers.find(({ id }) => id === writerId);
  const columns = useColumns(selectedWriter);

  function retryWriters(): void {
    if (writerPage.failure) writerPage.retry();
  }

  function retry(): void {
    retryWriters();
    columns.retry();
  }

  function refresh(): Promise<void> {
    retryWriters();
    return columns.refresh();
  }

  const emptyMessage = selectedWriter
    ? {
        message: translate("opinion.writerEmptyMessage", {
          name: selectedWriter.name,
        }),
        action: {
          label: translate("opinion.showAllWriters"),
          onPress: () => setWriterId(undefined),
        },
      }
    : {
        message: translate("opinion.emptyMessage"),
        action: { label: translate("feed.refresh"), onPress: retry },
      };

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Opinion")}
        subtitle={translate("opinion.subtitle")}
      />
      <ChipRow
        options={[
          { value: undefined, label: translate("opinion.allWriters") },
          ...writers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={selectedWriter?.id}
        onSelect={setWriterId}
      />
      <PagedList
        state={{ ...columns, retry, refresh }}
        renderCard={(column) => (
          <ColumnCard
            column={column}
            writer={writers.find((writer) => isColumnByWriter(column, writer))}
            isOffline={columns.failure === "connection"}
          />
        )}
        skeleton={<ColumnsSkeleton />}
        emptyView={
          <MessageView
            icon={Feather}
            accent="violet"
            title={translate("opinion.emptyTitle")}
            {...emptyMessage}
          />
        }
      />
    </Screen>
  );
}
