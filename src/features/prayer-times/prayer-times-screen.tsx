import { type ReactElement, useState } from "react";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Button } from "@/components/ui/button";
import { Footnote } from "@/components/ui/footnote";
import { RowGroup } from "@/components/ui/row-group";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { translate } from "@/i18n/translate";
import { getSudanDate } from "@/lib/calendar-date";
import {
  calculatePrayerTimes,
  findNextPrayer,
  PRAYER_NAMES,
} from "@/lib/prayer-times";

import { DateStepper } from "./date-stepper";
import { NextPrayerCard } from "./next-prayer-card";
import { PrayerRow } from "./prayer-row";

export function PrayerTimesScreen(): ReactElement {
  const now = useCurrentTime();
  const state = useSelectedSudanState();
  // null follows Sudan's current date across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const today = getSudanDate(now);
  const isoDate = selectedDate ?? today;
  const times = calculatePrayerTimes(state, isoDate);
  const nextPrayer = findNextPrayer(state, now);

  return (
    <Screen>
      <ScreenHeader title={translate("services.prayers.title")} />
      <ScreenScrollView>
        <NextPrayerCard
          prayer={nextPrayer}
          isTomorrow={nextPrayer.isoDate !== today}
        />
        <DateStepper
          isoDate={isoDate}
          onChange={(date) => setSelectedDate(date === today ? null : date)}
        />
        <RowGroup>
          {PRAYER_NAMES.map((name) => (
            <PrayerRow
              key={name}
              name={name}
              time={times[name]}
              isNext={
                nextPrayer.isoDate === isoDate && nextPrayer.name === name
              }
            />
          ))}
        </RowGroup>
        {isoDate !== today && (
          <Button
            variant="tonal"
            label={translate("services.prayers.returnToToday")}
            onPress={() => setSelectedDate(null)}
          />
        )}
        <Footnote>
          {translate("services.prayers.method", { city: state.capitalAr })}
        </Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
