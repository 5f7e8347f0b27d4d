import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
// eslint-disable-next-line no-restricted-imports -- This file is the wrapper.
import { Pressable, type PressableProps } from "react-native";

interface TouchableProps extends PressableProps {
  /** The Arabic name that a screen reader announces. */
  label: string;
}

/** Every tappable element: labelled, at least 44 by 44, with press feedback. */
export function Touchable({
  label,
  role = "button",
  className,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      role={role}
      className={cx(
        "min-h-11 min-w-11 active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    />
  );
}
