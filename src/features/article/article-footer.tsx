import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Article } from "@/api/resources/articles";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";

import { listArticleRegions } from "./list-article-regions";

function listTags(article: Article): string[] {
  if (article.tags?.length) return [...new Set(article.tags)];
  return [
    ...(article.section ? [translate(`sections.${article.section}`)] : []),
    ...listArticleRegions(article).map(({ name }) => name),
  ];
}

export function ArticleFooter({
  article,
  plainText,
}: {
  article: Article;
  plainText: string;
}): ReactElement {
  const navigation = useNavigation();
  const share = useShare();

  return (
    <View className="gap-3 px-4 pt-3">
      <View
        aria-label={translate("article.tags")}
        className="flex-row flex-wrap gap-x-2"
      >
        {listTags(article).map((tag) => (
          <Chip
            key={tag}
            label={tag}
            onPress={() => navigation.navigate("Search", { query: tag })}
          />
        ))}
      </View>
      {plainText !== "" && (
        <Card>
          <ListRow
            icon={FileText}
            accent="blue"
            title={translate("article.shareFullText")}
            subtitle={translate("article.shareFullTextHint")}
            onPress={() =>
              share(article.title, "", plainText, "", article.canonicalUrl)
            }
          />
        </Card>
      )}
    </View>
  );
}
