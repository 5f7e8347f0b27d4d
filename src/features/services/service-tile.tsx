import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

interface ServiceTileProps {
  routeName:
    | "Currency"
    | "PrayerTimes"
    | "Weather"
    | "Matches"
    | "DateConverter"
    | "Bban";
  icon: LucideIcon;
  accent: Accent;
  title: string;
  summary: string;
}

export function ServiceTile({
  routeName,
  icon,
  accent,
  title,
  summary,
}: ServiceTileProps): ReactElement {
  const navigation = useNavigation();
  const color = `on-${accent}` as const;

  return (
    <Touchable
      label={`${title}، ${summary}`}
      onPress={() => navigation.navigate(routeName)}
      className={`flex-1 overflow-hidden rounded-card px-3.5 pb-4 pt-3.5 ${ACCENT_BACKGROUND_CLASSES[accent]}`}
    >
      <WatermarkIcon
        icon={icon}
        color={color}
        size={92}
        className="-end-4 -top-4"
      />
      <Icon icon={icon} color={color} size={24} />
      <Text variant="label" color={color} className="mt-2">
        {title}
      </Text>
      <Text variant="caption" color={color}>
        {summary}
      </Text>
    </Touchable>
  );
}
