import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from "@/stores/settings-store";

const TEXT_SCALES = [MIN_TEXT_SCALE, 1, 1.15, 1.3, MAX_TEXT_SCALE];

export function TextSizeCard(): ReactElement {
  const textScale = useSetting("textScale");
  const updateSettings = useUpdateSettings();
  const smallerScale = TEXT_SCALES.filter((scale) => scale < textScale).pop();
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {translate("common.textSize")}
        </Text>
        <View className="flex-row items-center rounded-full bg-background">
          <IconButton
            icon="minus"
            label={translate("common.decreaseTextSize")}
            isDisabled={!smallerScale}
            onPress={() => updateSettings({ textScale: smallerScale })}
          />
          <Text
            aria-live="polite"
            variant="bodyBold"
            align="center"
            className="min-w-11"
          >
            {isolateLeftToRight(`${Math.round(textScale * 100)}%`)}
          </Text>
          <IconButton
            icon="plus"
            label={translate("common.increaseTextSize")}
            isDisabled={!largerScale}
            onPress={() => updateSettings({ textScale: largerScale })}
          />
        </View>
      </View>
      <Text variant="articleBody" color="subtle">
        {translate("common.textSizeSample")}
      </Text>
    </Card>
  );
}
