import { useEffect } from "react";

import { useHasShownHeadlines } from "@/hooks/use-has-shown-headlines";
import { SECOND_MS } from "@/lib/durations";

import { preloadArticleScreen } from "./screen-loaders";

const PRELOAD_DELAY_MS = SECOND_MS;

/** Prepares Article while the reader looks at the headlines. It requests nothing. */
export function ArticlePreloader(): null {
  const hasShownHeadlines = useHasShownHeadlines();

  useEffect(() => {
    if (!hasShownHeadlines) return;
    const timer = setTimeout(preloadArticleScreen, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasShownHeadlines]);

  return null;
}
