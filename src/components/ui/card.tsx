import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A rounded surface. The caller sets its padding. */
export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cx("overflow-hidden rounded-card bg-surface", className)}
      {...props}
    />
  );
}
