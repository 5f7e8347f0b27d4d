import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { HeaderActions } from "@/components/layout/header-actions";
import { AppMark } from "@/components/ui/app-mark";
import { Text } from "@/components/ui/text";
import { useHasShownHeadlines } from "@/hooks/use-has-shown-headlines";
import { translate } from "@/i18n/translate";

import { DateWeatherLine } from "./date-weather-line";

export const HomeHeader = memo(function HomeHeader(): ReactElement {
  const hasShownHeadlines = useHasShownHeadlines();

  return (
    <View className="flex-row items-center gap-2.5 px-4 py-1.5">
      <AppMark size={42} />
      <View className="flex-1">
        <Text role="heading" variant="sectionTitle" color="primary">
          {translate("common.appName")}
        </Text>
        <View className="min-h-5">
          {hasShownHeadlines && <DateWeatherLine />}
        </View>
      </View>
      <HeaderActions hasSavedAction />
    </View>
  );
});
