import type { ReactElement } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useRuntime } from "@/hooks/use-runtime";
import { translate, type TranslationKey } from "@/i18n/translate";
import { isAccepted, type VerifyRequest } from "@/stores/verify/verify-request";

import { useReportFailure } from "./use-report-failure";

interface DiscardDraftSheetProps {
  onClose: () => void;
  onDiscarded?: () => void;
}

export function DiscardDraftSheet({
  onClose,
  onDiscarded,
}: DiscardDraftSheetProps): ReactElement {
  const { verify } = useRuntime();
  const reportFailure = useReportFailure();
  return (
    <ConfirmationSheet
      title={translate("verify.discard.title")}
      message={translate("verify.discard.message")}
      confirmLabel={translate("verify.delete.confirm")}
      onConfirm={() => {
        reportFailure(verify.discardDraft());
        onDiscarded?.();
      }}
      onClose={onClose}
    />
  );
}

function getDeleteMessageKey(request: VerifyRequest): TranslationKey {
  if (isAccepted(request)) return "verify.delete.accepted";
  return request.mayBeDelivered
    ? "verify.delete.mayBeDelivered"
    : "verify.delete.unsent";
}

interface DeleteRequestSheetProps {
  request: VerifyRequest;
  onClose: () => void;
}

export function DeleteRequestSheet({
  request,
  onClose,
}: DeleteRequestSheetProps): ReactElement {
  const { verify } = useRuntime();
  const reportFailure = useReportFailure();
  return (
    <ConfirmationSheet
      title={translate("verify.delete.title")}
      message={translate(getDeleteMessageKey(request))}
      confirmLabel={translate("verify.delete.confirm")}
      onConfirm={() => reportFailure(verify.deleteRequest(request.localId))}
      onClose={onClose}
    />
  );
}
