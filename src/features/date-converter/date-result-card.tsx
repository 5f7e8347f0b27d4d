import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { useCopyText } from "@/hooks/use-copy-text";
import { translate } from "@/i18n/translate";
import type { CalendarName } from "@/lib/hijri-date";

import type { EquivalentDates } from "./convert-date-input";
import { formatCalendarDate, formatWeekday } from "./format-calendar-date";

interface DateResultCardProps {
  dates: EquivalentDates;
  source: CalendarName;
}

export function DateResultCard({
  dates,
  source,
}: DateResultCardProps): ReactElement {
  const copyText = useCopyText();
  const target = source === "gregorian" ? "hijri" : "gregorian";
  const weekday = formatWeekday(dates.gregorian);
  const result = formatCalendarDate(target, dates[target]);

  return (
    <View className="overflow-hidden rounded-card bg-violet-container px-4 pb-4 pt-3">
      <WatermarkIcon
        icon={target === "hijri" ? "moon-star" : "calendar-days"}
        color="on-violet"
        size={120}
        className="-bottom-7 -end-4"
      />
      <View className="flex-row items-center gap-2">
        <Text variant="label" color="on-violet" className="flex-1">
          {weekday}
        </Text>
        <IconButton
          icon="copy"
          variant="surface"
          color="on-violet"
          label={translate("services.dates.copy")}
          onPress={() => void copyText(`${weekday} ${result}`)}
        />
      </View>
      <Text aria-live="polite" variant="screenTitle" color="on-violet">
        {result}
      </Text>
      <Text color="on-violet">
        {translate("services.dates.equivalent", {
          date: formatCalendarDate(source, dates[source]),
        })}
      </Text>
    </View>
  );
}
