import type { ReactElement } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { TabHeader } from "@/components/layout/tab-header";
import { useRuntime } from "@/hooks/use-runtime";
import { useVerifyAlerts } from "@/hooks/use-verify-alerts";
import { translate } from "@/i18n/translate";

import { DateTile, PrayerTile } from "./calculated-tiles";
import {
  BbanTile,
  CurrencyTile,
  MatchesTile,
  WeatherTile,
} from "./server-tiles";
import { VerifyCard } from "./verify-card";

export function ServicesScreen(): ReactElement {
  const { availableFeatures } = useRuntime();
  const { verdictCount, failureCount } = useVerifyAlerts();
  // A small phone shows the last card only after scrolling.
  const isVerifyFirst = verdictCount + failureCount > 0;
  const hasServerTiles =
    availableFeatures.rates ||
    availableFeatures.weather ||
    availableFeatures.matches ||
    availableFeatures.bban;

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Services")}
        subtitle={translate("services.hub.subtitle")}
      />
      <ScreenScrollView>
        {isVerifyFirst && <VerifyCard />}
        <View className="flex-row flex-wrap gap-2.5">
          {availableFeatures.rates && <CurrencyTile />}
          <PrayerTile isDetailed={!hasServerTiles} />
          {availableFeatures.weather && <WeatherTile />}
          {availableFeatures.matches && <MatchesTile />}
          <DateTile isDetailed={!hasServerTiles} />
          {availableFeatures.bban && <BbanTile />}
        </View>
        {availableFeatures.verify && !isVerifyFirst && <VerifyCard />}
      </ScreenScrollView>
    </Screen>
  );
}
