import type { ReactElement } from "react";

import { Message } from "@/components/layout/message-view";
import { useOpenUrl } from "@/hooks/use-open-url";
import { translate } from "@/i18n/translate";

import type { Body } from "./read-body";

interface EmptyBodyProps {
  exceededLimit: Body["exceededLimit"];
  canonicalUrl: string;
}

/** Offers the website for a body that has no content or was refused. */
export function EmptyBody({
  exceededLimit,
  canonicalUrl,
}: EmptyBodyProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Message
      icon="file-text"
      accent="slate"
      title={translate(
        exceededLimit ? "articleBody.overLimitTitle" : "articleBody.emptyTitle",
      )}
      message={translate(
        exceededLimit
          ? `articleBody.overLimitMessages.${exceededLimit}`
          : "articleBody.emptyMessage",
      )}
      action={{
        label: translate("articleBody.openWebsite"),
        onPress: () => openUrl(canonicalUrl),
      }}
    />
  );
}
