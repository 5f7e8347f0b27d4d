import type { ReactElement } from "react";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { formatClockTime, formatDate } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { isAccepted, type VerifyRequest } from "@/stores/verify/verify-request";

import { ReferenceCode } from "./reference-code";
import { STATUS_STYLES, useStatusDisplay } from "./request-status";

interface RequestDetailsSheetProps {
  request: VerifyRequest;
  onClose: () => void;
}

export function RequestDetailsSheet({
  request,
  onClose,
}: RequestDetailsSheetProps): ReactElement {
  const { status, message } = useStatusDisplay(request);
  const { claimText, source } = request.submission;

  return (
    <BottomSheet title={translate("verify.list.details")} onClose={onClose}>
      <Notice
        {...STATUS_STYLES[status]}
        title={translate(`verify.statuses.${status}.label`)}
        message={message}
      />
      {isAccepted(request) && (
        // The toast that confirms the copy would be hidden behind this sheet.
        <ReferenceCode serverRef={request.serverRef} onCopy={onClose} />
      )}
      <Card className="gap-1 px-4 py-3">
        <Text variant="caption" color="muted">
          {`${formatDate(request.createdAt)}، ${formatClockTime(request.createdAt)}`}
        </Text>
        <Text selectable variant="excerpt">
          {claimText}
        </Text>
      </Card>
      {source ? (
        <Card className="gap-1 px-4 py-3">
          <Text variant="caption" color="muted">
            {translate("verify.fields.source")}
          </Text>
          <Text selectable>{source}</Text>
        </Card>
      ) : null}
    </BottomSheet>
  );
}
