import { memo, type ReactElement } from "react";
import { type TextStyle, View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import type { Writer } from "@/api/resources/writers";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleStatusMark } from "@/components/article/article-status-mark";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useElapsedTime } from "@/hooks/use-current-time";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

const QUOTATION_MARK_STYLE: TextStyle = {
  position: "absolute",
  top: 0,
  end: 16,
  fontSize: 56,
  lineHeight: 96,
};

interface ColumnCardProps {
  column: ArticleSummary;
  isOffline: boolean;
  /** undefined for a guest, and until the writers have loaded. */
  writer?: Writer;
  /** For the writer's own page. */
  isBylineHidden?: boolean;
}

export const ColumnCard = memo(function ColumnCard({
  column,
  isOffline,
  writer,
  isBylineHidden = false,
}: ColumnCardProps): ReactElement {
  const status = useArticleStatus(column.id, isOffline);
  const elapsedTime = useElapsedTime(column.publishedAt);
  const separator = useIsLargeText() ? "\n" : " · ";
  const name =
    writer?.name ?? column.authorName ?? translate("article.newsroom");

  const caption = (
    <Text variant="caption" color="muted" className="shrink">
      {writer?.columnTitle
        ? `${writer.columnTitle}${separator}${elapsedTime}`
        : elapsedTime}
    </Text>
  );
  const metadata =
    status === "unread" ? (
      caption
    ) : (
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        {caption}
        <ArticleStatusMark status={status} />
      </View>
    );

  return (
    <ArticleLink
      article={column}
      status={status}
      className="gap-0.5 rounded-card bg-surface px-4 py-3.5"
    >
      {!isBylineHidden && (
        <>
          <Text
            aria-hidden
            variant="articleTitle"
            color="border"
            allowFontScaling={false}
            style={QUOTATION_MARK_STYLE}
          >
            ”
          </Text>
          <View className="flex-row items-center gap-3 pb-1.5 pe-8">
            <Avatar name={name} imageUrl={writer?.avatarUrl} />
            <View className="flex-1">
              <Text variant="bodyBold">{name}</Text>
              {metadata}
            </View>
          </View>
        </>
      )}
      <Text
        variant="rowTitle"
        color={status === "unread" ? "foreground" : "muted"}
      >
        {column.title}
      </Text>
      {column.excerpt ? (
        <Text variant="excerpt" color="muted" numberOfLines={2}>
          {column.excerpt}
        </Text>
      ) : null}
      {isBylineHidden && metadata}
    </ArticleLink>
  );
});
