import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import type { RegionShape } from "@/regions/region-shape";
import type { RegionKind } from "@/regions/regions";

import { RegionRow } from "./region-row";
import { type ArticleCounts, SUDAN_CODE } from "./use-article-counts";

const ROW_COUNT = 6;

interface RegionListProps {
  kind: RegionKind;
  shapes: RegionShape[];
  counts: ArticleCounts | undefined;
  selectedCode: string | undefined;
  onSelect: (code: string) => void;
}

/** The map's destinations, most active first. Screen readers use this list. */
export function RegionList({
  kind,
  shapes,
  counts,
  selectedCode,
  onSelect,
}: RegionListProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getCount = ({ code }: RegionShape): number => counts?.get(code) ?? 0;
  const describeCount = (shape: RegionShape): string =>
    translate("map.weeklyCount", { count: getCount(shape) });
  const sortedShapes = shapes
    .filter(({ code }) => code !== SUDAN_CODE)
    .sort((first, second) => getCount(second) - getCount(first));

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center">
        <Text role="heading" variant="sectionTitle" className="flex-1">
          {translate(`map.${kind}.listTitle`)}
        </Text>
        <Button
          variant="plain"
          size="compact"
          icon={Search}
          label={translate(`map.${kind}.showAll`)}
          onPress={() => setIsSheetOpen(true)}
          className="-me-3"
        />
      </View>
      <RowGroup>
        {sortedShapes.slice(0, ROW_COUNT).map((shape) => (
          <RegionRow
            key={shape.code}
            shape={shape}
            detail={counts && describeCount(shape)}
            onPress={() => onSelect(shape.code)}
          />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={translate(`map.${kind}.showAll`)}
          searchLabel={translate(`map.${kind}.search`)}
          options={sortedShapes.map((shape) => ({
            value: shape.code,
            label: shape.nameAr,
            detail: getCount(shape) > 0 ? describeCount(shape) : undefined,
          }))}
          selectedValue={selectedCode}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
