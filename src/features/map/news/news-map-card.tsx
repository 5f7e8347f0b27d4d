import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
} from "react";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { translate } from "@/i18n/translate";
import { findTappedRegion } from "@/regions/hit-test";
import type { MapLabel } from "@/regions/map-label";
import type { Point } from "@/regions/projection";
import type { RegionKind } from "@/regions/regions";
import { useThemeColors } from "@/theme/theme-provider";

import type { MapFrame } from "../canvas/camera";
import { MapCanvas } from "../canvas/map-canvas";
import { MapPath } from "../canvas/map-path";
import { RegionDrawing } from "./region-drawing";
import type { RegionMap } from "./region-map";
import { createFillLookup, getRegionLabelColors } from "./region-shading";
import { ShadeLegend } from "./shade-legend";
import type { ArticleCounts } from "./use-article-counts";

const PAGE_GUTTER = 16;
/** The map's height over its width, at which Sudan and its labels fill it. */
const COMPACT_HEIGHT_RATIO = 0.91;
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

interface NewsMapCardProps {
  kind: RegionKind;
  regionMap: RegionMap;
  counts: ArticleCounts | undefined;
  selectedCode: string | undefined;
  isCompact: boolean;
  /** Stands under the map, beside the legend. */
  action: ReactNode;
  onSelect: (code: string) => void;
}

export const NewsMapCard = memo(function NewsMapCard({
  kind,
  regionMap,
  counts,
  selectedCode,
  isCompact,
  action,
  onSelect,
}: NewsMapCardProps): ReactElement {
  const colors = useThemeColors();
  // The size is known before layout, so the first render draws the map.
  const windowSize = useWindowDimensions();
  const width = Math.round(windowSize.width - 2 * PAGE_GUTTER);
  const height = Math.round(
    Math.min(
      width * (isCompact ? COMPACT_HEIGHT_RATIO : 1),
      windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
    ),
  );
  const viewport = useMemo(() => ({ width, height }), [width, height]);

  const getFill = useMemo(() => createFillLookup(counts), [counts]);
  const getLabelColors = useCallback(
    (label: MapLabel) => getRegionLabelColors(label, getFill(label.targetId)),
    [getFill],
  );
  const selectTappedRegion = useCallback(
    (mapPoint: Point, zoom: number) => {
      const code = findTappedRegion(regionMap, mapPoint, zoom);
      if (code) onSelect(code);
    },
    [regionMap, onSelect],
  );

  const { shapes, labels } = regionMap;
  const selectedShape = shapes.find(({ code }) => code === selectedCode);

  function renderDrawing(frame: MapFrame): ReactElement {
    return (
      <>
        <RegionDrawing
          kind={kind}
          shapes={shapes}
          getFill={getFill}
          frame={frame}
        />
        {selectedShape && (
          <MapPath
            testID={`map-highlight-${selectedShape.code}`}
            path={selectedShape}
            frame={frame}
            stroke={colors.foreground}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return (
    <Card>
      <MapCanvas
        key={kind}
        area={regionMap}
        viewport={viewport}
        description={translate(`map.${kind}.mapLabel`)}
        background={kind === "state" ? "map-sea" : "surface"}
        renderDrawing={renderDrawing}
        labels={labels}
        getLabelColors={getLabelColors}
        onTap={selectTappedRegion}
      />
      {(counts || action) && (
        <View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1 border-t border-border px-3 py-2.5">
          {counts && <ShadeLegend hasRivers={kind === "state"} />}
          {action}
        </View>
      )}
    </Card>
  );
});
