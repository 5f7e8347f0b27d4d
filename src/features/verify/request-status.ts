import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import MailCheck from "lucide-react-native/icons/mail-check";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useStore } from "zustand";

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
  { icon: LucideIcon; accent: Accent }
> = {
  draft: { icon: Pencil, accent: "violet" },
  offline: { icon: Clock, accent: "slate" },
  queued: { icon: Clock, accent: "slate" },
  sending: { icon: CloudUpload, accent: "slate" },
  failed: { icon: CloudOff, accent: "amber" },
  rejected: { icon: CloudOff, accent: "amber" },
  submitted: { icon: MailCheck, accent: "teal" },
  in_review: { icon: Search, accent: "blue" },
  verified_true: { icon: CircleCheck, accent: "green" },
  verified_false: { icon: CircleX, accent: "red" },
  misleading: { icon: TriangleAlert, accent: "orange" },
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
