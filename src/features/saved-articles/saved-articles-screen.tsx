import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ArticleListSkeleton } from "@/components/article/article-list-skeleton";
import { CardList } from "@/components/layout/card-list";
import { LoadingView } from "@/components/layout/loading-view";
import { Message } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { DownloadCard } from "@/components/offline-download/download-card";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";

import { SavedArticleCard } from "./saved-article-card";
import { useSavedSummaries } from "./use-saved-summaries";

export function SavedArticlesScreen(): ReactElement {
  const navigation = useNavigation();
  const { summaries, totalCount, isLoading, loadNextPage } =
    useSavedSummaries();

  return (
    <Screen>
      <ScreenHeader title={translate("saved.title")} />
      <CardList
        testID="saved-list"
        data={summaries}
        keyExtractor={(article) => article.id}
        renderCard={(article) => <SavedArticleCard article={article} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2.5">
            <DownloadCard />
            {totalCount > 0 && (
              <Text
                role="heading"
                variant="bodyBold"
                color="muted"
                className="px-1"
              >
                {translate("saved.count", { count: totalCount })}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingView>
              <ArticleListSkeleton />
            </LoadingView>
          ) : (
            <View className="pt-10">
              <Message
                icon={Bookmark}
                title={translate("saved.emptyTitle")}
                message={translate("saved.emptyMessage")}
                action={{
                  label: translate("saved.browse"),
                  onPress: () => navigation.goBack(),
                }}
              />
            </View>
          )
        }
      />
    </Screen>
  );
}
