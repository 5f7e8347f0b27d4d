import { FlashList } from "@shopify/flash-list";
import { cx } from "class-variance-authority";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import type { RegionShape } from "@/regions/region-shape";
import { getRegionName, type RegionKind } from "@/regions/regions";

import { RegionRow } from "./region-row";
import { createRegionSearch } from "./search-regions";
import type { ArticleCounts } from "./use-article-counts";

interface RegionSearchSheetProps {
  kind: RegionKind;
  shapes: RegionShape[];
  counts: ArticleCounts | undefined;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function RegionSearchSheet({
  kind,
  shapes,
  counts,
  onSelect,
  onClose,
}: RegionSearchSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const searchRegions = useMemo(
    () =>
      createRegionSearch(
        kind,
        shapes.map(({ code }) => code),
      ),
    [kind, shapes],
  );
  const matches = searchRegions(query);

  const selectRegion = useCallback(
    (code: string) => {
      onClose();
      onSelect(code);
    },
    [onClose, onSelect],
  );

  return (
    <BottomSheet
      isExpanded
      isScrollable={false}
      title={translate(`map.${kind}.showAll`)}
      onClose={onClose}
      header={
        <SearchField
          label={translate(`map.${kind}.search`)}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <FlashList
        // A new query starts at the top.
        key={query}
        testID="region-search"
        data={matches}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, matchedName }, index }) => (
          <View
            className={cx(
              "mx-4 bg-surface",
              index === 0 && "rounded-t-card",
              index === matches.length - 1 && "rounded-b-card",
            )}
          >
            <RegionRow
              shape={shapes.find((shape) => shape.code === code)!}
              name={getRegionName(kind, code)!}
              matchedName={matchedName}
              count={counts?.get(code) || undefined}
              isFirst={index === 0}
              onSelect={selectRegion}
            />
          </View>
        )}
        ListEmptyComponent={
          <Text color="muted" align="center" className="py-8">
            {translate("common.noMatches")}
          </Text>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      />
    </BottomSheet>
  );
}
