import { useStore } from "zustand";

import { translate } from "@/i18n/translate";
import {
  addFollow,
  type Follow,
  MAX_FOLLOW_COUNT,
  removeFollow,
} from "@/stores/follow-store";

import { useRuntime } from "./use-runtime";
import { useShowToast } from "./use-show-toast";

export function useFollows(): Follow[] {
  return useStore(useRuntime().follows, (state) => state.follows);
}

interface FollowActions {
  /** Returns false, and tells the reader why, at the limit. */
  startFollowing: (follow: Follow) => boolean;
  /** Offers undo. */
  stopFollowing: (follow: Follow) => void;
}

export function useFollowActions(): FollowActions {
  const { follows } = useRuntime();
  const showToast = useShowToast();

  function insertFollow(follow: Follow, index?: number): boolean {
    const isAdded = addFollow(follows, follow, index);
    showToast(
      isAdded
        ? translate("following.added", { name: follow.name })
        : translate("following.limitReached", { limit: MAX_FOLLOW_COUNT }),
    );
    return isAdded;
  }

  return {
    startFollowing: (follow) => insertFollow(follow),
    stopFollowing(follow) {
      const index = removeFollow(follows, follow);
      showToast(translate("following.removed", { name: follow.name }), {
        label: translate("common.undo"),
        onPress: () => insertFollow(follow, index),
      });
    },
  };
}
