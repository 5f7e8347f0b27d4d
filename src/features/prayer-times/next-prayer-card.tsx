import { LinearGradient } from "expo-linear-gradient";
import MoonStar from "lucide-react-native/icons/moon-star";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StatePickerButton } from "@/components/preferences/state-picker-button";
import { Text } from "@/components/ui/text";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { formatTimeOfDay } from "@/i18n/format-calendar";
import { translate } from "@/i18n/translate";
import type { NextPrayer } from "@/lib/prayer-times";
import { THEME_COLORS } from "@/theme/colors";

import { formatCountdown } from "./format-countdown";

// The card is deep blue in both themes.
const GRADIENT_COLORS = [
  THEME_COLORS.light["map-4"],
  THEME_COLORS.dark["on-primary"],
] as const;

interface NextPrayerCardProps {
  prayer: NextPrayer;
  isTomorrow: boolean;
}

export function NextPrayerCard({
  prayer,
  isTomorrow,
}: NextPrayerCardProps): ReactElement {
  const name = translate(`services.prayers.names.${prayer.name}`);

  return (
    <View className="gap-3 overflow-hidden rounded-card p-4">
      <LinearGradient
        colors={GRADIENT_COLORS}
        style={StyleSheet.absoluteFill}
      />
      <WatermarkIcon
        icon={MoonStar}
        color="on-media"
        size={156}
        className="-bottom-7 -end-5"
      />
      <StatePickerButton />
      <View accessible>
        <Text color="on-media">
          {translate(
            isTomorrow
              ? "services.prayers.nextTomorrow"
              : "services.prayers.next",
          )}
        </Text>
        <Text variant="display" color="on-media">
          {`${name} ${formatTimeOfDay(prayer.time)}`}
        </Text>
        <Text color="on-media">
          {`${formatCountdown(prayer.remainingMinutes)} · ${translate("services.prayers.sudanTime")}`}
        </Text>
      </View>
    </View>
  );
}
