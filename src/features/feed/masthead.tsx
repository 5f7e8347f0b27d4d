import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { HeaderActions } from "@/components/layout/header-actions";
import { AppMark } from "@/components/ui/app-mark";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import { useTextScale } from "@/theme/theme-provider";
import { getTypeStyle, MAX_SYSTEM_FONT_SCALE } from "@/theme/typography";

import { DateWeatherLine } from "./date-weather-line";

const NAME_ROW_HEIGHT = 62;
// The window width, in caption font sizes, that fits both dates and the weather.
const MIN_SINGLE_LINE_WIDTH_EM = 29;

interface MastheadLayout {
  height: number;
  hasTwoDateLines: boolean;
}

/** Calculated instead of measured, so that the list's first layout is final. */
export function useMastheadLayout(): MastheadLayout {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = getTypeStyle("caption", useTextScale());
  const systemScale = Math.min(fontScale, MAX_SYSTEM_FONT_SCALE);
  const hasTwoDateLines =
    width < fontSize * systemScale * MIN_SINGLE_LINE_WIDTH_EM;
  const dateHeight = lineHeight * systemScale * (hasTwoDateLines ? 2 : 1);
  return {
    height: Math.ceil(NAME_ROW_HEIGHT + dateHeight),
    hasTwoDateLines,
  };
}

const NameRow = memo(function NameRow(): ReactElement {
  return (
    <View
      className="flex-row items-center gap-2.5"
      style={{ height: NAME_ROW_HEIGHT }}
    >
      <AppMark size={44} />
      <Text
        role="heading"
        variant="masthead"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        className="flex-1"
      >
        {translate("common.appName")}
      </Text>
      <HeaderActions hasSavedAction />
    </View>
  );
});

export const Masthead = memo(function Masthead({
  height,
  hasTwoDateLines,
  hasDate,
}: MastheadLayout & { hasDate: boolean }): ReactElement {
  return (
    <View className="px-4" style={{ height }}>
      <NameRow />
      {hasDate && <DateWeatherLine hasTwoLines={hasTwoDateLines} />}
    </View>
  );
});
