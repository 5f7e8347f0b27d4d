import { cx } from "class-variance-authority";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useImageSource } from "@/hooks/use-image-source";
import { ACCENT_BACKGROUND_CLASSES, SECTION_ACCENTS } from "@/theme/accents";
import { useThemeColors } from "@/theme/theme-provider";

import { ArticleLink } from "./article-link";
import { ArticleMetadata } from "./article-metadata";

interface FeaturedArticleCardProps {
  article: ArticleSummary;
  isOffline: boolean;
}

const SCRIM_FADE_STYLE = { height: 64 };

export const FeaturedArticleCard = memo(function FeaturedArticleCard({
  article,
  isOffline,
}: FeaturedArticleCardProps): ReactElement {
  const image = useImageSource(article.imageUrl);
  const status = useArticleStatus(article.id, isOffline);
  const { media } = useThemeColors();
  // At 75%, white text stays readable on a white image.
  const scrim = `${media}BF`;
  const accent = article.section ? SECTION_ACCENTS[article.section] : "slate";
  const color = image ? "on-media" : (`on-${accent}` as const);

  return (
    <ArticleLink
      article={article}
      status={status}
      className={cx(
        "justify-end overflow-hidden rounded-card",
        ACCENT_BACKGROUND_CLASSES[accent],
        image && "min-h-[224px]",
      )}
    >
      {image && <RemoteImage source={image} className="absolute inset-0" />}
      {image && (
        <LinearGradient
          colors={[`${media}00`, scrim]}
          style={SCRIM_FADE_STYLE}
        />
      )}
      <View
        className="gap-1 px-4 pb-3"
        style={image ? { backgroundColor: scrim } : { paddingTop: 16 }}
      >
        <Text variant="featuredTitle" color={color}>
          {article.title}
        </Text>
        {!image && article.excerpt ? (
          <Text variant="excerpt" color={color} numberOfLines={3}>
            {article.excerpt}
          </Text>
        ) : null}
        <ArticleMetadata article={article} status={status} color={color} />
      </View>
    </ArticleLink>
  );
});
