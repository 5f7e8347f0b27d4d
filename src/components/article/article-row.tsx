import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useImageSource } from "@/hooks/use-image-source";

import { ArticleLink } from "./article-link";
import { ArticleMetadata } from "./article-metadata";

interface ArticleRowProps {
  article: ArticleSummary;
  isOffline?: boolean;
  /** For a list in which every article has been opened and is on the phone. */
  isStatusHidden?: boolean;
}

/** Without a thumbnail, the excerpt takes its space. */
export const ArticleRow = memo(function ArticleRow({
  article,
  isOffline = false,
  isStatusHidden = false,
}: ArticleRowProps): ReactElement {
  const thumbnail = useImageSource(article.thumbnailUrl ?? article.imageUrl);
  const articleStatus = useArticleStatus(article.id, isOffline);
  const status = isStatusHidden ? "unread" : articleStatus;
  const isDimmed = status !== "unread";

  return (
    <ArticleLink
      article={article}
      status={status}
      className="flex-row items-center gap-3 rounded-card bg-surface p-3"
    >
      <View className="flex-1 gap-1 ps-0.5">
        <Text
          variant="rowTitle"
          color={isDimmed ? "muted" : "foreground"}
          numberOfLines={4}
        >
          {article.title}
        </Text>
        {!thumbnail && article.excerpt ? (
          <Text variant="excerpt" color="muted" numberOfLines={2}>
            {article.excerpt}
          </Text>
        ) : null}
        <ArticleMetadata article={article} status={status} />
      </View>
      {thumbnail && (
        <RemoteImage
          source={thumbnail}
          className={cx(
            "h-[84px] w-[84px] rounded-thumbnail",
            isDimmed ? "opacity-60" : "opacity-100",
          )}
        />
      )}
    </ArticleLink>
  );
});
