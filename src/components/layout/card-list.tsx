import { useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { PullToRefresh } from "./pull-to-refresh";
import { useBottomPadding } from "./use-bottom-padding";

// Rows, and so their thumbnails, mount only this far beyond the viewport.
const DRAW_DISTANCE = 200;

interface CardListProps<Item> extends Omit<
  FlashListProps<Item>,
  "renderItem" | "onRefresh"
> {
  /** Must return a memoised component. Row views are recycled between items. */
  renderCard: (item: Item, index: number) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** The list scrolls to the top when this changes. */
  revision?: string;
}

/** A virtualised list with the page gutter and the gap between cards. */
export function CardList<Item>({
  renderCard,
  onRefresh,
  revision,
  ...props
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomPadding();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [revision]);

  return (
    <FlashList
      ref={listRef}
      renderItem={({ item, index }) => (
        <View className="px-4 pb-2.5">{renderCard(item, index)}</View>
      )}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
