import FileText from "lucide-react-native/icons/file-text";
import { memo, type ReactElement, useMemo } from "react";

import { Message } from "@/components/layout/message-view";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import { HtmlLimitError } from "@/lib/article-html/parse-html";
import { sanitizeArticleHtml } from "@/lib/sanitize-article-html";

import { SanitizedHtmlView } from "./sanitized-html-view";

interface ArticleBodyProps {
  bodyHtml: string;
  canonicalUrl: string;
}

export const ArticleBody = memo(function ArticleBody({
  bodyHtml,
  canonicalUrl,
}: ArticleBodyProps): ReactElement {
  const { baseUrl: apiBaseUrl } = useRuntime().news;
  const openUrl = useOpenUrl();
  const result = useMemo(() => {
    try {
      return { html: sanitizeArticleHtml(bodyHtml, canonicalUrl, apiBaseUrl) };
    } catch (error) {
      if (error instanceof HtmlLimitError) return { limit: error.limit };
      throw error;
    }
  }, [bodyHtml, canonicalUrl, apiBaseUrl]);

  if (result.html) return <SanitizedHtmlView html={result.html} />;
  return (
    <Message
      icon={FileText}
      accent="slate"
      title={translate(
        result.limit ? "articleBody.overLimitTitle" : "articleBody.emptyTitle",
      )}
      message={translate(
        result.limit
          ? `articleBody.overLimitMessages.${result.limit}`
          : "articleBody.emptyMessage",
      )}
      action={{
        label: translate("articleBody.openWebsite"),
        onPress: () => openUrl(canonicalUrl),
      }}
    />
  );
});
