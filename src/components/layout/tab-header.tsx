import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/theme/theme-provider";

import { HeaderActions } from "./header-actions";

export const TabHeader = memo(function TabHeader({
  title,
  subtitle,
}: {
  title: string;
  /** Omitted with large text, where it would wrap beside the actions. */
  subtitle: string;
}): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2.5 pt-1.5">
      <View className="flex-1">
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <HeaderActions />
    </View>
  );
});
