import { type ReactElement, useCallback, useMemo, useState } from "react";
import { Animated, View } from "react-native";

import { SECTION_OPTIONS } from "@/components/article/section-chips";
import { CollapsibleHeader } from "@/components/layout/collapsible-header";
import { ChipRow } from "@/components/ui/chip-row";
import type { ScreenProps } from "@/lib/routes";
import type { Section } from "@/lib/sections";

import { Masthead, useMastheadLayout } from "./masthead";
import { SectionFeed } from "./section-feed";

/** undefined is "All". */
type FeedName = Section | undefined;

export function HomeScreen({
  route: { params },
}: ScreenProps<"Home">): ReactElement {
  // Not kept in params, because changing those renders every navigator.
  const [feed, selectFeed] = useState<FeedName>(params?.section);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    selectFeed(params?.section);
  }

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
        <Masthead {...mastheadLayout} hasDate={hasSettled} />
        <ChipRow<FeedName>
          options={SECTION_OPTIONS}
          selectedValue={feed}
          onSelect={selectFeed}
        />
      </CollapsibleHeader>

      <SectionFeed
        section={feed}
        headerCollapse={headerCollapse}
        onSettled={handleSettled}
      />
    </View>
  );
}
