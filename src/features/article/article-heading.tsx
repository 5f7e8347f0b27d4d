import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ArticleSummary } from "@/api/resources/articles";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";
import { SECTION_ACCENTS } from "@/theme/accents";

import { listArticleRegions } from "./list-article-regions";

export function ArticleHeading({
  summary,
}: {
  summary: ArticleSummary;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <View className="pb-2.5 pt-1.5">
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
        {summary.section && (
          <Badge
            label={translate(`sections.${summary.section}`)}
            accent={SECTION_ACCENTS[summary.section]}
          />
        )}
        {listArticleRegions(summary).map(({ kind, code, name }) => (
          <Touchable
            key={kind}
            role="link"
            label={name}
            onPress={() =>
              navigation.navigate("RegionArticles", { kind, code })
            }
            className="flex-row items-center"
          >
            {summary.section && (
              <Badge label={name} accent="slate" icon={MapPin} />
            )}
          </Touchable>
        ))}
      </View>
      <Text role="heading" variant="articleTitle">
        {summary.title}
      </Text>
    </View>
  );
}
