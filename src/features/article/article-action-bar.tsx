import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Bookmark from "lucide-react-native/icons/bookmark";
import ExternalLink from "lucide-react-native/icons/external-link";
import Share2 from "lucide-react-native/icons/share-2";
import { memo, type ReactElement, useState } from "react";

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
import { decodeArabicLetters } from "@/lib/decode-arabic-letters";

import type { ReadingPosition } from "./reading-position";

interface ArticleActionBarProps {
  summary: ArticleSummary;
  /** Absent until the body has loaded. Only a whole article can be saved. */
  article: Article | undefined;
  fetchedAt: number | undefined;
  position: ReadingPosition;
}

export const ArticleActionBar = memo(function ArticleActionBar({
  summary,
  article,
  fetchedAt,
  position,
}: ArticleActionBarProps): ReactElement {
  const share = useShare();
  const openUrl = useOpenUrl();
  const isSaved = useIsArticleSaved(summary.id);
  const { saveArticle, removeArticle } = useSavedArticleActions();
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);

  function toggleSaved(): void {
    if (isSaved) void removeArticle(summary.id);
    else if (article && fetchedAt !== undefined) {
      void saveArticle({ value: article, fetchedAt });
    }
  }

  function openTextSize(): void {
    position.hold();
    setIsTextSizeOpen(true);
  }

  function closeTextSize(): void {
    position.release();
    setIsTextSizeOpen(false);
  }

  return (
    <>
      <FloatingBar role="toolbar">
        <FloatingBarItem
          icon={Share2}
          label={translate("common.share")}
          isHighlighted
          onPress={() =>
            share(summary.title, decodeArabicLetters(summary.canonicalUrl))
          }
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
          onPress={openTextSize}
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
          onClose={closeTextSize}
        >
          <TextSizeCard />
        </BottomSheet>
      )}
    </>
  );
});
