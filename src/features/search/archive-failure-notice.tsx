import type { ReactElement } from "react";

import type { FailureKind } from "@/api/api-error";
import { Notice } from "@/components/ui/notice";
import { translate } from "@/i18n/translate";

export function ArchiveFailureNotice({
  failure,
}: {
  failure: FailureKind;
}): ReactElement {
  return (
    <Notice
      icon={failure === "connection" ? "wifi-off" : "cloud-alert"}
      accent="amber"
      title={translate(`search.${failure}Title`)}
      message={translate("search.phoneOnlyMessage")}
    />
  );
}
