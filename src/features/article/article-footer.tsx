import type { ReactElement } from "react";
import { View } from "react-native";

import type { Article } from "@/api/resources/articles";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { useShare } from "@/hooks/use-share";
import { formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { getBlocksText } from "@/lib/article-html/write-text";
import { decodeArabicLetters } from "@/lib/decode-arabic-letters";

import { listTags, useOpenTopic } from "./article-topics";
import type { Body } from "./body/read-body";

interface ArticleFooterProps {
  article: Article;
  body: Body;
}

export function ArticleFooter({
  article,
  body,
}: ArticleFooterProps): ReactElement {
  const openTopic = useOpenTopic();
  const share = useShare();

  function shareFullText(): void {
    share(
      article.title,
      // A forwarded text must not pass for today's news.
      `${translate("common.appName")} · ${formatDate(article.publishedAt)}`,
      "",
      getBlocksText(body.blocks),
      "",
      decodeArabicLetters(article.canonicalUrl),
    );
  }

  return (
    <View className="gap-3 px-4 pt-2">
      <View
        aria-label={translate("article.tags")}
        className="flex-row flex-wrap gap-x-2"
      >
        {listTags(article).map((tag) => (
          <Chip
            key={tag.name}
            label={tag.name}
            onPress={() => openTopic(tag)}
          />
        ))}
      </View>
      {body.wordCount > 0 && (
        <Card>
          <ListRow
            icon="file-text"
            accent="blue"
            title={translate("article.shareFullText")}
            subtitle={translate("article.shareFullTextHint")}
            onPress={shareFullText}
          />
        </Card>
      )}
    </View>
  );
}
