import type { ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Text } from "@/components/ui/text";
import type { ArticleStatus } from "@/hooks/use-article-status";
import { useElapsedTime } from "@/hooks/use-current-time";
import { translate } from "@/i18n/translate";
import { SECTION_ACCENTS } from "@/theme/accents";
import type { ColorToken } from "@/theme/colors";

import { ArticleStatusMark } from "./article-status-mark";

interface ArticleMetadataProps {
  article: ArticleSummary;
  status: ArticleStatus;
  regionName?: string;
  /** One colour for the whole line, for use on an image or a tint. */
  color?: ColorToken;
}

/** The section, relative time and reading status under a headline. */
export function ArticleMetadata({
  article,
  status,
  regionName,
  color,
}: ArticleMetadataProps): ReactElement {
  const elapsedTime = useElapsedTime(article.publishedAt);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <Text variant="caption" color={color ?? "muted"}>
        {article.section && (
          <Text
            variant="captionBold"
            color={color ?? `on-${SECTION_ACCENTS[article.section]}`}
          >
            {translate(`sections.${article.section}`)}
          </Text>
        )}
        {article.section && " · "}
        {regionName ? `${regionName} · ${elapsedTime}` : elapsedTime}
      </Text>
      <ArticleStatusMark status={status} color={color} />
    </View>
  );
}
