import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { ArticleLink } from "@/components/article/article-link";
import { ArticleMetadata } from "@/components/article/article-metadata";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useArticleStatus } from "@/hooks/use-article-status";
import { useIsArticleSaved } from "@/hooks/use-saved-articles";
import { useWithdrawals } from "@/hooks/use-stored-articles";
import { translate } from "@/i18n/translate";

interface StoredArticleRowProps {
  article: ArticleSummary;
  isFirst: boolean;
  isLast: boolean;
  /** Where most articles have been read, the mark would say nothing. */
  isReadMarkShown: boolean;
  onSetSaved: (articleId: string, shouldSave: boolean) => void;
}

/** One row of a group of headlines, with the bookmark that saves it. */
export const StoredArticleRow = memo(function StoredArticleRow({
  article,
  isFirst,
  isLast,
  isReadMarkShown,
  onSetSaved,
}: StoredArticleRowProps): ReactElement {
  const { id, title } = article;
  const isSaved = useIsArticleSaved(id);
  const isWithdrawn = useWithdrawals().has(id);
  const articleStatus = useArticleStatus(id, false);
  const status = isReadMarkShown ? articleStatus : "unread";

  return (
    <View
      className={cx(
        "mx-4 flex-row items-center bg-surface pe-1",
        isFirst ? "rounded-t-card" : "border-t border-border",
        isLast && "rounded-b-card",
      )}
    >
      <ArticleLink
        article={article}
        status={status}
        className="flex-1 gap-1 py-3 ps-3.5"
      >
        <Text
          variant="rowTitle"
          color={status === "read" ? "muted" : "foreground"}
        >
          {title}
        </Text>
        <ArticleMetadata article={article} status={status} />
        {isWithdrawn && (
          <Text variant="captionBold" color="on-amber">
            {translate("saved.withdrawn")}
          </Text>
        )}
      </ArticleLink>
      <Touchable
        label={translate(isSaved ? "saved.remove" : "saved.save", { title })}
        onPress={() => onSetSaved(id, !isSaved)}
        className="items-center justify-center self-stretch"
      >
        <Icon
          icon={isSaved ? "bookmark-filled" : "bookmark"}
          color={isSaved ? "primary" : "muted"}
        />
      </Touchable>
    </View>
  );
});
