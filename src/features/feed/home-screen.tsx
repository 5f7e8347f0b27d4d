import { type ReactElement, useCallback, useMemo, useState } from "react";
import { Animated, View } from "react-native";

import { SECTION_OPTIONS } from "@/components/article/section-options";
import { CollapsibleHeader } from "@/components/layout/collapsible-header";
import { ChipRow } from "@/components/ui/chip-row";
import { useFollows } from "@/hooks/use-follows";
import { translate } from "@/i18n/translate";
import type { Section } from "@/lib/sections";

import { FollowedFeed } from "./following/followed-feed";
import { Masthead, useMastheadLayout } from "./masthead";
import { SectionFeed } from "./section-feed";

/** undefined is "All". */
type FeedName = Section | "following" | undefined;

const OPTIONS_WITH_FOLLOWING = [
  ...SECTION_OPTIONS.slice(0, 1),
  { value: "following" as const, label: translate("following.chip") },
  ...SECTION_OPTIONS.slice(1),
];

export function HomeScreen(): ReactElement {
  const follows = useFollows();
  const hasFollows = follows.length > 0;

  const [selectedFeed, selectFeed] = useState<FeedName>();
  const feed =
    selectedFeed === "following" && !hasFollows ? undefined : selectedFeed;

  // The calendars and the weather request wait for the first headline.
  const [hasSettled, setHasSettled] = useState(false);
  const handleSettled = useCallback(() => setHasSettled(true), []);

  const mastheadLayout = useMastheadLayout();
  const { height } = mastheadLayout;
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const headerCollapse = useMemo(
    () => ({ height, scrollOffset }),
    [height, scrollOffset],
  );

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <CollapsibleHeader collapse={headerCollapse}>
        <Masthead
          {...mastheadLayout}
          hasDate={hasSettled || feed === "following"}
        />
        <ChipRow<FeedName>
          options={hasFollows ? OPTIONS_WITH_FOLLOWING : SECTION_OPTIONS}
          selectedValue={feed}
          onSelect={selectFeed}
        />
      </CollapsibleHeader>
      {feed === "following" ? (
        <FollowedFeed follows={follows} headerCollapse={headerCollapse} />
      ) : (
        <SectionFeed
          section={feed}
          headerCollapse={headerCollapse}
          onSettled={handleSettled}
        />
      )}
    </View>
  );
}
