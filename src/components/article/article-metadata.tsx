import type { ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import type { ArticleStatus } from "@/hooks/use-article-status";
import { useElapsedTime } from "@/hooks/use-current-time";
import { SECTION_ACCENTS } from "@/theme/accents";
import type { ColorToken } from "@/theme/colors";

import { ArticleStatusMark } from "./article-status-mark";
import { getOriginName, getSectionName } from "./describe-article";

const SEPARATOR = " · ";

interface ArticleMetadataProps {
  article: ArticleSummary;
  status: ArticleStatus;
  /** The followed region or writer, which replaces the article's own in bold. */
  followName?: string;
  timePosition?: "inline" | "below" | "hidden";
  /** One colour for the whole line, for use on an image or a tint. */
  color?: ColorToken;
}

/** The section, region, relative time and reading status under a headline. */
export function ArticleMetadata({
  article,
  status,
  followName,
  timePosition = "inline",
  color,
}: ArticleMetadataProps): ReactElement {
  const elapsedTime = useElapsedTime(article.publishedAt);
  const { section } = article;
  const originName = followName ?? getOriginName(article);
  const timeSeparator = timePosition === "below" ? "\n" : SEPARATOR;

  const line = (
    <Text variant="caption" color={color ?? "muted"}>
      {section && (
        <Span
          variant="captionBold"
          color={color ?? `on-${SECTION_ACCENTS[section]}`}
        >
          {getSectionName(article)!}
        </Span>
      )}
      {section && originName && SEPARATOR}
      {followName ? (
        <Span variant="captionBold" color="foreground">
          {followName}
        </Span>
      ) : (
        originName
      )}
      {timePosition !== "hidden" &&
        (section || originName ? timeSeparator + elapsedTime : elapsedTime)}
    </Text>
  );
  if (status === "unread") return line;

  return (
    <View className="flex-row flex-wrap items-end gap-x-2.5">
      {line}
      <ArticleStatusMark status={status} color={color} />
    </View>
  );
}
