import { useNavigation } from "@react-navigation/native";
import { cx } from "class-variance-authority";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { WatermarkIcon } from "@/components/ui/watermark-icon";
import { type Accent, ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";
import { useIsLargeText } from "@/theme/theme-provider";

interface ServiceTileProps {
  routeName:
    | "Currency"
    | "PrayerTimes"
    | "Weather"
    | "Matches"
    | "DateConverter"
    | "Bban";
  icon: IconName;
  accent: Accent;
  title: string;
  summary: string;
  /** Detail under the summary. A tile that has it takes the whole width. */
  children?: ReactNode;
}

export const ServiceTile = memo(function ServiceTile({
  routeName,
  icon,
  accent,
  title,
  summary,
  children,
}: ServiceTileProps): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsLargeText() || Boolean(children);
  const color = `on-${accent}` as const;
  const glyph = <Icon icon={icon} color={color} size={24} />;
  const texts = (
    <>
      <Text variant="label" color={color} className={isWide ? "" : "mt-2"}>
        {title}
      </Text>
      <Text variant="caption" color={color}>
        {summary}
      </Text>
    </>
  );

  return (
    <Touchable
      label={`${title}، ${summary}`}
      onPress={() => navigation.navigate(routeName)}
      className={cx(
        "overflow-hidden rounded-card px-3.5",
        isWide ? "w-full gap-2 py-2.5" : "grow basis-2/5 pb-4 pt-3.5",
        ACCENT_BACKGROUND_CLASSES[accent],
      )}
    >
      <WatermarkIcon
        icon={icon}
        color={color}
        size={92}
        className="-end-4 -top-4"
      />
      {isWide ? (
        <View className="flex-row items-center gap-3.5">
          {glyph}
          <View className="flex-1">{texts}</View>
        </View>
      ) : (
        <>
          {glyph}
          {texts}
        </>
      )}
      {children}
    </Touchable>
  );
});
