import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Avatar } from "@/components/ui/avatar";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useImageSource } from "@/hooks/use-image-source";
import type { Follow } from "@/stores/follow-store";
import { useIsLargeText } from "@/theme/theme-provider";

import { ArticleLink } from "./article-link";
import { ArticleMetadata } from "./article-metadata";

interface ArticleRowProps {
  article: ArticleSummary;
  isOffline?: boolean;
  /** The region or writer for which the followed feed lists article. */
  follow?: Follow;
}

/**
 * Without a picture, the excerpt takes its space. With large text, the picture
 * joins the metadata, so that the headline has the full width.
 */
export const ArticleRow = memo(function ArticleRow({
  article,
  isOffline = false,
  follow,
}: ArticleRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const thumbnail = useImageSource(article.thumbnailUrl ?? article.imageUrl);
  const status = useArticleStatus(article.id, isOffline);
  const isDimmed = status !== "unread";

  const picture =
    follow?.kind === "writer" ? (
      <Avatar
        name={follow.name}
        imageUrl={follow.avatarUrl}
        size={isLargeText ? "regular" : "large"}
      />
    ) : (
      thumbnail && (
        <RemoteImage
          source={thumbnail}
          className={cx(
            "rounded-thumbnail",
            isLargeText ? "h-[50px] w-[76px]" : "h-[84px] w-[84px]",
            isDimmed ? "opacity-60" : "opacity-100",
          )}
        />
      )
    );
  const headline = (
    <Text variant="rowTitle" color={isDimmed ? "muted" : "foreground"}>
      {article.title}
    </Text>
  );
  const metadata = (
    <ArticleMetadata
      article={article}
      status={status}
      followName={follow?.name}
      timePosition={isLargeText && picture ? "below" : "inline"}
    />
  );

  if (picture && !isLargeText) {
    return (
      <ArticleLink
        article={article}
        status={status}
        className="flex-row items-center gap-3 rounded-card bg-surface p-3 ps-3.5"
      >
        <View className="flex-1 gap-1">
          {headline}
          {metadata}
        </View>
        {picture}
      </ArticleLink>
    );
  }

  return (
    <ArticleLink
      article={article}
      status={status}
      className="gap-1 rounded-card bg-surface px-3.5 py-3"
    >
      {headline}
      {!picture && article.excerpt ? (
        <Text variant="excerpt" color="muted" numberOfLines={2}>
          {article.excerpt}
        </Text>
      ) : null}
      {picture ? (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">{metadata}</View>
          {picture}
        </View>
      ) : (
        metadata
      )}
    </ArticleLink>
  );
});
