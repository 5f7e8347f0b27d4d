import { useNavigation } from "@react-navigation/native";
import MapPinned from "lucide-react-native/icons/map-pinned";
import type { ReactElement } from "react";

import { ArticleList } from "@/components/article/article-list";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { useArticleList } from "@/hooks/use-article-list";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";
import { getRegionName } from "@/regions/regions";

export function RegionArticlesScreen({
  route,
}: ScreenProps<"RegionArticles">): ReactElement {
  const navigation = useNavigation();
  const { kind, code } = route.params;
  const name = getRegionName(kind, code) ?? code;
  const articles = useArticleList(
    kind === "state" ? { stateCode: code } : { countryCode: code },
  );

  return (
    <Screen>
      <ScreenHeader title={translate(`map.${kind}.articlesTitle`, { name })} />
      <ArticleList
        state={articles}
        emptyView={
          <MessageView
            icon={MapPinned}
            title={translate("map.emptyTitle")}
            message={translate(`map.${kind}.emptyMessage`, { name })}
            action={{
              label: translate("map.backToMap"),
              onPress: () =>
                navigation.navigate("Tabs", { screen: "Map" }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
