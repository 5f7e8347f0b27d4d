import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { PagedListState } from "@/hooks/use-paged-list";
import { translate } from "@/i18n/translate";

import { CardList } from "./card-list";
import { PagedListFooter } from "./paged-list-footer";
import { QueryStateView } from "./query-state-view";

interface PagedListProps<Item> {
  state: PagedListState<Item>;
  renderCard: (item: Item, index: number) => ReactElement;
  /** Only cards of the same type share a recycled view. */
  getCardType?: (item: Item, index: number) => string;
  skeleton: ReactNode;
  emptyView: ReactNode;
  /** Called once the first rows are on the screen. */
  onFirstPaint?: () => void;
}

/** A usePagedList result in all its states, with refresh and endless paging. */
export function PagedList<Item extends { id: string }>({
  state,
  renderCard,
  getCardType,
  skeleton,
  emptyView,
  onFirstPaint,
}: PagedListProps<Item>): ReactElement {
  function renderList(items: Item[]): ReactNode {
    if (items.length === 0 && state.nextPageStatus === "ended")
      return emptyView;
    return (
      <View className="flex-1">
        <CardList
          testID="paged-list"
          data={items}
          keyExtractor={(item) => item.id}
          renderCard={renderCard}
          getItemType={getCardType}
          revision={state.revision}
          onLoad={onFirstPaint}
          onRefresh={state.refresh}
          onEndReached={() => {
            if (state.nextPageStatus === "available") state.loadNextPage();
          }}
          ListFooterComponent={
            <PagedListFooter
              status={state.nextPageStatus}
              onRetry={state.loadNextPage}
            />
          }
        />
        {state.hasNewItems && (
          <Button
            size="compact"
            icon={ArrowUp}
            label={translate("feed.newItems")}
            onPress={state.showNewItems}
            className="absolute top-2 self-center border-2 border-surface"
          />
        )}
      </View>
    );
  }

  return (
    <QueryStateView state={state} skeleton={skeleton}>
      {renderList}
    </QueryStateView>
  );
}
