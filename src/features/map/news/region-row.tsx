import { cx } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";
import type { RegionShape } from "@/regions/region-shape";
import { useThemeColors } from "@/theme/theme-provider";

const TILE_SIZE = 44;
/** The share of the tile's side that the mainland spans. */
const TILE_FILL = 0.68;

const RegionSilhouette = memo(function RegionSilhouette({
  shape,
}: {
  shape: RegionShape;
}): ReactElement {
  const colors = useThemeColors();
  const { left, top, right, bottom } = shape.mainlandBounds;
  const side = Math.max(right - left, bottom - top) / TILE_FILL;
  const viewBox = [
    (left + right - side) / 2,
    (top + bottom - side) / 2,
    side,
    side,
  ]
    .map((units) => units * shape.stepsPerUnit)
    .join(" ");

  return (
    <View className="overflow-hidden rounded-control bg-blue-container">
      <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={viewBox}>
        <Path d={shape.pathData} fill={colors["map-4"]} />
      </Svg>
    </View>
  );
});

interface RegionRowProps {
  shape: RegionShape;
  name: string;
  /** The town or other name that a search matched. */
  matchedName?: string;
  /** This week's articles. Undefined when there are no counts. */
  count: number | undefined;
  isFirst: boolean;
  onSelect: (code: string) => void;
}

export const RegionRow = memo(function RegionRow({
  shape,
  name,
  matchedName,
  count,
  isFirst,
  onSelect,
}: RegionRowProps): ReactElement {
  const details = [
    matchedName,
    count !== undefined && translate("map.weeklyCount", { count }),
  ].filter(Boolean);

  return (
    <Touchable
      label={[name, ...details].join("، ")}
      onPress={() => onSelect(shape.code)}
      className={cx(
        "flex-row items-center gap-3 px-3 py-2.5",
        !isFirst && "border-t border-border",
      )}
    >
      <RegionSilhouette shape={shape} />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted">
            {details.join(" · ")}
          </Text>
        )}
      </View>
      <Icon icon="chevron-left" color="muted" size={18} />
    </Touchable>
  );
});
