import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { formatDate, formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

const RULE_CLASSES = "h-px min-w-2 flex-1 bg-control-border opacity-50";

/** «اليوم» or «أمس» with the weekday and date, or the weekday with the full date. */
function describeDay(day: number, today: number): [string, string] {
  const dayCount = differenceInCalendarDays(today, day);
  if (dayCount > 1) return [formatInstant(day, "EEEE"), formatDate(day)];
  return [
    translate(dayCount === 0 ? "time.today" : "time.yesterday"),
    formatInstant(day, "EEEE d MMMM"),
  ];
}

export const DayHeading = memo(function DayHeading({
  day,
  today,
}: {
  day: number;
  today: number;
}): ReactElement {
  const [name, date] = describeDay(day, today);
  return (
    <View className="-mb-1 flex-row items-center gap-2.5 px-0.5">
      <Text role="heading" variant="sectionTitle" className="shrink">
        {`${name}  `}
        <Span variant="caption" color="muted">
          {date}
        </Span>
      </Text>
      <View className="mt-1.5 h-px flex-1 bg-border" />
    </View>
  );
});

export const VisitDivider = memo(function VisitDivider({
  newCount,
}: {
  newCount: number;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1">
      <View className={RULE_CLASSES} />
      <Icon icon="arrow-up" color="subtle" size={15} />
      <Text variant="caption" color="subtle" className="shrink">
        {translate("home.newSinceVisit", { count: newCount })}
      </Text>
      <View className={RULE_CLASSES} />
    </View>
  );
});
