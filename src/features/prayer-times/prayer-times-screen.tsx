import { type ReactElement, useCallback, useState } from "react";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Button } from "@/components/ui/button";
import { Footnote } from "@/components/ui/footnote";
import { RowGroup } from "@/components/ui/row-group";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePrayerLocation } from "@/hooks/use-prayer-location";
import { translate } from "@/i18n/translate";
import {
  calculatePrayerTimes,
  findNextPrayer,
  PRAYER_NAMES,
} from "@/lib/prayer-times";
import { getZonedDateTime } from "@/lib/time-zones";

import { DateStepper } from "./date-stepper";
import { LocationSheet } from "./location-sheet";
import { NextPrayerCard } from "./next-prayer-card";
import { PrayerRow } from "./prayer-row";

export function PrayerTimesScreen(): ReactElement {
  const now = useCurrentTime();
  const location = usePrayerLocation();
  // null selects the location's current date, which changes at midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  const { isoDate: today, timeOfDay } = getZonedDateTime(
    location.timezone,
    now,
  );
  const isoDate = selectedDate ?? today;
  const times = calculatePrayerTimes(location, isoDate);
  const nextPrayer = findNextPrayer(location, now);

  return (
    <Screen>
      <ScreenHeader title={translate("services.prayers.title")} />
      <ScreenScrollView>
        <NextPrayerCard
          location={location}
          currentTime={timeOfDay}
          prayer={nextPrayer}
          isTomorrow={nextPrayer.isoDate > today}
          onPickLocation={() => setIsSheetOpen(true)}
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
              times={times}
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
          {translate(
            location.highLatitudeRule
              ? "services.prayers.highLatitudeFootnote"
              : "services.prayers.footnote",
            { town: location.townAr },
          )}
        </Footnote>
      </ScreenScrollView>
      {isSheetOpen && <LocationSheet onClose={closeSheet} />}
    </Screen>
  );
}
