import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { isColumnByWriter, writersResource } from "@/api/resources/writers";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useResource } from "@/hooks/use-resource";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { extractPlainText } from "@/lib/extract-plain-text";

const WORDS_PER_MINUTE = 140;

function formatReadingTime(bodyHtml: string): string {
  const wordCount = extractPlainText(bodyHtml).split(/\s+/).length;
  const count = Math.ceil(wordCount / WORDS_PER_MINUTE);
  return translate("article.readingTime", {
    duration: translate("time.minutes", { count }),
  });
}

interface ArticleBylineProps {
  summary: ArticleSummary;
  bodyHtml: string | undefined;
}

export function ArticleByline({
  summary,
  bodyHtml,
}: ArticleBylineProps): ReactElement {
  const isColumn = summary.section === "opinion";
  const writers = useResource(writersResource, { isEnabled: isColumn });
  const writer = isColumn
    ? writers.data?.items.find((candidate) =>
        isColumnByWriter(summary, candidate),
      )
    : undefined;
  const name =
    writer?.name ?? summary.authorName ?? translate("article.newsroom");
  const readingTime = useMemo(
    () => bodyHtml && formatReadingTime(bodyHtml),
    [bodyHtml],
  );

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
