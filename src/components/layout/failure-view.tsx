import ServerCrash from "lucide-react-native/icons/server-crash";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";

import type { FailureKind } from "@/api/api-error";
import { translate } from "@/i18n/translate";

import { MessageView } from "./message-view";

export function FailureView({
  failure,
  onRetry,
}: {
  failure: FailureKind;
  onRetry: () => void;
}): ReactElement {
  const isConnectionFailure = failure === "connection";
  return (
    <MessageView
      icon={isConnectionFailure ? WifiOff : ServerCrash}
      accent={isConnectionFailure ? "amber" : "red"}
      title={translate(`status.${failure}Title`)}
      message={translate(`status.${failure}Message`)}
      action={{ label: translate("common.retry"), onPress: onRetry }}
    />
  );
}
