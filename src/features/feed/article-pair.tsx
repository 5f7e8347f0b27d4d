import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleMetadata } from "@/components/article/article-metadata";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useImageSource } from "@/hooks/use-image-source";

const PairedCard = memo(function PairedCard({
  article,
  isOffline,
}: {
  article: ArticleSummary;
  isOffline: boolean;
}): ReactElement {
  const image = useImageSource(article.thumbnailUrl ?? article.imageUrl);
  const status = useArticleStatus(article.id, isOffline);
  const isDimmed = status !== "unread";

  return (
    <ArticleLink
      article={article}
      status={status}
      className="flex-1 gap-1 overflow-hidden rounded-card bg-surface p-3"
    >
      {image && (
        <RemoteImage
          source={image}
          className={cx(
            "-mx-3 -mt-3 mb-1 h-[104px]",
            isDimmed ? "opacity-60" : "opacity-100",
          )}
        />
      )}
      <Text
        variant="cardTitle"
        color={isDimmed ? "muted" : "foreground"}
        className="grow"
      >
        {article.title}
      </Text>
      <ArticleMetadata
        article={article}
        status={status}
        timePosition="hidden"
      />
    </ArticleLink>
  );
});

/** The two cards that open a past day, side by side. */
export function ArticlePair({
  articles,
  isOffline,
}: {
  articles: ArticleSummary[];
  isOffline: boolean;
}): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {articles.map((article, index) => (
        <PairedCard key={index} article={article} isOffline={isOffline} />
      ))}
    </View>
  );
}
