import { type ReactElement, useState } from "react";

import {
  FormScreen,
  FormScrollView,
} from "@/components/layout/form-scroll-view";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/footnote";
import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCurrentTime } from "@/hooks/use-current-time";
import { translate } from "@/i18n/translate";
import { getDateFields } from "@/lib/calendar-date";
import type { CalendarName } from "@/lib/hijri-date";

import {
  convertDateInput,
  createDateInput,
  findEquivalentDates,
} from "./convert-date-input";
import { DateForm } from "./date-form";
import { DateResultCard } from "./date-result-card";

const CALENDAR_NAMES: CalendarName[] = ["gregorian", "hijri"];

// The form card's padding and the result card.
const KEYBOARD_CLEARANCE = 180;

export function DateConverterScreen(): ReactElement {
  const today = getDateFields(useCurrentTime());
  const todayDates = findEquivalentDates("gregorian", today);
  const [input, setInput] = useState(createDateInput("gregorian", today));
  const { dates, error } = convertDateInput(input);

  // A valid date carries over as the same day. Anything else stays as typed.
  function changeCalendar(calendarName: CalendarName): void {
    setInput(
      dates
        ? createDateInput(calendarName, dates[calendarName])
        : { ...input, calendarName },
    );
  }

  return (
    <FormScreen>
      <ScreenHeader title={translate("services.dates.title")} />
      <FormScrollView keyboardClearance={KEYBOARD_CLEARANCE}>
        <SegmentedControl
          options={CALENDAR_NAMES.map((name) => ({
            value: name,
            label: translate(`services.dates.direction.${name}`),
          }))}
          selectedValue={input.calendarName}
          onSelect={changeCalendar}
        />
        <Card className="p-3">
          <DateForm input={input} error={error} onChange={setInput} />
        </Card>
        {dates ? (
          <DateResultCard dates={dates} source={input.calendarName} />
        ) : (
          <Notice
            icon="calendar-sync"
            accent="slate"
            message={translate(
              error ? "services.dates.invalid" : "services.dates.incomplete",
            )}
          />
        )}
        {todayDates && (
          <Button
            variant="tonal"
            icon="calendar-check"
            label={translate("services.dates.useToday")}
            onPress={() =>
              setInput(
                createDateInput(
                  input.calendarName,
                  todayDates[input.calendarName],
                ),
              )
            }
          />
        )}
        <Footnote>{translate("services.dates.moonSighting")}</Footnote>
      </FormScrollView>
    </FormScreen>
  );
}
