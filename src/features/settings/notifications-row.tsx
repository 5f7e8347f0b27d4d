import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { DescriptionRow } from "@/components/ui/description-row";
import { ListRow } from "@/components/ui/list-row";
import { usePushActions } from "@/hooks/use-push-actions";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { synchronizePush } from "@/stores/push/push-registration";

/**
 * "blocked": the system denies permission.
 * "pending": enabled, but the server has not confirmed the token.
 */
type PushStatus = "unavailable" | "blocked" | "off" | "pending" | "on";

function usePushStatus(): PushStatus {
  const { dependencies, push } = useRuntime();
  const { breakingPush, registeredToken } = useStore(push.record);
  const { permission, isTransportMissing } = useStore(push.session);

  if (!dependencies.pushGateway.isConfigured || isTransportMissing)
    return "unavailable";
  if (permission === "denied") return "blocked";
  if (!breakingPush) return "off";
  // Android can prompt again after a first refusal.
  if (permission === "undetermined") return "blocked";
  return registeredToken ? "on" : "pending";
}

export function NotificationsRow(): ReactElement {
  const runtime = useRuntime();
  const status = usePushStatus();
  const { enableNotifications, disableNotifications, openSystemSettings } =
    usePushActions();
  useEffect(() => void synchronizePush(runtime), [runtime]);

  const title = translate("push.title");
  const statusText = translate(`push.status.${status}`);
  const isEnabled = status === "on" || status === "pending";

  function toggleNotifications(): void {
    if (status === "blocked") openSystemSettings();
    else if (isEnabled) disableNotifications();
    else enableNotifications();
  }

  if (status === "unavailable") {
    return (
      <DescriptionRow
        icon="bell-off"
        accent="slate"
        title={title}
        description={statusText}
      />
    );
  }
  return (
    <View>
      <ListRow
        icon={status === "blocked" ? "bell-off" : "bell"}
        accent="red"
        title={title}
        subtitle={statusText}
        isChecked={isEnabled}
        onPress={toggleNotifications}
      />
      {status === "blocked" && (
        <Button
          variant="tonal"
          size="compact"
          label={translate("push.openSettings")}
          onPress={openSystemSettings}
          className="mx-3.5 mb-3"
        />
      )}
    </View>
  );
}
