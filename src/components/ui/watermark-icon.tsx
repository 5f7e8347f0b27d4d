import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/theme/colors";

import { Icon, type IconName } from "./icon";

interface WatermarkIconProps {
  icon: IconName;
  color: ColorToken;
  size: number;
  /** Its offsets from the edges of the card that clips it. */
  className: string;
}

/** An oversized faint icon behind a card's content. */
export function WatermarkIcon({
  className,
  ...iconProps
}: WatermarkIconProps): ReactElement {
  return (
    <View className={`absolute opacity-[0.08] ${className}`}>
      <Icon {...iconProps} />
    </View>
  );
}
