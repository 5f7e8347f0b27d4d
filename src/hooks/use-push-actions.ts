import { openSettings } from "expo-linking";

import { translate } from "@/i18n/translate";
import { disablePush, enablePush } from "@/stores/push/push-registration";

import { useRuntime } from "./use-runtime";
import { useShowToast } from "./use-show-toast";

interface PushActions {
  /** Calls onDenied if the system does not grant permission. */
  enableNotifications(onDenied?: () => void): void;
  disableNotifications(): void;
  openSystemSettings(): void;
}

export function usePushActions(): PushActions {
  const runtime = useRuntime();
  const showToast = useShowToast();

  return {
    async enableNotifications(onDenied) {
      try {
        if (!(await enablePush(runtime))) onDenied?.();
      } catch {
        runtime.dependencies.logger.logError("push_permission_request_failed");
        showToast(translate("push.enableFailed"));
      }
    },
    disableNotifications: () => disablePush(runtime),
    openSystemSettings() {
      openSettings().catch(() =>
        showToast(translate("push.openSettingsFailed")),
      );
    },
  };
}
