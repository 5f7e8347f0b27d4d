import type { ReactElement } from "react";

import { PushExplanationSheet } from "./push-explanation-sheet";
import { useIsExplanationDue } from "./use-is-explanation-due";
import { usePushMessages } from "./use-push-messages";
import { usePushSynchronization } from "./use-push-synchronization";

/** Mount it after the navigator, which must exist before a launch tap is read. */
export function PushNotificationHost(): ReactElement | null {
  usePushMessages();
  usePushSynchronization();
  return useIsExplanationDue() ? <PushExplanationSheet /> : null;
}
