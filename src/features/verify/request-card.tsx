import { memo, type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useElapsedTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import { isolateLeftToRight } from "@/lib/bidi";
import {
  type AcceptedRequest,
  hasVerdict,
  isAccepted,
  type UnsentRequest,
  type VerifyRequest,
} from "@/stores/verify/verify-request";
import { useIsLargeText } from "@/theme/theme-provider";

import { useStatusDisplay } from "./request-status";
import { RetryActions } from "./retry-actions";
import { CardActions, StatusCard } from "./status-card";
import { VerdictNote } from "./verdict-note";
import { buildVerdictMessage } from "./verdict-text";

interface RequestCardProps<Request = VerifyRequest> {
  request: Request;
  /** Its verdict was unseen at some point of this visit. */
  isNew: boolean;
  onOpen: (localId: string) => void;
  onDelete: (localId: string) => void;
  onOpenForm: () => void;
}

function NewVerdictBanner({ time }: { time: number }): ReactElement {
  const elapsedTime = useElapsedTime(time);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 bg-blue-container px-3.5 py-1.5">
      <View className="h-2 w-2 rounded-full bg-primary" />
      <Text variant="captionBold" color="on-blue" className="grow">
        {translate("verify.list.newVerdict")}
      </Text>
      <Text variant="caption" color="on-blue">
        {translate("verify.list.arrived", { time: elapsedTime })}
      </Text>
    </View>
  );
}

function AcceptedCard({
  request,
  isNew,
  onOpen,
  onDelete,
}: RequestCardProps<AcceptedRequest>): ReactElement {
  const { localId, isVerdictUnseen, verdictNote } = request;
  const { verify } = useRuntime();
  const share = useShare();
  const elapsedTime = useElapsedTime(request.createdAt);
  const [isExpanded, setIsExpanded] = useState(false);
  const isDecided = hasVerdict(request);
  const referenceSeparator = useIsLargeText() || isDecided ? "\n" : " ";
  const hasBanner = isDecided && isNew;
  const isCollapsed = isDecided && !isNew && !isExpanded;

  useEffect(() => {
    if (isVerdictUnseen) void verify.markVerdictSeen(localId);
  }, [isVerdictUnseen, localId, verify]);

  return (
    <StatusCard
      status={request.status}
      claimText={request.submission.claimText}
      time={hasBanner ? undefined : elapsedTime}
      banner={
        hasBanner && (
          <NewVerdictBanner time={request.changedAt ?? request.checkedAt} />
        )
      }
      isCollapsed={isCollapsed}
      onPress={() => (isCollapsed ? setIsExpanded(true) : onOpen(localId))}
    >
      {verdictNote ? <VerdictNote note={verdictNote} /> : null}
      <CardActions
        deleteLabel={translate("verify.delete.action")}
        onDelete={() => onDelete(localId)}
      >
        {isDecided && (
          <Button
            size="compact"
            icon="share-2"
            label={translate("verify.share.action")}
            onPress={() => share(...buildVerdictMessage(request))}
          />
        )}
        <Text variant="caption" color="muted">
          {`${translate("verify.reference.label")}${referenceSeparator}${isolateLeftToRight(request.serverRef)}`}
        </Text>
      </CardActions>
    </StatusCard>
  );
}

function UnsentCard({
  request,
  onOpen,
  onDelete,
  onOpenForm,
}: RequestCardProps<UnsentRequest>): ReactElement {
  const { status, message, isRetryable } = useStatusDisplay(request);
  const elapsedTime = useElapsedTime(request.createdAt);
  const messageText = (
    <Text variant="caption" color="muted" className="shrink">
      {message}
    </Text>
  );

  return (
    <StatusCard
      status={status}
      claimText={request.submission.claimText}
      time={elapsedTime}
      onPress={() => onOpen(request.localId)}
    >
      {isRetryable && messageText}
      <CardActions
        deleteLabel={translate("verify.delete.action")}
        onDelete={() => onDelete(request.localId)}
      >
        {isRetryable ? (
          <RetryActions
            size="compact"
            request={request}
            onOpenForm={onOpenForm}
          />
        ) : (
          messageText
        )}
      </CardActions>
    </StatusCard>
  );
}

export const RequestCard = memo(function RequestCard({
  request,
  ...props
}: RequestCardProps): ReactElement {
  // The list recycles this card, so the key resets its state for each request.
  return isAccepted(request) ? (
    <AcceptedCard key={request.localId} request={request} {...props} />
  ) : (
    <UnsentCard key={request.localId} request={request} {...props} />
  );
});
