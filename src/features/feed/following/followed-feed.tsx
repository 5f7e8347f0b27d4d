import { memo, type ReactElement, useCallback, useMemo, useState } from "react";

import type { HeaderCollapse } from "@/components/layout/collapsible-header";
import { Button } from "@/components/ui/button";
import { translate } from "@/i18n/translate";
import type { Follow } from "@/stores/follow-store";

import { FeedList } from "../feed-list";
import { FollowPickerSheet } from "./follow-picker-sheet";
import { FollowedLists, type LoadedLists } from "./followed-lists";
import { FollowingCard } from "./following-card";
import {
  findShortestList,
  getCompleteSince,
  mergeArticles,
  mergeListStates,
} from "./merge-followed-lists";

interface FollowedFeedProps {
  follows: Follow[];
  headerCollapse: HeaderCollapse;
}

function MergedFeed({
  lists,
  articles,
  follows,
  headerCollapse,
  onAddFollow,
}: FollowedFeedProps &
  LoadedLists & { onAddFollow: () => void }): ReactElement {
  const completeSince = getCompleteSince(lists);
  const mergedArticles = useMemo(
    () => mergeArticles(articles, completeSince),
    [articles, completeSince],
  );
  const state = mergeListStates(lists, mergedArticles);
  const header = useMemo(
    () => <FollowingCard follows={follows} onAdd={onAddFollow} />,
    [follows, onAddFollow],
  );
  const isPagingManual =
    state.nextPageStatus === "available" &&
    findShortestList(lists)?.isPagingManual;

  return (
    <FeedList
      state={state}
      follows={follows}
      headerCollapse={headerCollapse}
      header={header}
      footer={
        isPagingManual ? (
          <Button
            variant="tonal"
            size="compact"
            label={translate("following.loadOlder")}
            onPress={state.loadNextPage}
            className="mt-2 self-center"
          />
        ) : undefined
      }
    />
  );
}

/** The lists of the followed regions and writers, merged by date. */
export const FollowedFeed = memo(function FollowedFeed(
  props: FollowedFeedProps,
): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  return (
    <>
      <FollowedLists follows={props.follows}>
        {(loaded) => (
          <MergedFeed {...props} {...loaded} onAddFollow={openPicker} />
        )}
      </FollowedLists>
      {isPickerOpen && (
        <FollowPickerSheet onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
});
