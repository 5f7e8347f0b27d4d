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

import { useIsOnline } from "@/hooks/use-device-status";
import { useRuntime } from "@/hooks/use-runtime";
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

export function useDisplayStatus(
  request: VerifyRequest,
): Exclude<DisplayStatus, "draft"> {
  const isOnline = useIsOnline();
  const isSending = useStore(
    useRuntime().verify.sendingId,
    (localId) => localId === request.localId,
  );

  if (request.status === "failed" && request.isRejected) return "rejected";
  if (request.status !== "queued") return request.status;
  if (!isOnline) return "offline";
  return isSending ? "sending" : "queued";
}
