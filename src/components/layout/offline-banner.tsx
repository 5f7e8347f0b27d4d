import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { QueryState } from "@/hooks/use-resource";
import { formatUpdateTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

/** Renders only when state holds cached content that could not be refreshed. */
export function OfflineBanner({
  state,
}: {
  state: QueryState<unknown>;
}): ReactElement | null {
  const now = useCurrentTime();
  if (!state.failure || state.fetchedAt === undefined) return null;

  const isOffline = state.failure === "connection";
  const time = formatUpdateTime(state.fetchedAt, now);
  return (
    <View className="mx-4 mb-2.5 flex-row items-center gap-2 rounded-control bg-amber-container ps-3">
      <Icon
        icon={isOffline ? "wifi-off" : "cloud-alert"}
        color="on-amber"
        size={16}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color="on-amber"
        className="flex-1 py-1"
      >
        {translate(isOffline ? "status.offlineBanner" : "status.serverBanner", {
          time,
        })}
      </Text>
      <Touchable
        label={translate("common.retry")}
        aria-busy={state.isFetching}
        disabled={state.isFetching}
        onPress={state.retry}
        className="justify-center pe-3 ps-1"
      >
        <Text variant="captionBold" color="on-amber">
          {translate("common.retry")}
        </Text>
      </Touchable>
    </View>
  );
}
