import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EndFade } from "@/components/ui/end-fade";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFollowActions } from "@/hooks/use-follows";
import { useShareBulletin } from "@/hooks/use-share-bulletin";
import { translate } from "@/i18n/translate";
import type { Follow } from "@/stores/follow-store";
import { useIsLargeText } from "@/theme/theme-provider";

function FollowToken({ follow }: { follow: Follow }): ReactElement {
  const { stopFollowing } = useFollowActions();
  return (
    <Touchable
      label={translate("following.remove", { name: follow.name })}
      onPress={() => stopFollowing(follow)}
      className="justify-center"
    >
      <View className="min-h-[34px] flex-row items-center gap-1.5 rounded-thumbnail bg-inset px-2">
        {follow.kind === "writer" ? (
          <Avatar name={follow.name} imageUrl={follow.avatarUrl} size="small" />
        ) : (
          <Icon
            icon={follow.kind === "state" ? "map-pin" : "globe"}
            color="primary"
            size={14}
          />
        )}
        <Text variant="captionBold">{follow.name}</Text>
        <Icon icon="x" color="muted" size={14} />
      </View>
    </Touchable>
  );
}

interface FollowingCardProps {
  follows: Follow[];
  onAdd: () => void;
}

/** What the reader follows, and the bulletin that leads with it. */
export function FollowingCard({
  follows,
  onAdd,
}: FollowingCardProps): ReactElement {
  const shareBulletin = useShareBulletin();
  const isLargeText = useIsLargeText();

  return (
    <View className="mx-4 mb-2.5 overflow-hidden rounded-card bg-surface pt-1.5">
      <View className="flex-row items-center pe-2">
        <View className="flex-1">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1.5 pe-4 ps-3"
          >
            {follows.map((follow, index) => (
              <FollowToken key={index} follow={follow} />
            ))}
          </ScrollView>
          <EndFade color="surface" />
        </View>
        <Touchable
          label={translate("following.add")}
          onPress={onAdd}
          className="items-center justify-center"
        >
          <View className="rounded-thumbnail bg-blue-container p-2">
            <Icon icon="plus" color="on-blue" size={18} />
          </View>
        </Touchable>
      </View>
      <View className="mx-3 mt-1 flex-row items-center gap-3 border-t border-border py-2.5">
        <View className="flex-1">
          <Text role="heading" variant="sectionTitle">
            {translate("bulletin.title")}
          </Text>
          {!isLargeText && (
            <Text variant="caption" color="muted">
              {translate("bulletin.description")}
            </Text>
          )}
        </View>
        <Button
          size="compact"
          icon="share-2"
          label={translate("common.share")}
          accessibleName={translate("bulletin.share")}
          onPress={shareBulletin}
        />
      </View>
    </View>
  );
}
