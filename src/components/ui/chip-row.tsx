import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "./chip";

interface ChipRowProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChipRow<Value extends string | undefined>({
  options,
  selectedValue,
  onSelect,
}: ChipRowProps<Value>): ReactElement {
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        {options.map(({ value, label }) => (
          <Chip
            key={value ?? ""}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
