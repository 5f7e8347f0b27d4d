import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { RiverSymbol } from "../canvas/river-symbol";
import { SHADES } from "./region-shading";

export const ShadeLegend = memo(function ShadeLegend({
  hasRivers,
}: {
  hasRivers: boolean;
}): ReactElement {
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
              style={{ width: 11, height: 8, backgroundColor: colors[shade] }}
            />
          ))}
        </View>
        <Text variant="caption" color="muted">
          {translate("map.moreArticles")}
        </Text>
        {hasRivers && (
          <>
            <RiverSymbol />
            <Text variant="caption" color="muted">
              {translate("map.river")}
            </Text>
          </>
        )}
      </View>
    </View>
  );
});
