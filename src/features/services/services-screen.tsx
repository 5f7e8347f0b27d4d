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
  const { offers } = useRuntime();
  const { verdictCount, failureCount } = useVerifyAlerts();
  // A small phone shows the last card only after scrolling.
  const isVerifyFirst = verdictCount + failureCount > 0;
  const hasServerTiles =
    offers.rates || offers.weather || offers.matches || offers.bban;

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Services")}
        subtitle={translate("services.hub.subtitle")}
      />
      <ScreenScrollView>
        {isVerifyFirst && <VerifyCard />}
        <View className="flex-row flex-wrap gap-2.5">
          {offers.rates && <CurrencyTile />}
          <PrayerTile isDetailed={!hasServerTiles} />
          {offers.weather && <WeatherTile />}
          {offers.matches && <MatchesTile />}
          <DateTile isDetailed={!hasServerTiles} />
          {offers.bban && <BbanTile />}
        </View>
        {offers.verify && !isVerifyFirst && <VerifyCard />}
      </ScreenScrollView>
    </Screen>
  );
}
