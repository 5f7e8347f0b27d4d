import type { FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { PagedListState } from "@/hooks/use-paged-list";
import { translate } from "@/i18n/translate";

import { CardList } from "./card-list";
import { CollapsibleHeader, type HeaderCollapse } from "./collapsible-header";
import { OfflineBanner } from "./offline-banner";
import { PagedListFooter } from "./paged-list-footer";
import { QueryStateView } from "./query-state-view";

// Up to this offset the first card is in view, so the reader has not scrolled.
const MAX_RESTING_OFFSET = 40;

interface PagedListProps<Item> {
  state: PagedListState<Item>;
  /** Memoise the functions and elements, so that only new data renders the list. */
  renderCard: (item: Item, index: number) => ReactElement;
  /** Only cards of the same type share a recycled view. */
  getCardType?: (item: Item, index: number) => string;
  skeleton: ReactNode;
  emptyView: ReactNode;
  /** Scrolls with the rows, and stands above every other state. */
  header?: ReactElement;
  /** Replaces the paging footer. Reaching the end then loads nothing. */
  footer?: ReactElement;
  headerCollapse?: HeaderCollapse;
  /** Called once the first rows are on the screen. */
  onFirstPaint?: () => void;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

/**
 * A usePagedList result in all its states, with refresh and endless paging.
 * New items appear by themselves, or behind a pill once the reader has scrolled.
 */
export function PagedList<Item extends { id: string }>({
  state,
  renderCard,
  getCardType,
  skeleton,
  emptyView,
  header,
  footer,
  headerCollapse,
  onFirstPaint,
}: PagedListProps<Item>): ReactElement {
  const { data, revision, nextPageStatus, hasNewItems, showNewItems } = state;
  const hasRows = !!data && (data.length > 0 || nextPageStatus !== "ended");
  const listRef = useRef<FlashListRef<Item>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  if (hasScrolled && !hasRows) setHasScrolled(false);

  const stateRef = useRef(state);
  useLayoutEffect(() => {
    stateRef.current = state;
    if (hasNewItems && !hasScrolled) showNewItems();
  });

  const list = useMemo(() => {
    const loadNextPage = (): void => stateRef.current.loadNextPage();
    return (
      <CardList
        testID="paged-list"
        listRef={listRef}
        data={data}
        keyExtractor={getItemId}
        renderCard={renderCard}
        getItemType={getCardType}
        revision={revision}
        headerCollapse={headerCollapse}
        onLoad={onFirstPaint}
        onRefresh={() => stateRef.current.refresh()}
        onScroll={({ nativeEvent }) =>
          setHasScrolled(nativeEvent.contentOffset.y > MAX_RESTING_OFFSET)
        }
        onEndReached={() => {
          if (!footer && nextPageStatus === "available") loadNextPage();
        }}
        ListHeaderComponent={header}
        ListFooterComponent={
          footer ?? (
            <PagedListFooter status={nextPageStatus} onRetry={loadNextPage} />
          )
        }
      />
    );
  }, [
    data,
    footer,
    getCardType,
    header,
    headerCollapse,
    nextPageStatus,
    onFirstPaint,
    renderCard,
    revision,
  ]);

  if (!hasRows) {
    const stateView = (
      <QueryStateView state={state} skeleton={skeleton}>
        {() => emptyView}
      </QueryStateView>
    );
    return (
      <View className="flex-1" style={{ paddingTop: headerCollapse?.height }}>
        {header ? (
          <ScrollView contentContainerClassName="grow">
            {header}
            {stateView}
          </ScrollView>
        ) : (
          stateView
        )}
      </View>
    );
  }

  // The pill's strip moves the list down, so an equal scroll keeps its rows still.
  function compensateForPill({ nativeEvent }: LayoutChangeEvent): void {
    listRef.current?.scrollToOffset({
      offset:
        listRef.current.getAbsoluteLastScrollOffset() +
        nativeEvent.layout.height,
      animated: false,
    });
  }

  const hasPill = hasNewItems && hasScrolled;
  const notices = (state.failure || hasPill) && (
    <>
      {hasPill && (
        <View className="items-center pb-2" onLayout={compensateForPill}>
          <Button
            size="compact"
            icon="arrow-up"
            label={translate("feed.newItems")}
            onPress={() => {
              showNewItems();
              listRef.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        </View>
      )}
      <OfflineBanner state={state} />
    </>
  );

  return (
    <>
      {notices && headerCollapse ? (
        <CollapsibleHeader collapse={headerCollapse} isExtension>
          {notices}
        </CollapsibleHeader>
      ) : (
        notices
      )}
      {list}
    </>
  );
}
