import type { ReactElement } from "react";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface DropdownButtonProps {
  /** What is being chosen. Only a screen reader announces it. */
  label: string;
  value: string;
  icon?: IconName;
  /** "tint" is for a tinted card, and "inset" for a plain one. */
  fill?: "tint" | "inset";
  onPress: () => void;
}

/** A pill that shows the current choice and opens a sheet of options. */
export function DropdownButton({
  label,
  value,
  icon,
  fill = "tint",
  onPress,
}: DropdownButtonProps): ReactElement {
  return (
    <Touchable
      label={`${label}: ${value}`}
      onPress={onPress}
      className={`shrink flex-row items-center gap-1.5 rounded-full px-3.5 ${fill === "tint" ? "bg-tint-control" : "bg-inset"}`}
    >
      {icon && <Icon icon={icon} size={16} />}
      <Text variant="chipBold" className="shrink">
        {value}
      </Text>
      <Icon icon="chevron-down" size={16} />
    </Touchable>
  );
}
