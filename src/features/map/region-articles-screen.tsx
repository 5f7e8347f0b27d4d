import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { ArticleList } from "@/components/article/article-list";
import { FollowButton } from "@/components/following/follow-button";
import { MessageView } from "@/components/layout/message-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Text } from "@/components/ui/text";
import { useArticleList } from "@/hooks/use-article-list";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";
import { formatStateName, getRegionName } from "@/regions/regions";
import { useIsLargeText } from "@/theme/theme-provider";

import { useCountInvalidation } from "./news/use-article-counts";

type Region = ScreenProps<"RegionArticles">["route"]["params"];

function getNames({ kind, code }: Region): { name: string; fullName: string } {
  const name = getRegionName(kind, code) ?? code;
  return { name, fullName: kind === "state" ? formatStateName(name) : name };
}

const RegionHeader = memo(function RegionHeader(region: Region): ReactElement {
  const { name, fullName } = getNames(region);
  // Beside large text, the button would cut the title off.
  const isLargeText = useIsLargeText();
  const followButton = <FollowButton follow={{ ...region, name }} />;
  return (
    <>
      <ScreenHeader
        title={translate(`map.${region.kind}.articlesTitle`, {
          name: fullName,
        })}
      >
        {!isLargeText && followButton}
      </ScreenHeader>
      {isLargeText && <View className="px-4 pb-2.5">{followButton}</View>}
    </>
  );
});

function EmptyRegionView(region: Region): ReactElement {
  const navigation = useNavigation();
  return (
    <MessageView
      icon="map-pinned"
      title={translate("map.emptyTitle")}
      message={translate(`map.${region.kind}.emptyMessage`, {
        name: getNames(region).fullName,
      })}
      action={{
        label: translate("map.backToMap"),
        onPress: () =>
          navigation.navigate("Tabs", { screen: "Map" }, { pop: true }),
      }}
    />
  );
}

export function RegionArticlesScreen({
  route,
}: ScreenProps<"RegionArticles">): ReactElement {
  const { kind, code } = route.params;
  const articles = useArticleList(
    kind === "state" ? { stateCode: code } : { countryCode: code },
  );
  useCountInvalidation(kind, code, articles);

  return (
    <Screen>
      <RegionHeader kind={kind} code={code} />
      {articles.isRegionSearch && Boolean(articles.data?.length) && (
        <Text variant="caption" color="muted" className="px-5 pb-2.5">
          {translate("map.mentionsOnly", { name: getNames(route.params).name })}
        </Text>
      )}
      <ArticleList
        state={articles}
        emptyView={<EmptyRegionView kind={kind} code={code} />}
      />
    </Screen>
  );
}
