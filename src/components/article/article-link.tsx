import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { Touchable } from "@/components/ui/touchable";
import type { ArticleStatus } from "@/hooks/use-article-status";
import { useElapsedTime } from "@/hooks/use-current-time";
import { useRuntime } from "@/hooks/use-runtime";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import { decodeArabicLetters } from "@/lib/decode-arabic-letters";
import { preloadArticle } from "@/stores/articles/open-article";

import { getOriginName, getSectionName } from "./describe-article";

const SHARE_HINT = translate("feed.shareHint");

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
  const runtime = useRuntime();
  const navigation = useNavigation();
  const share = useShare();
  const elapsedTime = useElapsedTime(article.publishedAt);
  const details = [getSectionName(article), getOriginName(article), elapsedTime]
    .filter(Boolean)
    .join("، ");

  async function openArticle(): Promise<void> {
    onOpen?.();
    // The screen's header then renders from article while the body loads.
    await preloadArticle(runtime, article);
    navigation.navigate("Article", { articleId: article.id });
  }

  return (
    <Touchable
      role="link"
      label={`${article.title}؛ ${details}`}
      aria-valuetext={
        status === "unread" ? undefined : translate(`feed.${status}`)
      }
      accessibilityHint={SHARE_HINT}
      onPress={() => void openArticle()}
      onLongPress={() =>
        share(article.title, decodeArabicLetters(article.canonicalUrl))
      }
      className={className}
    >
      {children}
    </Touchable>
  );
}
