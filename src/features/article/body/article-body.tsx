import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";
import { extractPlainText } from "@/lib/extract-plain-text";

export function ArticleBody({
  bodyHtml,
}: {
  bodyHtml: string;
  canonicalUrl: string;
}): ReactElement {
  return <Text variant="articleBody">{extractPlainText(bodyHtml)}</Text>;
}
