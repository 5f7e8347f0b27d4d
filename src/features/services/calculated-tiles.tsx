import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePrayerLocation } from "@/hooks/use-prayer-location";
import { formatHijriDate, formatTimeOfDay } from "@/i18n/format-calendar";
import { formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { getDateFields } from "@/lib/calendar-date";
import { convertGregorianToHijri } from "@/lib/hijri-date";
import {
  calculatePrayerTimes,
  findNextPrayer,
  type NextPrayer,
  PRAYER_NAMES,
  type PrayerLocation,
} from "@/lib/prayer-times";

import { ServiceTile } from "./service-tile";

interface TileProps {
  /** Adds detail, for a hub that has no server tiles. */
  isDetailed: boolean;
}

interface TimetableProps {
  location: PrayerLocation;
  nextPrayer: NextPrayer;
}

function Timetable({ location, nextPrayer }: TimetableProps): ReactElement {
  const times = calculatePrayerTimes(location, nextPrayer.isoDate);
  return (
    <View className="mb-1 rounded-control bg-tint-control p-1.5">
      {PRAYER_NAMES.map((name) => {
        const isNext = name === nextPrayer.name;
        const color = isNext ? "on-primary" : "foreground";
        return (
          <View
            key={name}
            className={`flex-row rounded-thumbnail px-3 py-2.5 ${isNext ? "bg-primary" : "bg-transparent"}`}
          >
            <Text variant="label" color={color} className="flex-1">
              {translate(`services.prayers.names.${name}`)}
            </Text>
            <Text variant="label" color={color} align="end" className="flex-1">
              {formatTimeOfDay(times[name])}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function PrayerTile({ isDetailed }: TileProps): ReactElement {
  const location = usePrayerLocation();
  const nextPrayer = findNextPrayer(location, useCurrentTime());
  const name = translate(`services.prayers.names.${nextPrayer.name}`);

  return (
    <ServiceTile
      routeName="PrayerTimes"
      icon="moon-star"
      accent="blue"
      title={translate("services.prayers.title")}
      summary={`${location.nameAr} · ${name} ${formatTimeOfDay(nextPrayer.time)}`}
    >
      {isDetailed && <Timetable location={location} nextPrayer={nextPrayer} />}
    </ServiceTile>
  );
}

export function DateTile({ isDetailed }: TileProps): ReactElement {
  const now = useCurrentTime();
  const hijriDate = convertGregorianToHijri(getDateFields(now));
  const hijriText = hijriDate && formatHijriDate(hijriDate);

  return (
    <ServiceTile
      routeName="DateConverter"
      icon="calendar-sync"
      accent="violet"
      title={translate("services.dates.title")}
      summary={(!isDetailed && hijriText) || translate("services.hub.dates")}
    >
      {isDetailed && (
        <View className="mb-1 rounded-control bg-tint-control px-4 py-3">
          <Text variant="value" color="on-violet">
            {hijriText}
          </Text>
          <Text color="subtle">{formatInstant(now, "EEEE d MMMM yyyy")}</Text>
        </View>
      )}
    </ServiceTile>
  );
}
