import { memo, type ReactElement, useState } from "react";

import type { ArticleSummary } from "@/api/resources/articles";
import { FloatingBar, FloatingBarItem } from "@/components/layout/floating-bar";
import { TextSizeCard } from "@/components/preferences/text-size-card";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useShare } from "@/hooks/use-share";
import { translate } from "@/i18n/translate";
import { decodeArabicLetters } from "@/lib/decode-arabic-letters";

import type { ReadingPosition } from "./reading-position";
import { SaveButton } from "./save-button";

interface ArticleActionBarProps {
  summary: ArticleSummary;
  position: ReadingPosition;
}

export const ArticleActionBar = memo(function ArticleActionBar({
  summary,
  position,
}: ArticleActionBarProps): ReactElement {
  const share = useShare();
  const openUrl = useOpenUrl();
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);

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
          icon="share-2"
          label={translate("common.share")}
          isHighlighted
          onPress={() =>
            share(summary.title, decodeArabicLetters(summary.canonicalUrl))
          }
        />
        <SaveButton articleId={summary.id} />
        <FloatingBarItem
          icon="a-large-small"
          label={translate("common.textSize")}
          onPress={openTextSize}
        />
        <FloatingBarItem
          icon="external-link"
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
