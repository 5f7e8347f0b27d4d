import type { ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { isColumnByWriter } from "@/api/resources/writers";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

const WORDS_PER_MINUTE = 140;

function formatReadingTime(plainText: string): string {
  const wordCount = plainText.split(/\s+/).length;
  const count = Math.ceil(wordCount / WORDS_PER_MINUTE);
  return translate("article.readingTime", {
    duration: translate("time.minutes", { count }),
  });
}

interface ArticleBylineProps {
  summary: ArticleSummary;
  /** Empty until the body has loaded, and for a body without text. */
  plainText: string;
}

export function ArticleByline({
  summary,
  plainText,
}: ArticleBylineProps): ReactElement {
  const { news } = useRuntime();
  const isColumn = summary.section === "opinion";
  const writers = useResource(news.writersResource, { isEnabled: isColumn });
  const writer = isColumn
    ? writers.data?.items.find((candidate) =>
        isColumnByWriter(summary, candidate),
      )
    : undefined;
  const name =
    writer?.name ?? summary.authorName ?? translate("article.newsroom");
  const readingTime = plainText && formatReadingTime(plainText);

  return (
    <View className="flex-row items-center gap-3 border-y border-border py-2.5">
      <Avatar name={name} imageUrl={writer?.avatarUrl} />
      <View className="flex-1">
        <Text variant="bodyBold">{name}</Text>
        <Text variant="caption" color="muted">
          {[writer?.columnTitle, formatDate(summary.publishedAt), readingTime]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
    </View>
  );
}
