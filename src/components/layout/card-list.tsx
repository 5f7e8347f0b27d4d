import { useScrollToTop } from "@react-navigation/native";
import {
  AnimatedFlashList,
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import {
  type ReactElement,
  type RefObject,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { Animated, StyleSheet, View, type ViewProps } from "react-native";

import type { HeaderCollapse } from "./collapsible-header";
import { PullToRefresh } from "./pull-to-refresh";
import { useBottomPadding } from "./use-bottom-padding";

// Rows, and so their thumbnails, mount only this far beyond the viewport.
const DRAW_DISTANCE = 200;
// FlashList mounts the first screen in batches, with one commit each.
const FIRST_SCREEN_BATCHES = { initialDrawBatchSize: 4 };
const CARD_GAP = 10;
const NO_SCROLL_ANCHORING = { disabled: true };

interface CardListProps<Item> extends Omit<
  FlashListProps<Item>,
  "renderItem" | "onRefresh"
> {
  /** Must return a memoised component. Row views are recycled between items. */
  renderCard: (item: Item, index: number) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** The list scrolls to the top when this changes. */
  revision?: string;
  headerCollapse?: HeaderCollapse;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** The cell itself has the gutter and the gap, which saves a view in each row. */
function CardCell({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.cell]} />;
}

/** For a card that has nothing to show. It cancels the gap under its cell. */
export function EmptyCard(): ReactElement {
  return <View style={styles.emptyCard} />;
}

/** A virtualised list with the page gutter and the gap between cards. */
export function CardList<Item>({
  renderCard,
  onRefresh,
  onScroll,
  revision,
  headerCollapse,
  listRef: callerListRef,
  ...props
}: CardListProps<Item>): ReactElement {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const listRef = callerListRef ?? ownListRef;
  const paddingBottom = useBottomPadding();
  const { height: paddingTop, scrollOffset } = headerCollapse ?? {};

  useScrollToTop(listRef);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset())
      listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, revision]);
  useEffect(() => () => scrollOffset?.setValue(0), [scrollOffset]);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => renderCard(item, index),
    [renderCard],
  );
  const handleScroll = useMemo(
    () =>
      scrollOffset
        ? Animated.event(
            [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
            { useNativeDriver: true, listener: onScroll },
          )
        : onScroll,
    [onScroll, scrollOffset],
  );
  const List = (
    scrollOffset ? AnimatedFlashList : FlashList
  ) as typeof FlashList;

  return (
    <List
      ref={listRef}
      renderItem={renderItem}
      CellRendererComponent={CardCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_SCREEN_BATCHES}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop, paddingBottom }}
      onScroll={handleScroll}
      refreshControl={
        onRefresh && (
          <PullToRefresh
            onRefresh={onRefresh}
            progressViewOffset={paddingTop}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 16, paddingBottom: CARD_GAP },
  emptyCard: { height: 1, marginBottom: -CARD_GAP },
});
