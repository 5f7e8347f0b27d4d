import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** A screen's root. The app shell has already applied the top safe area. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1 bg-background">{children}</View>;
}
