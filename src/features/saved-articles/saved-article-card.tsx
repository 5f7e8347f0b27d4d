import BookmarkX from "lucide-react-native/icons/bookmark-x";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleRow } from "@/components/article/article-row";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { useSavedArticleActions } from "@/hooks/use-saved-articles";
import { translate } from "@/i18n/translate";

export const SavedArticleCard = memo(function SavedArticleCard({
  article,
}: {
  article: ArticleSummary;
}): ReactElement {
  const { removeArticle } = useSavedArticleActions();
  return (
    <Card className="flex-row items-center">
      <View className="-me-3 flex-1">
        <ArticleRow article={article} isStatusHidden />
      </View>
      <IconButton
        icon={BookmarkX}
        color="muted"
        label={translate("saved.remove", { title: article.title })}
        onPress={() => void removeArticle(article.id)}
      />
    </Card>
  );
});
