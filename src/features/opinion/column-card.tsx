import Quote from "lucide-react-native/icons/quote";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import type { Writer } from "@/api/resources/writers";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleStatusMark } from "@/components/article/article-status-mark";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useElapsedTime } from "@/hooks/use-current-time";
import { translate } from "@/i18n/translate";

interface ColumnCardProps {
  column: ArticleSummary;
  /** undefined for a guest, and until the writers have loaded. */
  writer: Writer | undefined;
  isOffline: boolean;
}

export const ColumnCard = memo(function ColumnCard({
  column,
  writer,
  isOffline,
}: ColumnCardProps): ReactElement {
  const status = useArticleStatus(column.id, isOffline);
  const elapsedTime = useElapsedTime(column.publishedAt);
  const name =
    writer?.name ?? column.authorName ?? translate("article.newsroom");

  return (
    <ArticleLink
      article={column}
      status={status}
      className="gap-2 rounded-card bg-surface px-4 py-3.5"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={name} imageUrl={writer?.avatarUrl} />
        <View className="flex-1">
          <Text variant="bodyBold">{name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <Text variant="caption" color="muted" className="shrink">
              {writer?.columnTitle
                ? `${writer.columnTitle} · ${elapsedTime}`
                : elapsedTime}
            </Text>
            <ArticleStatusMark status={status} />
          </View>
        </View>
        <Icon icon={Quote} color="border" size={24} />
      </View>
      <Text
        variant="rowTitle"
        color={status === "unread" ? "foreground" : "muted"}
        numberOfLines={4}
      >
        {column.title}
      </Text>
      {column.excerpt ? (
        <Text
          variant="excerpt"
          color="muted"
          numberOfLines={2}
          className="-mt-1.5"
        >
          {column.excerpt}
        </Text>
      ) : null}
    </ArticleLink>
  );
});
