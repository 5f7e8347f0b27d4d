import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { SHADES } from "./region-shading";

export function ShadeLegend(): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="img"
      aria-label={translate("map.legendLabel")}
      className="grow"
    >
      <Text variant="captionBold">{translate("map.legendTitle")}</Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" color="muted">
          {translate("map.fewerArticles")}
        </Text>
        <View className="flex-row overflow-hidden rounded-full">
          {SHADES.map((shade) => (
            <View
              key={shade}
              className="h-2 w-3"
              style={{ backgroundColor: colors[shade] }}
            />
          ))}
        </View>
        <Text variant="caption" color="muted">
          {translate("map.moreArticles")}
        </Text>
      </View>
    </View>
  );
}
