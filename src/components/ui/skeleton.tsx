import type { ReactElement } from "react";
import { View } from "react-native";

/** A placeholder block. className sets its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-surface-muted ${className}`} />;
}
