import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import type { RegionShape } from "@/regions/region-shape";
import { getRegionName, type RegionKind } from "@/regions/regions";

import { RegionRow } from "./region-row";
import { RegionSearchSheet } from "./region-search-sheet";
import { type ArticleCounts, SUDAN_CODE } from "./use-article-counts";

const ROW_COUNT = 5;

interface RegionListProps {
  kind: RegionKind;
  shapes: RegionShape[];
  counts: ArticleCounts | undefined;
  onSelect: (code: string) => void;
}

/** Most countries have no articles, so only the others are sorted. */
function sortByCount(
  shapes: RegionShape[],
  counts: ArticleCounts = new Map(),
): RegionShape[] {
  return shapes
    .filter(({ code }) => counts.get(code))
    .sort((first, second) => counts.get(second.code)! - counts.get(first.code)!)
    .concat(
      shapes.filter(({ code }) => !counts.get(code) && code !== SUDAN_CODE),
    );
}

/** The map's destinations, most active first. Screen readers use this list. */
export const RegionList = memo(function RegionList({
  kind,
  shapes,
  counts,
  onSelect,
}: RegionListProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortedShapes = sortByCount(shapes, counts);

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center">
        <Text role="heading" variant="sectionTitle" className="flex-1">
          {translate(`map.${kind}.listTitle`)}
        </Text>
        <Button
          variant="plain"
          size="compact"
          icon="search"
          label={translate(`map.${kind}.showAll`)}
          onPress={() => setIsSheetOpen(true)}
          className="-me-3"
        />
      </View>
      <Card>
        {sortedShapes.slice(0, ROW_COUNT).map((shape, index) => (
          <RegionRow
            // New counts and the other map reuse the rows' native views.
            key={index}
            shape={shape}
            name={getRegionName(kind, shape.code)!}
            count={counts && (counts.get(shape.code) ?? 0)}
            isFirst={index === 0}
            onSelect={onSelect}
          />
        ))}
      </Card>
      {isSheetOpen && (
        <RegionSearchSheet
          kind={kind}
          shapes={sortedShapes}
          counts={counts}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});
