import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatHijriDate } from "@/i18n/format-calendar";
import { formatInstant } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { addDays, createLocalNoon, getDateFields } from "@/lib/calendar-date";
import { convertGregorianToHijri } from "@/lib/hijri-date";

interface DateStepperProps {
  isoDate: string;
  onChange: (isoDate: string) => void;
}

export function DateStepper({
  isoDate,
  onChange,
}: DateStepperProps): ReactElement {
  const date = createLocalNoon(isoDate);
  const hijriDate = convertGregorianToHijri(getDateFields(date));

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-right"
        variant="surface"
        label={translate("services.prayers.previousDay")}
        onPress={() => onChange(addDays(isoDate, -1))}
      />
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="label" align="center">
          {formatInstant(date, "EEEE d MMMM yyyy")}
        </Text>
        {hijriDate && (
          <Text variant="caption" color="muted" align="center">
            {formatHijriDate(hijriDate)}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-left"
        variant="surface"
        label={translate("services.prayers.nextDay")}
        onPress={() => onChange(addDays(isoDate, 1))}
      />
    </View>
  );
}
