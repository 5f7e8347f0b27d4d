import CloudSun from "lucide-react-native/icons/cloud-sun";
import type { ReactElement } from "react";
import { View } from "react-native";

import { type WeatherReport, weatherResource } from "@/api/resources/weather";
import { CardList } from "@/components/layout/card-list";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { useResource } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";
import { SUDAN_STATES } from "@/regions/regions";

import { ReaderWeatherCard } from "./reader-weather-card";
import { StateWeatherCard } from "./state-weather-card";

interface WeatherListProps {
  reports: WeatherReport[];
  onRefresh: () => Promise<unknown>;
}

function WeatherList({ reports, onRefresh }: WeatherListProps): ReactElement {
  const readerState = useSelectedSudanState();
  const findReport = (code: string): WeatherReport | undefined =>
    reports.find((report) => report.stateCode === code);
  const otherStates = SUDAN_STATES.flatMap(({ code, nameAr }) => {
    const report = findReport(code);
    return report && code !== readerState.code
      ? [{ stateName: nameAr, report }]
      : [];
  });

  return (
    <CardList
      testID="weather-list"
      data={otherStates}
      keyExtractor={({ report }) => report.stateCode}
      renderCard={(props) => <StateWeatherCard {...props} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-2">
          <ReaderWeatherCard report={findReport(readerState.code)} />
          {otherStates.length > 0 && (
            <Text role="heading" variant="sectionTitle">
              {translate("services.weather.otherStates")}
            </Text>
          )}
        </View>
      }
    />
  );
}

export function WeatherScreen(): ReactElement {
  const state = useResource(weatherResource);

  return (
    <Screen>
      <ScreenHeader title={translate("services.weather.title")} />
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-80 rounded-card" />
            <Skeleton className="my-2 h-5 w-32 rounded-full" />
            <Skeleton className="h-32 rounded-card" />
            <Skeleton className="h-32 rounded-card" />
          </>
        }
      >
        {({ items }) =>
          items.length > 0 ? (
            <WeatherList reports={items} onRefresh={state.refresh} />
          ) : (
            <MessageView
              icon={CloudSun}
              accent="amber"
              title={translate("services.weather.emptyTitle")}
              message={translate("services.weather.emptyMessage")}
              action={{
                label: translate("services.refresh"),
                onPress: state.retry,
              }}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}
