import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { PullToRefresh } from "./pull-to-refresh";
import { useBottomPadding } from "./use-bottom-padding";

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolling content with the page gutter and the gap between cards. */
export function ScreenScrollView({
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding();
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View className="grow gap-2.5 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
