import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Writer } from "@/api/resources/writers";
import { FollowButton } from "@/components/following/follow-button";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";
import { isSameWriter } from "@/lib/writer-identity";

import { ColumnCard } from "./column-card";
import { type ColumnList, useWriterColumns } from "./use-writer-columns";
import { WriterColumnList } from "./writer-column-list";

/** States a count only for a complete list. */
function describeActivity(
  { data = [], nextPageStatus }: ColumnList,
  now: number,
): string | undefined {
  if (!data[0]) return undefined;
  const latestColumnText = translate("opinion.latestColumn", {
    time: formatElapsedTime(data[0].publishedAt, now),
  });
  return nextPageStatus === "ended"
    ? `${translate("opinion.columnCount", { count: data.length })} · ${latestColumnText}`
    : latestColumnText;
}

function WriterProfile({
  writer: { name, avatarUrl, columnTitle },
  columns,
}: {
  writer: Omit<Writer, "id">;
  columns: ColumnList;
}): ReactElement {
  const activity = describeActivity(columns, useCurrentTime());
  return (
    <View className="gap-3 px-4 pb-2">
      <View className="items-center overflow-hidden rounded-card bg-violet-container p-5">
        <WatermarkIcon
          icon="feather"
          color="on-violet"
          size={88}
          className="end-3 top-3"
        />
        <View className="mb-2 rounded-full bg-surface p-1">
          <Avatar name={name} imageUrl={avatarUrl} size="large" />
        </View>
        <Text
          role="heading"
          variant="screenTitle"
          color="on-violet"
          align="center"
          className="self-stretch"
        >
          {name}
        </Text>
        {columnTitle ? (
          <Text
            variant="label"
            color="on-violet"
            align="center"
            className="self-stretch"
          >
            {translate("opinion.columnName", { title: columnTitle })}
          </Text>
        ) : null}
        {activity ? (
          <Text
            variant="caption"
            color="on-violet"
            align="center"
            className="mt-1 self-stretch"
          >
            {activity}
          </Text>
        ) : null}
      </View>
      {activity ? (
        <Text role="heading" variant="sectionTitle" className="px-1">
          {translate("opinion.latestColumns")}
        </Text>
      ) : null}
    </View>
  );
}

export function WriterScreen({ route }: ScreenProps<"Writer">): ReactElement {
  const navigation = useNavigation();
  const writers = useResource(useRuntime().news.writersResource).data?.items;
  const writer: Partial<Writer> & { name: string } =
    writers?.find((listed) => isSameWriter(listed, route.params)) ??
    route.params;
  const { id, name, avatarUrl } = writer;
  // The route's identity does not change when the writers arrive.
  const columns = useWriterColumns(route.params);

  return (
    <Screen>
      <ScreenHeader title={translate("opinion.writerTitle")}>
        <FollowButton follow={{ kind: "writer", id, name, avatarUrl }} />
      </ScreenHeader>
      <WriterColumnList
        columns={columns}
        writerName={name}
        header={<WriterProfile writer={writer} columns={columns} />}
        renderCard={(column) => (
          <ColumnCard
            column={column}
            isOffline={columns.failure === "connection"}
            isBylineHidden
          />
        )}
        emptyAction={{
          label: translate("opinion.showAllWriters"),
          onPress: () =>
            navigation.navigate("Tabs", { screen: "Opinion" }, { pop: true }),
        }}
      />
    </Screen>
  );
}
