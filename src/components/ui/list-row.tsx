import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Accent } from "@/theme/accents";

import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps {
  icon: IconName;
  accent: Accent;
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** When set, the row is a switch instead of a disclosure. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function SwitchIndicator({
  isChecked,
}: {
  isChecked: boolean;
}): ReactElement {
  return (
    <View
      className={cx(
        "h-7 w-12 justify-center rounded-full px-1",
        isChecked ? "items-end bg-primary" : "items-start bg-control-border",
      )}
    >
      <View className="h-5 w-5 rounded-full bg-surface" />
    </View>
  );
}

export function ListRow({
  icon,
  accent,
  title,
  subtitle,
  onPress,
  isChecked,
  isDisabled,
}: ListRowProps): ReactElement {
  const isSwitch = isChecked !== undefined;
  return (
    <Touchable
      label={subtitle ? `${title}، ${subtitle}` : title}
      role={isSwitch ? "switch" : "button"}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} accent={accent} />
      <View className="min-h-11 flex-1 justify-center">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isSwitch ? (
        <SwitchIndicator isChecked={isChecked} />
      ) : (
        <Icon icon="chevron-left" color="muted" size={18} />
      )}
    </Touchable>
  );
}
