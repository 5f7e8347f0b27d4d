import type { ReactElement } from "react";

import type { FailureKind } from "@/api/api-error";
import { translate } from "@/i18n/translate";

import { Message, type MessageProps, MessageView } from "./message-view";

interface FailureProps {
  failure: FailureKind;
  onRetry: () => void;
}

function describeFailure({ failure, onRetry }: FailureProps): MessageProps {
  const isConnectionFailure = failure === "connection";
  return {
    icon: isConnectionFailure ? "wifi-off" : "server-crash",
    accent: isConnectionFailure ? "amber" : "red",
    title: translate(`status.${failure}Title`),
    message: translate(`status.${failure}Message`),
    action: { label: translate("common.retry"), onPress: onRetry },
  };
}

export function FailureMessage(props: FailureProps): ReactElement {
  return <Message {...describeFailure(props)} />;
}

export function FailureView(props: FailureProps): ReactElement {
  return <MessageView {...describeFailure(props)} />;
}
