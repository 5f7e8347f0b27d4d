import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import { translate } from "@/i18n/translate";
import { useIsLargeText } from "@/theme/theme-provider";

import type { DateInput } from "./convert-date-input";
import { MONTH_NAMES } from "./format-calendar-date";

/** In a narrower window, or with large text, the month has a row of its own. */
const MIN_ONE_ROW_WINDOW_WIDTH = 360;

const NUMBER_FIELD_PROPS = {
  inputMode: "numeric",
  isLeftToRight: true,
  selectTextOnFocus: true,
} as const;

interface DateFormProps {
  input: DateInput;
  error?: string;
  onChange: (input: DateInput) => void;
}

export function DateForm({
  input,
  error,
  onChange,
}: DateFormProps): ReactElement {
  const { width } = useWindowDimensions();
  const hasMonthRow = useIsLargeText() || width < MIN_ONE_ROW_WINDOW_WIDTH;
  const monthField = (
    <SelectField
      label={translate("services.dates.month")}
      prompt={translate("services.dates.chooseMonth")}
      options={MONTH_NAMES[input.calendarName].map((label, index) => ({
        value: index + 1,
        label,
        detail: String(index + 1),
      }))}
      selectedValue={input.month}
      onSelect={(month) => onChange({ ...input, month })}
    />
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        <View className="flex-[5]">
          <TextField
            {...NUMBER_FIELD_PROPS}
            label={translate("services.dates.day")}
            value={input.dayText}
            onChangeText={(dayText) => onChange({ ...input, dayText })}
          />
        </View>
        {!hasMonthRow && <View className="flex-[13]">{monthField}</View>}
        <View className="flex-[7]">
          <TextField
            {...NUMBER_FIELD_PROPS}
            label={translate("services.dates.year")}
            value={input.yearText}
            onChangeText={(yearText) => onChange({ ...input, yearText })}
          />
        </View>
      </View>
      {hasMonthRow && monthField}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
