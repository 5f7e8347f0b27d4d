import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { NextPageStatus } from "@/hooks/use-next-pages";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

export function PagedListFooter({
  status,
  onRetry,
}: {
  status: NextPageStatus;
  onRetry: () => void;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="min-h-16 items-center justify-center gap-2">
      {status === "loading" && (
        <ActivityIndicator
          aria-label={translate("status.nextPageLoading")}
          color={colors.primary}
        />
      )}
      {status === "failed" && (
        <>
          <Text color="muted" align="center">
            {translate("status.nextPageFailed")}
          </Text>
          <Button
            variant="tonal"
            size="compact"
            label={translate("common.retry")}
            onPress={onRetry}
          />
        </>
      )}
      {status === "ended" && (
        <Text variant="caption" color="muted" align="center">
          {translate("status.listEnded")}
        </Text>
      )}
    </View>
  );
}
