import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  options: {
    value: Value;
    label: string;
    icon?: IconName;
    /** Follows the label in regular weight. */
    count?: number;
    /** Follows the label in a filled circle, unless it is 0. */
    badgeCount?: number;
  }[];
  selectedValue: Value;
  /** As narrow as its labels, for a header. */
  isCompact?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  isCompact = false,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className={cx(
        "flex-row rounded-full bg-surface-muted",
        isCompact && "px-0.5",
      )}
    >
      {options.map(({ value, label, icon, count, badgeCount }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? "on-primary" : "subtle";
        return (
          <Touchable
            key={value}
            label={label}
            aria-valuetext={(count ?? (badgeCount || undefined))?.toString()}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            className={isCompact ? "px-0.5 py-1" : "flex-1 p-1"}
          >
            <View
              className={cx(
                "grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-full py-1.5",
                isCompact ? "px-2" : "px-1",
                isSelected ? "bg-primary" : "bg-surface-muted",
              )}
            >
              {icon && <Icon icon={icon} color={color} size={16} />}
              <Text
                variant={isCompact ? "tabBold" : "chipBold"}
                color={color}
                align="center"
                className="shrink"
              >
                {label}
              </Text>
              {count !== undefined && (
                <Text variant="chip" color={color}>
                  {count}
                </Text>
              )}
              {badgeCount ? (
                <Text
                  variant="captionBold"
                  color={isSelected ? "primary" : "on-primary"}
                  align="center"
                  className={cx(
                    "min-w-5 overflow-hidden rounded-full px-1",
                    isSelected ? "bg-on-primary" : "bg-primary",
                  )}
                >
                  {badgeCount}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
