import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { useArticleList } from "@/hooks/use-article-list";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";

import { FeedList } from "./feed-list";

/** A section's list over the screen that named it, so that Back returns there. */
export function SectionArticlesScreen({
  route,
}: ScreenProps<"SectionArticles">): ReactElement {
  const { section } = route.params;
  const list = useArticleList({ section });

  return (
    <Screen>
      <ScreenHeader title={translate(`sections.${section}`)} />
      <FeedList state={list} />
    </Screen>
  );
}
