import { useFocusEffect } from "@react-navigation/native";
import { memo, type ReactElement, useCallback, useEffect } from "react";

import type { HeaderCollapse } from "@/components/layout/collapsible-header";
import { useArticleList } from "@/hooks/use-article-list";
import { useRuntime } from "@/hooks/use-runtime";
import type { Section } from "@/lib/sections";
import { recordHeadlinesShown } from "@/stores/runtime/interface-store";
import { recordSeenArticles } from "@/stores/visit-store";

import { FeedList } from "./feed-list";

interface SectionFeedProps {
  /** undefined is "All". */
  section: Section | undefined;
  headerCollapse: HeaderCollapse;
  /** Called once headlines are on the screen, or there are none to wait for. */
  onSettled: () => void;
}

export const SectionFeed = memo(function SectionFeed({
  section,
  headerCollapse,
  onSettled,
}: SectionFeedProps): ReactElement {
  const { clock, interfaceState, visit } = useRuntime();
  const list = useArticleList({ section });
  const isFrontPage = section === undefined;

  const seenArticles = isFrontPage && list.data;
  useFocusEffect(
    useCallback(() => {
      if (seenArticles)
        recordSeenArticles(visit, seenArticles, clock.getCurrentTime());
    }, [clock, seenArticles, visit]),
  );

  const hasNoHeadlines = list.data ? list.data.length === 0 : !!list.failure;
  useEffect(() => {
    if (hasNoHeadlines) onSettled();
  }, [hasNoHeadlines, onSettled]);

  const handleFirstPaint = useCallback(() => {
    recordHeadlinesShown(interfaceState);
    onSettled();
  }, [interfaceState, onSettled]);

  return (
    <FeedList
      state={list}
      isFrontPage={isFrontPage}
      headerCollapse={headerCollapse}
      onFirstPaint={handleFirstPaint}
    />
  );
});
