import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { translate } from "@/i18n/translate";
import type { RegionKind } from "@/regions/regions";
import { SUDAN_OUTLINE } from "@/regions/sudan-shapes";
import { useThemeColors } from "@/theme/theme-provider";

import type { MapFrame } from "../canvas/camera";
import type { MapArea } from "../canvas/map-area";
import { MapCanvas } from "../canvas/map-canvas";
import { RingPath } from "../canvas/ring-path";
import { SudanSurroundings } from "../canvas/sudan-surroundings";
import { createFillLookup, getTextColorOn, SHADES } from "./region-shading";
import { ShadeLegend } from "./shade-legend";
import type { ArticleCounts } from "./use-article-counts";

const BORDER_WIDTHS = { state: 1.5, country: 0.8 };

interface NewsMapCardProps {
  kind: RegionKind;
  area: MapArea;
  counts: ArticleCounts | undefined;
  selectedCode: string | undefined;
  onSelect: (code: string) => void;
}

export function NewsMapCard({
  kind,
  area,
  counts,
  selectedCode,
  onSelect,
}: NewsMapCardProps): ReactElement {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const getFill = useMemo(() => createFillLookup(counts), [counts]);
  // One path for each shade, instead of a native view for each country.
  const shadeGroups = useMemo(
    () =>
      SHADES.map((shade) => ({
        shade,
        rings: area.shapes
          .filter(({ code }) => getFill(code) === shade)
          .flatMap(({ rings }) => rings),
      })).filter(({ rings }) => rings.length > 0),
    [area, getFill],
  );

  function renderDrawing(frame: MapFrame): ReactElement {
    return (
      <>
        {kind === "state" && <SudanSurroundings frame={frame} />}
        {shadeGroups.map(({ shade, rings }) => (
          <RingPath
            key={shade}
            testID={shade}
            rings={rings}
            frame={frame}
            fill={colors[shade]}
            stroke={colors.surface}
            strokeWidth={BORDER_WIDTHS[kind]}
          />
        ))}
        {kind === "country" && (
          <RingPath
            rings={SUDAN_OUTLINE}
            frame={frame}
            fill={colors["amber-container"]}
            stroke={colors["on-amber"]}
            strokeWidth={1.2}
          />
        )}
      </>
    );
  }

  return (
    <Card>
      <MapCanvas
        key={kind}
        area={area}
        label={translate(`map.${kind}.mapLabel`)}
        renderDrawing={renderDrawing}
        getLabelColor={(code) => getTextColorOn(getFill(code))}
        selectedCode={selectedCode}
        onSelect={onSelect}
      />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-border px-3 py-2.5">
        {counts && <ShadeLegend />}
        <Button
          variant="tonal"
          size="compact"
          icon={Layers}
          label={translate("map.control.title")}
          onPress={() => navigation.navigate("ControlMap")}
          className={counts ? undefined : "grow"}
        />
      </View>
    </Card>
  );
}
