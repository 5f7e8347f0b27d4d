import type { ReactElement, ReactNode } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { Touchable } from "@/components/ui/touchable";
import type { ArticleStatus } from "@/hooks/use-article-status";
import { useOpenArticle } from "@/hooks/use-open-article";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import { decodeArabicLetters } from "@/lib/decode-arabic-letters";

interface ArticleLinkProps {
  article: ArticleSummary;
  status: ArticleStatus;
  className: string;
  /** Called in addition to opening the article. */
  onOpen?: () => void;
  children: ReactNode;
}

/** The touch behaviour of every article card: a tap opens, a long press shares. */
export function ArticleLink({
  article,
  status,
  className,
  onOpen,
  children,
}: ArticleLinkProps): ReactElement {
  const openArticle = useOpenArticle();
  const share = useShare();

  return (
    <Touchable
      role="link"
      label={article.title}
      aria-valuetext={
        status === "unread" ? undefined : translate(`feed.${status}`)
      }
      accessibilityHint={translate("feed.shareHint")}
      onPress={() => {
        onOpen?.();
        openArticle(article);
      }}
      onLongPress={() =>
        share(article.title, decodeArabicLetters(article.canonicalUrl))
      }
      className={className}
    >
      {children}
    </Touchable>
  );
}
