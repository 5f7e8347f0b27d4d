import type { ReactElement } from "react";
import { View } from "react-native";

import type { Article } from "@/api/resources/articles";
import { ArticleRow } from "@/components/article/article-row";
import { Text } from "@/components/ui/text";
import { useResource } from "@/hooks/use-resource";
import { useRuntime } from "@/hooks/use-runtime";
import { useWithdrawals } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";

const RELATED_COUNT = 3;

interface RelatedArticlesProps {
  article: Article;
  isOffline: boolean;
}

/** The publisher's related articles, or else the latest of the same section. */
export function RelatedArticles({
  article,
  isOffline,
}: RelatedArticlesProps): ReactElement | null {
  const { news } = useRuntime();
  const withdrawals = useWithdrawals();
  const publisherRelated = article.related?.length
    ? article.related
    : undefined;
  const sectionPage = useResource(
    news.createArticleListResource({ section: article.section }),
    { isEnabled: !publisherRelated },
  );
  const related = (publisherRelated ?? sectionPage.data?.items ?? [])
    .filter(({ id }) => id !== article.id && !withdrawals.has(id))
    .slice(0, RELATED_COUNT);
  if (related.length === 0) return null;

  return (
    <View className="gap-2.5 px-4 pt-5">
      <Text role="heading" variant="sectionTitle" className="px-1">
        {translate("article.related")}
      </Text>
      {related.map((summary) => (
        <ArticleRow key={summary.id} article={summary} isOffline={isOffline} />
      ))}
    </View>
  );
}
