import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { hasDraftText } from "@/stores/verify/draft-store";
import type { UnsentRequest } from "@/stores/verify/verify-request";

import { useReportFailure } from "./use-report-failure";

interface RetryActionsProps {
  request: UnsentRequest;
  size?: "compact";
  onOpenForm: () => void;
}

/**
 * After a timeout the server may hold the request, and edited text, which needs
 * a new key, would duplicate it. Editing then asks first.
 */
export function RetryActions({
  request,
  size,
  onOpenForm,
}: RetryActionsProps): ReactElement {
  const { verify } = useRuntime();
  const reportFailure = useReportFailure();
  const [editWarning, setEditWarning] = useState("");

  function editRequest(): void {
    reportFailure(verify.editRequest(request));
    onOpenForm();
  }

  function confirmEdit(): void {
    const { fields } = verify.draftState.getState().draft;
    const warnings = [
      request.mayBeDelivered && translate("verify.edit.mayBeDelivered"),
      hasDraftText(fields) && translate("verify.edit.replacesDraft"),
    ].filter(Boolean);
    if (warnings.length > 0) setEditWarning(warnings.join("\n"));
    else editRequest();
  }

  return (
    <>
      <Button
        size={size}
        variant="tonal"
        icon="rotate-cw"
        label={translate("common.retry")}
        onPress={() => reportFailure(verify.retryRequest(request))}
      />
      {request.status === "failed" && (
        <Button
          size={size}
          variant={request.isRejected ? "primary" : "plain"}
          label={translate("verify.edit.action")}
          onPress={confirmEdit}
        />
      )}
      {editWarning !== "" && (
        <ConfirmationSheet
          title={translate("verify.edit.title")}
          message={editWarning}
          confirmLabel={translate("verify.edit.confirm")}
          onConfirm={editRequest}
          onClose={() => setEditWarning("")}
        />
      )}
    </>
  );
}
