import { type NavigationProp, useNavigation } from "@react-navigation/native";
import Newspaper from "lucide-react-native/icons/newspaper";
import type { ReactElement } from "react";

import { ArticleList } from "@/components/article/article-list";
import { SectionChips } from "@/components/article/section-chips";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { useArticleList } from "@/hooks/use-article-list";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import type { ScreenProps, TabRoutes } from "@/lib/routes";
import type { Section } from "@/lib/sections";

import { DownloadOffer } from "./download-offer";
import { HomeHeader } from "./home-header";

function Feed({ section }: { section: Section | undefined }): ReactElement {
  const { interfaceState } = useRuntime();
  const articles = useArticleList({ section });

  return (
    <ArticleList
      state={articles}
      onFirstPaint={() => interfaceState.setState({ hasShownHeadlines: true })}
      offer={
        section ? undefined : (
          <DownloadOffer isOffline={articles.failure === "connection"} />
        )
      }
      emptyView={
        <MessageView
          icon={Newspaper}
          title={translate("feed.emptyTitle")}
          message={translate("feed.emptyMessage")}
          action={{ label: translate("feed.refresh"), onPress: articles.retry }}
        />
      }
    />
  );
}

export function HomeScreen({ route }: ScreenProps<"Home">): ReactElement {
  const navigation = useNavigation<NavigationProp<TabRoutes, "Home">>();
  const section = route.params?.section;

  return (
    <Screen>
      <HomeHeader />
      <SectionChips
        section={section}
        onSelect={(nextSection) =>
          navigation.setParams({ section: nextSection })
        }
      />
      <Feed section={section} />
    </Screen>
  );
}
