import { cx } from "class-variance-authority";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";
import type { Settings } from "@/stores/settings-store";
import { type ColorScheme, THEME_COLORS } from "@/theme/colors";

type Theme = Settings["theme"];

const THEMES: Theme[] = ["light", "dark", "system"];

/** A page in the colours of colorScheme, whichever theme is active. */
function PageMiniature({
  colorScheme,
}: {
  colorScheme: ColorScheme;
}): ReactElement {
  const {
    background,
    primary,
    "surface-raised": surface,
  } = THEME_COLORS[colorScheme];
  return (
    <View
      className="flex-1 gap-1.5 p-2"
      style={{ backgroundColor: background }}
    >
      <View
        className="h-1.5 w-3/5 rounded-full"
        style={{ backgroundColor: primary }}
      />
      <View className="h-4 rounded" style={{ backgroundColor: surface }} />
      <View className="h-4 rounded" style={{ backgroundColor: surface }} />
    </View>
  );
}

function ThemeOption({ theme }: { theme: Theme }): ReactElement {
  const isSelected = useSetting("theme") === theme;
  const updateSettings = useUpdateSettings();
  const label = translate(`settings.theme.${theme}`);

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => updateSettings({ theme })}
      className="flex-1 gap-1"
    >
      <View
        className={cx(
          "rounded-card border-2 p-0.5",
          isSelected ? "border-primary" : "border-surface",
        )}
      >
        <View className="flex-row overflow-hidden rounded-control border border-border">
          {theme !== "dark" && <PageMiniature colorScheme="light" />}
          {theme !== "light" && <PageMiniature colorScheme="dark" />}
        </View>
      </View>
      <View className="flex-row items-center justify-center gap-1">
        {isSelected && <Icon icon="check" color="primary" size={14} />}
        <Text
          variant={isSelected ? "captionBold" : "caption"}
          color={isSelected ? "primary" : "subtle"}
          align="center"
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ThemeCard(): ReactElement {
  const title = translate("settings.theme.title");
  return (
    <Card className="gap-2 px-2.5 py-3">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} className="flex-row gap-1">
        {THEMES.map((theme) => (
          <ThemeOption key={theme} theme={theme} />
        ))}
      </View>
    </Card>
  );
}
