import { Image } from "expo-image";
import type { ReactElement } from "react";

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={require("../../../assets/brand/app-mark.svg")}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
