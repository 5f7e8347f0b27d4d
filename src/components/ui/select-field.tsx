import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { Icon } from "./icon";
import { OptionSheet } from "./option-sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SelectFieldProps<Value> {
  label: string;
  /** The sheet's title, and the field's text until an option is selected. */
  prompt: string;
  options: { value: Value; label: string; detail?: string }[];
  selectedValue?: Value;
  searchLabel?: string;
  onSelect: (value: Value) => void;
}

/** A form field that matches TextField and opens a sheet of options. */
export function SelectField<Value extends string | number>({
  label,
  prompt,
  ...sheetProps
}: SelectFieldProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = sheetProps.options.find(
    (option) => option.value === sheetProps.selectedValue,
  )?.label;

  return (
    <View className="gap-1.5">
      <Text variant="bodyBold">{label}</Text>
      <Touchable
        label={`${label}: ${selectedLabel ?? prompt}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        className="flex-row items-center gap-0.5 rounded-control border border-control-border bg-surface py-2.5 pe-1.5 ps-3"
      >
        <Text
          variant="input"
          color={selectedLabel ? "foreground" : "muted"}
          className="flex-1"
        >
          {selectedLabel ?? prompt}
        </Text>
        <Icon icon="chevron-down" color="muted" size={18} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          {...sheetProps}
          title={prompt}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
