import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MessageView } from "@/components/layout/message-view";
import { OfflineBanner } from "@/components/layout/offline-banner";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";

import { ArticleReader } from "./article-reader";
import { PendingBody } from "./pending-body";
import { useArticle } from "./use-article";

function WithdrawnArticle(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <MessageView
        icon="file-x"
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
  const { data: article, summary, failure, isWithdrawn } = state;

  if (isWithdrawn && !article) return <WithdrawnArticle />;
  if (!summary) {
    return (
      <Screen>
        <ScreenHeader />
        {state.breakingTitle ? (
          <Text role="heading" variant="featuredTitle" className="px-5">
            {state.breakingTitle}
          </Text>
        ) : null}
        <PendingBody failure={failure} onRetry={state.retry} />
      </Screen>
    );
  }

  return (
    <Screen>
      {isWithdrawn && (
        <View className="px-4 py-2.5">
          <Notice
            icon="file-x"
            accent="amber"
            message={translate("article.withdrawnSavedCopy")}
          />
        </View>
      )}
      {!isWithdrawn && article && failure && (
        <View className="pt-2.5">
          <OfflineBanner state={state} />
        </View>
      )}
      <ArticleReader summary={summary} state={state} />
    </Screen>
  );
}
