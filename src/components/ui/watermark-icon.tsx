import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/theme/colors";

import { Icon } from "./icon";

interface WatermarkIconProps {
  icon: LucideIcon;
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
    <View className={`absolute opacity-10 ${className}`}>
      <Icon {...iconProps} strokeWidth={1.25} />
    </View>
  );
}
