import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useElapsedTime } from "@/hooks/use-current-time";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";
import { isAccepted, type VerifyRequest } from "@/stores/verify/verify-request";

import { FailedRequestActions } from "./failed-request-actions";
import { useDisplayStatus } from "./request-status";
import { StatusCard } from "./status-card";

interface RequestCardProps {
  request: VerifyRequest;
  onOpen: (localId: string) => void;
  onDelete: (localId: string) => void;
  onOpenForm: () => void;
}

export const RequestCard = memo(function RequestCard({
  request,
  onOpen,
  onDelete,
  onOpenForm,
}: RequestCardProps): ReactElement {
  const status = useDisplayStatus(request);
  const elapsedTime = useElapsedTime(request.createdAt);
  const caption = isAccepted(request)
    ? `${translate("verify.reference.label")} ${isolateLeftToRight(request.serverRef)} · ${elapsedTime}`
    : translate(`verify.statuses.${status}.message`);

  return (
    <StatusCard
      status={status}
      claimText={request.submission.claimText}
      deleteLabel={translate("verify.delete.action")}
      onOpen={() => onOpen(request.localId)}
      onDelete={() => onDelete(request.localId)}
    >
      {isAccepted(request) && request.verdictNote ? (
        <View className="rounded-control bg-background px-3 py-2.5">
          <Text variant="captionBold" color="muted">
            {translate("verify.list.verdictNote")}
          </Text>
          <Text color="subtle">{request.verdictNote}</Text>
        </View>
      ) : null}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      {request.status === "failed" && (
        <FailedRequestActions
          // The list recycles this card for other requests.
          key={request.localId}
          request={request}
          onOpenForm={onOpenForm}
        />
      )}
    </StatusCard>
  );
});
