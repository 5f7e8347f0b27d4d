import { memo, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "./chip";
import { EndFade } from "./end-fade";

interface ChipRowProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  /** While it is stable, a selection renders only the two chips that change. */
  onSelect: (value: Value) => void;
  /** An action after the chips. */
  children?: ReactNode;
}

function OptionChip<Value>({
  value,
  label,
  isSelected,
  onSelect,
}: {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}): ReactElement {
  return (
    <Chip
      label={label}
      isSelected={isSelected}
      onPress={() => onSelect(value)}
    />
  );
}

const MemoizedOptionChip = memo(OptionChip) as typeof OptionChip;

export function ChipRow<Value extends string | undefined>({
  options,
  selectedValue,
  onSelect,
  children,
}: ChipRowProps<Value>): ReactElement {
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 pb-[7px] pe-6 ps-4 pt-[5px]"
      >
        {options.map(({ value, label }) => (
          <MemoizedOptionChip
            key={value ?? ""}
            value={value}
            label={label}
            isSelected={value === selectedValue}
            onSelect={onSelect}
          />
        ))}
        {children}
      </ScrollView>
      <EndFade color="background" />
    </View>
  );
}
