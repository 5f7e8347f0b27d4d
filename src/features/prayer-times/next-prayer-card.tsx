import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DropdownButton } from "@/components/ui/dropdown-button";
import { Text } from "@/components/ui/text";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { formatTimeOfDay } from "@/i18n/format-calendar";
import { formatHoursAndMinutes } from "@/i18n/format-duration";
import { translate } from "@/i18n/translate";
import { DEFAULT_METHOD, type NextPrayer } from "@/lib/prayer-times";
import type { NamedPrayerLocation } from "@/regions/prayer-locations";
import { THEME_COLORS } from "@/theme/colors";

// The card is deep blue in both themes.
const GRADIENT_COLORS = [
  THEME_COLORS.light["map-4"],
  THEME_COLORS.dark["on-primary"],
] as const;

function formatCountdown(minuteCount: number, isTomorrow: boolean): string {
  if (minuteCount === 0) return translate("services.prayers.isDue");
  return translate(
    isTomorrow
      ? "services.prayers.countdownTomorrow"
      : "services.prayers.countdown",
    { duration: formatHoursAndMinutes(minuteCount) },
  );
}

interface NextPrayerCardProps {
  location: NamedPrayerLocation;
  /** HH:mm at the location. */
  currentTime: string;
  prayer: NextPrayer;
  isTomorrow: boolean;
  onPickLocation: () => void;
}

export function NextPrayerCard({
  location,
  currentTime,
  prayer,
  isTomorrow,
  onPickLocation,
}: NextPrayerCardProps): ReactElement {
  const name = translate(`services.prayers.names.${prayer.name}`);

  return (
    <View className="gap-1 overflow-hidden rounded-card px-4 py-3">
      <LinearGradient
        colors={GRADIENT_COLORS}
        style={StyleSheet.absoluteFill}
      />
      <WatermarkIcon
        icon="moon-star"
        color="on-media"
        size={112}
        className="-bottom-5 -end-5"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <DropdownButton
          label={translate("services.prayers.location")}
          value={location.nameAr}
          icon="map-pin"
          onPress={onPickLocation}
        />
        <Text variant="caption" color="on-media">
          {translate("services.prayers.currentTime", {
            time: formatTimeOfDay(currentTime),
            zone:
              location.kind === "city"
                ? location.nameAr
                : translate("services.prayers.sudan"),
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="display" color="on-media">
          {`${name} ${formatTimeOfDay(prayer.time)}`}
        </Text>
        <Text color="on-media">
          {formatCountdown(prayer.remainingMinutes, isTomorrow)}
        </Text>
      </View>
      <Text variant="caption" color="on-media">
        {translate(
          `services.prayers.methods.${location.method ?? DEFAULT_METHOD}`,
        )}
      </Text>
    </View>
  );
}
