import { useNavigation } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { View } from "react-native";

import { MessageView } from "@/components/layout/message-view";
import { OfflineBanner } from "@/components/layout/offline-banner";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useIsArticleSaved } from "@/hooks/use-saved-articles";
import { translate } from "@/i18n/translate";
import { extractPlainText } from "@/lib/extract-plain-text";
import type { ScreenProps } from "@/lib/routes";

import { ArticleActionBar } from "./article-action-bar";
import { ArticleByline } from "./article-byline";
import { ArticleFooter } from "./article-footer";
import { ArticleHeading } from "./article-heading";
import { ArticleImage } from "./article-image";
import { ArticleBody } from "./body/article-body";
import { PendingBody } from "./pending-body";
import { ReadingScrollView } from "./reading-scroll-view";
import { RelatedArticles } from "./related-articles";
import { useArticle } from "./use-article";

function WithdrawnArticle(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <MessageView
        icon={FileX}
        accent="slate"
        title={translate("article.withdrawnTitle")}
        message={translate("article.withdrawnMessage")}
        action={{
          label: translate("article.goHome"),
          onPress: () =>
            navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
        }}
      />
    </Screen>
  );
}

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const { articleId } = route.params;
  const state = useArticle(articleId);
  const isSaved = useIsArticleSaved(articleId);
  const { data: article, fetchedAt, summary, isWithdrawn } = state;
  const bodyHtml = article?.bodyHtml ?? "";
  const plainText = useMemo(() => extractPlainText(bodyHtml), [bodyHtml]);

  // What surrounds the text mounts in a second render, after the text is shown.
  const hasPaintedHeader = useDeferredValue(true, false);
  const hasPaintedBody = useDeferredValue(article !== undefined, false);

  if (isWithdrawn && !(isSaved && article)) return <WithdrawnArticle />;
  if (!summary) {
    return (
      <Screen>
        <ScreenHeader />
        <PendingBody failure={state.failure} onRetry={state.retry} />
      </Screen>
    );
  }

  return (
    <Screen>
      {article && state.failure && (
        <View className="pt-2.5">
          {isWithdrawn ? (
            <View className="px-4 pb-2.5">
              <Notice
                icon={FileX}
                accent="amber"
                message={translate("article.withdrawnSavedCopy")}
              />
            </View>
          ) : (
            <OfflineBanner state={state} />
          )}
        </View>
      )}
      <ReadingScrollView
        title={summary.title}
        continuation={
          hasPaintedBody &&
          article && (
            <RelatedArticles
              article={article}
              isOffline={state.failure === "connection"}
            />
          )
        }
      >
        <ArticleImage
          imageUrl={summary.imageUrl}
          caption={article?.imageCaption}
        />
        <View className="px-5">
          <ArticleHeading summary={summary} />
          <ArticleByline summary={summary} plainText={plainText} />
        </View>
        {article ? (
          <>
            <View className="gap-2 px-5 pt-3">
              {article.imageUrl && article.imageCaption ? (
                <Text variant="caption" color="muted">
                  {translate("article.imageCaption", {
                    caption: article.imageCaption,
                  })}
                </Text>
              ) : null}
              <ArticleBody
                bodyHtml={article.bodyHtml}
                canonicalUrl={article.canonicalUrl}
              />
            </View>
            {hasPaintedBody && (
              <ArticleFooter article={article} plainText={plainText} />
            )}
          </>
        ) : (
          <PendingBody failure={state.failure} onRetry={state.retry} />
        )}
      </ReadingScrollView>
      {hasPaintedHeader && (
        <ArticleActionBar
          summary={summary}
          article={
            article && fetchedAt !== undefined
              ? { value: article, fetchedAt }
              : undefined
          }
        />
      )}
    </Screen>
  );
}
