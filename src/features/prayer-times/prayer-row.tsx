import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMedium from "lucide-react-native/icons/sun-medium";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatTimeOfDay } from "@/i18n/format-calendar";
import { translate } from "@/i18n/translate";
import type { PrayerName } from "@/lib/prayer-times";

const PRAYER_ICONS: Record<PrayerName, LucideIcon> = {
  fajr: Sunrise,
  dhuhr: Sun,
  asr: SunMedium,
  maghrib: Sunset,
  isha: Moon,
};

interface PrayerRowProps {
  name: PrayerName;
  time: string;
  isNext: boolean;
}

export function PrayerRow({
  name,
  time,
  isNext,
}: PrayerRowProps): ReactElement {
  const nameLabel = translate(`services.prayers.names.${name}`);
  const timeLabel = formatTimeOfDay(time);
  const color = isNext ? "on-blue" : "foreground";

  return (
    <View
      accessible
      aria-label={`${nameLabel} ${timeLabel}${isNext ? `، ${translate("services.prayers.next")}` : ""}`}
      className={cx(
        "flex-row items-center gap-3 px-4 py-3.5",
        isNext && "bg-blue-container",
      )}
    >
      <Icon icon={PRAYER_ICONS[name]} color={isNext ? "on-blue" : "muted"} />
      <Text variant="label" color={color} className="flex-1">
        {nameLabel}
      </Text>
      <Text variant="label" color={color} align="end" className="flex-1">
        {timeLabel}
      </Text>
    </View>
  );
}
