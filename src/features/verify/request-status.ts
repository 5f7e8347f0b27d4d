import { useStore } from "zustand";

import type { IconName } from "@/components/ui/icon";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsOnline } from "@/hooks/use-device-status";
import { useRuntime } from "@/hooks/use-runtime";
import { formatHoursAndMinutes } from "@/i18n/format-duration";
import { translate } from "@/i18n/translate";
import { MINUTE_MS } from "@/lib/durations";
import type { VerifyRequest } from "@/stores/verify/verify-request";
import type { Accent } from "@/theme/accents";

/** A request's status, with "queued" and "failed" split by their cause. */
export type DisplayStatus =
  VerifyRequest["status"] | "draft" | "offline" | "sending" | "rejected";

// Red is for the false verdict only, so that a failed send cannot read as one.
export const STATUS_STYLES: Record<
  DisplayStatus,
  { icon: IconName; accent: Accent }
> = {
  draft: { icon: "pencil", accent: "violet" },
  offline: { icon: "clock", accent: "slate" },
  queued: { icon: "clock", accent: "slate" },
  sending: { icon: "cloud-upload", accent: "slate" },
  failed: { icon: "cloud-off", accent: "amber" },
  rejected: { icon: "cloud-off", accent: "amber" },
  submitted: { icon: "mail-check", accent: "teal" },
  in_review: { icon: "search", accent: "blue" },
  verified_true: { icon: "circle-check", accent: "green" },
  verified_false: { icon: "circle-x", accent: "red" },
  misleading: { icon: "triangle-alert", accent: "orange" },
};

interface StatusDisplay {
  status: Exclude<DisplayStatus, "draft">;
  message: string;
  /** It has failed, or waits long enough for the reader to be offered Retry. */
  isRetryable: boolean;
}

export function useStatusDisplay(request: VerifyRequest): StatusDisplay {
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const { sendingId, resumeTime } = useStore(useRuntime().verify.queueState);

  function getStatus(): StatusDisplay["status"] {
    if (request.status === "failed" && request.isRejected) return "rejected";
    if (request.status !== "queued") return request.status;
    if (!isOnline) return "offline";
    return sendingId === request.localId ? "sending" : "queued";
  }

  const status = getStatus();
  // now is the start of the current minute, so rounding down gives the wait.
  const waitMinutes = Math.floor(((resumeTime ?? now) - now) / MINUTE_MS);
  if (status === "queued" && waitMinutes > 1) {
    const duration = formatHoursAndMinutes(waitMinutes);
    const message = translate("verify.list.delayed", { duration });
    return { status, message, isRetryable: true };
  }
  return {
    status,
    message: translate(`verify.statuses.${status}.message`),
    isRetryable: request.status === "failed",
  };
}
