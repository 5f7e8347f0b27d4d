import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { formatTimeOfDay } from "@/i18n/format-calendar";
import { translate } from "@/i18n/translate";
import type { DayTimes, PrayerName } from "@/lib/prayer-times";

const PRAYER_ICONS: Record<PrayerName, IconName> = {
  fajr: "sunrise",
  dhuhr: "sun",
  asr: "sun-medium",
  maghrib: "sunset",
  isha: "moon",
};

interface PrayerRowProps {
  name: PrayerName;
  times: DayTimes;
  isNext: boolean;
}

export function PrayerRow({
  name,
  times,
  isNext,
}: PrayerRowProps): ReactElement {
  const nameLabel = translate(`services.prayers.names.${name}`);
  const timeLabel = formatTimeOfDay(times[name]);
  const color = isNext ? "on-blue" : "foreground";
  const detailColor = isNext ? "on-blue" : "muted";
  const sunrise =
    name === "fajr"
      ? {
          name: translate("services.prayers.names.sunrise"),
          time: formatTimeOfDay(times.sunrise),
        }
      : undefined;
  const timeDetail =
    name === "isha" && times.isha < times.maghrib
      ? translate("services.prayers.afterMidnight")
      : sunrise?.time;

  return (
    <View
      accessible
      aria-label={[
        `${nameLabel} ${timeLabel}`,
        isNext && translate("services.prayers.next"),
        sunrise ? `${sunrise.name} ${sunrise.time}` : timeDetail,
      ]
        .filter(Boolean)
        .join("، ")}
      className={cx(
        "flex-row gap-3 px-4 py-3.5",
        isNext ? "bg-blue-container" : "bg-surface",
      )}
    >
      <Icon icon={PRAYER_ICONS[name]} color={detailColor} size={22} />
      <Text variant="label" color={color} className="grow">
        {nameLabel}
        {sunrise && (
          <Span variant="caption" color={detailColor}>
            {`\n${sunrise.name}`}
          </Span>
        )}
      </Text>
      <Text variant="label" color={color} align="end" className="grow">
        {timeLabel}
        {timeDetail ? (
          <Span variant="caption" color={detailColor}>
            {`\n${timeDetail}`}
          </Span>
        ) : null}
      </Text>
    </View>
  );
}
