import { useRuntime } from "@/hooks/use-runtime";
import { useRestartRuntime } from "@/hooks/use-runtime-lifecycle";
import { translate } from "@/i18n/translate";
import { eraseStoredData } from "@/stores/runtime/erase-stored-data";
import { setToast } from "@/stores/runtime/interface-store";
import type { Runtime } from "@/stores/runtime/runtime";

/** Erases all data, restarts the app on Home and reports the result there. */
export function useEraseData(): () => void {
  const currentRuntime = useRuntime();
  const restartRuntime = useRestartRuntime();

  async function eraseData(runtime: Runtime): Promise<void> {
    let isErased = false;
    const nextRuntime = await restartRuntime(async () => {
      const { sentTokens } = runtime.push.record.getState();
      isErased = await eraseStoredData(runtime.dependencies, sentTokens);
    });

    // The first-launch sheet would cover the toast.
    nextRuntime.push.deferExplanation();
    const retryAction = {
      label: translate("common.retry"),
      onPress: () => void eraseData(nextRuntime),
    };
    setToast(
      nextRuntime.interfaceState,
      isErased
        ? { message: translate("settings.erase.done") }
        : { message: translate("settings.erase.failed"), action: retryAction },
    );
  }

  return () => void eraseData(currentRuntime);
}
