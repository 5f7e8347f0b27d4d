import { FlashList } from "@shopify/flash-list";
import { cx } from "class-variance-authority";
import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useBottomPadding } from "@/components/layout/use-bottom-padding";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { translate } from "@/i18n/translate";
import { parseRings, type RegionShape } from "@/regions/region-shape";
import { getRegionName } from "@/regions/regions";
import { STATE_SHAPES } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import { fitCamera } from "../canvas/camera";
import { MapPath } from "../canvas/map-path";
import type { ZoneViewProps } from "./control-map";
import { PartySwatch } from "./party-paint";
import { listStateCoverage, type PartyCoverage } from "./zone-coverage";
import { ZoneFills } from "./zone-fills";

const THUMBNAIL_VIEWPORT = { width: 48, height: 48 };

function StateThumbnail({
  shape,
  zoneGroups,
  paints,
}: Omit<ZoneViewProps, "onOpenState"> & { shape: RegionShape }): ReactElement {
  const colors = useThemeColors();
  const frame = {
    camera: fitCamera(shape.mainlandBounds, THUMBNAIL_VIEWPORT, 2),
    viewport: THUMBNAIL_VIEWPORT,
  };
  return (
    <Svg {...THUMBNAIL_VIEWPORT}>
      <MapPath path={shape} frame={frame} fill={colors["map-land"]} />
      <ZoneFills
        zoneGroups={zoneGroups}
        paints={paints}
        clipRings={parseRings(shape)}
        frame={frame}
        edgeWidth={0.6}
      />
      <MapPath path={shape} frame={frame} stroke={colors["control-border"]} />
    </Svg>
  );
}

const StateRow = memo(function StateRow({
  stateIndex,
  coverage,
  zoneGroups,
  paints,
  onOpenState,
}: ZoneViewProps & {
  stateIndex: number;
  coverage: PartyCoverage[];
}): ReactElement {
  const shape = STATE_SHAPES[stateIndex]!;
  const name = getRegionName("state", shape.code)!;
  const lines = coverage.map(({ partyIndex, extent }) => ({
    paint: paints.at(partyIndex)!,
    extent: translate(`map.control.extent.${extent}`),
  }));
  const descriptions = lines.map(
    ({ paint, extent }) => `${paint.label}: ${extent}`,
  );

  return (
    <Touchable
      label={[name, ...descriptions].join("، ")}
      onPress={() => onOpenState(shape.code)}
      className={cx(
        "mx-4 flex-row items-center gap-3 bg-surface px-3 py-2.5",
        stateIndex === 0 ? "rounded-t-card" : "border-t border-border",
        stateIndex === STATE_SHAPES.length - 1 && "rounded-b-card",
      )}
    >
      <StateThumbnail shape={shape} zoneGroups={zoneGroups} paints={paints} />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        {lines.map(({ paint, extent }, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <PartySwatch paint={paint} />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption">{paint.label}</Text>
              <Text variant="caption" color="muted">
                {extent}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Icon icon="chevron-left" color="muted" size={18} />
    </Touchable>
  );
});

/** Each state with the parties that cover it, for readers who cannot see the map. */
export const ControlList = memo(function ControlList(
  props: ZoneViewProps,
): ReactElement {
  const paddingBottom = useBottomPadding();
  const { zoneGroups } = props;
  const stateCoverage = useMemo(
    () => listStateCoverage(zoneGroups),
    [zoneGroups],
  );

  return (
    <FlashList
      data={stateCoverage}
      renderItem={({ item, index }) => (
        <StateRow {...props} stateIndex={index} coverage={item} />
      )}
      contentContainerStyle={{ paddingBottom }}
    />
  );
});
