import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import type { Writer } from "@/api/resources/writers";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleStatusMark } from "@/components/article/article-status-mark";
import { EmptyCard } from "@/components/layout/card-list";
import { Avatar } from "@/components/ui/avatar";
import { EndFade } from "@/components/ui/end-fade";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useArticleStatus } from "@/hooks/use-article-status";
import { usePreviewResource } from "@/hooks/use-preview-resource";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useSetting } from "@/hooks/use-settings";
import { useWithdrawals } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";
import { findWriter } from "@/lib/writer-identity";
import { isStillWithdrawn } from "@/stores/articles/merge-list";
import { useIsLargeText } from "@/theme/theme-provider";

const COLUMN_COUNT = 4;

interface StripColumnProps {
  column: ArticleSummary;
  writer: Writer | undefined;
  isOffline: boolean;
}

function StripColumn({
  column,
  writer,
  isOffline,
}: StripColumnProps): ReactElement {
  const status = useArticleStatus(column.id, isOffline);
  const isLargeText = useIsLargeText();
  const name =
    writer?.name ?? column.authorName ?? translate("article.newsroom");

  return (
    <ArticleLink
      article={column}
      status={status}
      className="w-[276px] flex-row gap-3 border-e border-border px-4"
    >
      {!isLargeText && (
        <View className="self-start rounded-full bg-surface p-0.5">
          <Avatar name={name} imageUrl={writer?.avatarUrl} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">{column.title}</Text>
        <Text variant="captionBold" color="on-violet">
          {name}
        </Text>
        <ArticleStatusMark status={status} color="on-violet" />
      </View>
    </ArticleLink>
  );
}

/** The latest columns. It mounts, and so requests them, when it nears the screen. */
export const OpinionStrip = memo(function OpinionStrip({
  isOffline,
}: {
  isOffline: boolean;
}): ReactElement {
  const { news } = useRuntime();
  const navigation = useNavigation();
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const {
    data,
    failure,
    fetchedAt = 0,
  } = useResource(news.createArticleListResource({ section: "opinion" }), {
    isEnabled: !isDataSaverEnabled,
  });
  const writers = usePreviewResource(news.writersResource)?.items;
  const withdrawals = useWithdrawals();
  const columns = (data?.items ?? [])
    .filter(({ id }) => !isStillWithdrawn(withdrawals, id, fetchedAt))
    .slice(0, COLUMN_COUNT);
  const isLoading = !data && !failure && !isDataSaverEnabled;

  if (!isLoading && columns.length === 0) return <EmptyCard />;

  return (
    <View className="-mx-4 bg-violet-container pb-3.5">
      <View className="flex-row items-center gap-2 ps-4">
        <Icon icon="feather" color="on-violet" size={18} />
        <Text
          role="heading"
          variant="sectionTitle"
          color="on-violet"
          className="flex-1"
        >
          {translate("sections.opinion")}
        </Text>
        <Touchable
          label={translate("home.allColumns")}
          onPress={() => navigation.navigate("Tabs", { screen: "Opinion" })}
          className="flex-row items-center gap-1 px-4"
        >
          <Text variant="captionBold" color="on-violet">
            {translate("home.allColumns")}
          </Text>
          <Icon icon="chevron-left" color="on-violet" size={14} />
        </Touchable>
      </View>
      {isLoading ? (
        <View className="h-[74px] gap-3 px-4 pt-2">
          <View className="h-4 w-3/4 rounded-full bg-surface opacity-60" />
          <View className="h-4 w-1/2 rounded-full bg-surface opacity-60" />
        </View>
      ) : (
        <View>
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            {columns.map((column) => (
              <StripColumn
                key={column.id}
                column={column}
                writer={findWriter(column, writers)}
                isOffline={isOffline}
              />
            ))}
          </ScrollView>
          <EndFade color="violet-container" />
        </View>
      )}
    </View>
  );
});
