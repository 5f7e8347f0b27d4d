import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Bookmark from "lucide-react-native/icons/bookmark";
import ExternalLink from "lucide-react-native/icons/external-link";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";

import type { Article, ArticleSummary } from "@/api/resources/articles";
import { FloatingBar, FloatingBarItem } from "@/components/layout/floating-bar";
import { TextSizeCard } from "@/components/preferences/text-size-card";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { useOpenUrl } from "@/hooks/use-open-url";
import {
  useIsArticleSaved,
  useSavedArticleActions,
} from "@/hooks/use-saved-articles";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import type { Fetched } from "@/storage/entry-store";

interface ArticleActionBarProps {
  summary: ArticleSummary;
  /** Absent until the body has loaded. Only a whole article can be saved. */
  article: Fetched<Article> | undefined;
}

export function ArticleActionBar({
  summary,
  article,
}: ArticleActionBarProps): ReactElement {
  const share = useShare();
  const openUrl = useOpenUrl();
  const isSaved = useIsArticleSaved(summary.id);
  const { saveArticle, removeArticle } = useSavedArticleActions();
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);

  function toggleSaved(): void {
    if (isSaved) void removeArticle(summary.id);
    else if (article) void saveArticle(article);
  }

  return (
    <>
      <FloatingBar role="toolbar">
        <FloatingBarItem
          icon={Share2}
          label={translate("common.share")}
          isHighlighted
          onPress={() => share(summary.title, summary.canonicalUrl)}
        />
        <FloatingBarItem
          icon={Bookmark}
          label={translate(isSaved ? "article.saved" : "article.save")}
          isIconFilled={isSaved}
          isDisabled={!article}
          onPress={toggleSaved}
        />
        <FloatingBarItem
          icon={ALargeSmall}
          label={translate("common.textSize")}
          onPress={() => setIsTextSizeOpen(true)}
        />
        <FloatingBarItem
          icon={ExternalLink}
          label={translate("article.website")}
          onPress={() => openUrl(summary.canonicalUrl)}
        />
      </FloatingBar>
      {isTextSizeOpen && (
        <BottomSheet
          title={translate("article.readingOptions")}
          onClose={() => setIsTextSizeOpen(false)}
        >
          <TextSizeCard />
        </BottomSheet>
      )}
    </>
  );
}
