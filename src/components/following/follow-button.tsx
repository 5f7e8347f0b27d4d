import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useFollowActions, useFollows } from "@/hooks/use-follows";
import { translate } from "@/i18n/translate";
import { findFollowIndex, type Follow } from "@/stores/follow-store";

export function FollowButton({ follow }: { follow: Follow }): ReactElement {
  const isFollowed = findFollowIndex(useFollows(), follow) >= 0;
  const { startFollowing, stopFollowing } = useFollowActions();

  return (
    <Button
      size="compact"
      variant={isFollowed ? "tonal" : "primary"}
      icon={isFollowed ? "check" : "plus"}
      label={translate(isFollowed ? "following.followed" : "following.follow")}
      onPress={() => (isFollowed ? stopFollowing : startFollowing)(follow)}
    />
  );
}
