import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-full bg-surface-muted">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            label={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            className="flex-1 p-1"
          >
            <View
              className={cx(
                "grow justify-center rounded-full px-2 py-1.5",
                isSelected ? "bg-primary" : "bg-surface-muted",
              )}
            >
              <Text
                variant="bodyBold"
                color={isSelected ? "on-primary" : "subtle"}
                align="center"
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
