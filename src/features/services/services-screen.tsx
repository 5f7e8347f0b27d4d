import Banknote from "lucide-react-native/icons/banknote";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Landmark from "lucide-react-native/icons/landmark";
import MoonStar from "lucide-react-native/icons/moon-star";
import Sun from "lucide-react-native/icons/sun";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { TabHeader } from "@/components/layout/tab-header";
import { translate } from "@/i18n/translate";

import { ServiceTile } from "./service-tile";
import { useServiceSummaries } from "./use-service-summaries";
import { VerifyCard } from "./verify-card";

export function ServicesScreen(): ReactElement {
  const summaries = useServiceSummaries();

  return (
    <Screen>
      <TabHeader
        title={translate("tabs.Services")}
        subtitle={translate("services.hub.subtitle")}
      />
      <ScreenScrollView>
        <View className="flex-row gap-2.5">
          <ServiceTile
            routeName="Currency"
            icon={Banknote}
            accent="green"
            title={translate("services.currency.title")}
            summary={summaries.currency}
          />
          <ServiceTile
            routeName="PrayerTimes"
            icon={MoonStar}
            accent="blue"
            title={translate("services.prayers.title")}
            summary={summaries.prayers}
          />
        </View>
        <View className="flex-row gap-2.5">
          <ServiceTile
            routeName="Weather"
            icon={Sun}
            accent="amber"
            title={translate("services.weather.title")}
            summary={summaries.weather}
          />
          <ServiceTile
            routeName="Matches"
            icon={Trophy}
            accent="orange"
            title={translate("services.matches.title")}
            summary={summaries.matches}
          />
        </View>
        <View className="flex-row gap-2.5">
          <ServiceTile
            routeName="DateConverter"
            icon={CalendarSync}
            accent="violet"
            title={translate("services.dates.title")}
            summary={summaries.dates}
          />
          <ServiceTile
            routeName="Bban"
            icon={Landmark}
            accent="teal"
            title={translate("services.bban.title")}
            summary={translate("services.hub.bban")}
          />
        </View>
        <VerifyCard />
      </ScreenScrollView>
    </Screen>
  );
}
