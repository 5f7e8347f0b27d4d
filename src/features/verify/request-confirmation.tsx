import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Message } from "@/components/layout/message-view";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Button } from "@/components/ui/button";
import { translate } from "@/i18n/translate";
import { isAccepted, type VerifyRequest } from "@/stores/verify/verify-request";

import { ReferenceCode } from "./reference-code";
import { STATUS_STYLES, useStatusDisplay } from "./request-status";
import { RetryActions } from "./retry-actions";

interface RequestConfirmationProps {
  request: VerifyRequest;
  onOpenForm: () => void;
  onOpenList: () => void;
}

/** The current status of the request that was just submitted. */
export function RequestConfirmation({
  request,
  onOpenForm,
  onOpenList,
}: RequestConfirmationProps): ReactElement {
  const { status, message, isRetryable } = useStatusDisplay(request);
  const title = translate(`verify.statuses.${status}.label`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ScreenScrollView>
      {/* Message would otherwise grow, and move a button under a double tap on Submit. */}
      <View>
        <Message {...STATUS_STYLES[status]} title={title} message={message} />
      </View>
      {isAccepted(request) && <ReferenceCode serverRef={request.serverRef} />}
      {isRetryable && !isAccepted(request) ? (
        <RetryActions request={request} onOpenForm={onOpenForm} />
      ) : (
        <Button
          label={translate("verify.confirmation.openList")}
          onPress={onOpenList}
        />
      )}
      <Button
        variant="plain"
        label={translate("verify.confirmation.openForm")}
        onPress={onOpenForm}
      />
    </ScreenScrollView>
  );
}
