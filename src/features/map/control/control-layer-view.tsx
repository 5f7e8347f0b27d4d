import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ControlLayer } from "@/api/resources/control-layer";
import type { QueryState } from "@/hooks/use-resource";
import { translate } from "@/i18n/translate";
import { useThemeColors } from "@/theme/theme-provider";

import { ControlLegend } from "./control-legend";
import { ControlList } from "./control-list";
import { ControlMap } from "./control-map";
import { Disclaimer, LayerDate, StaleWarning } from "./layer-notices";
import { createPaints } from "./party-paint";
import { projectZones } from "./project-zones";

export type ControlView = "map" | "list";

interface ControlLayerViewProps {
  layer: ControlLayer;
  state: QueryState<unknown>;
  view: ControlView;
}

/** The date, the warnings and the legend are on screen whenever a zone is. */
export function ControlLayerView({
  layer,
  state,
  view,
}: ControlLayerViewProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  const zoneGroups = useMemo(() => projectZones(layer), [layer]);
  const paints = useMemo(
    () => createPaints(layer.parties, translate("map.control.noData"), colors),
    [layer, colors],
  );
  const onOpenState = useCallback(
    (code: string) =>
      navigation.navigate("RegionArticles", { kind: "state", code }),
    [navigation],
  );
  const zoneProps = { zoneGroups, paints, onOpenState };

  if (view === "list") {
    return (
      <>
        <StaleWarning updatedAt={layer.updatedAt} />
        <View className="gap-2 px-4 pb-2.5 pt-1">
          <LayerDate layer={layer} state={state} />
          <Disclaimer source={layer.sourceAr} />
        </View>
        <ControlList {...zoneProps} />
      </>
    );
  }

  return (
    <>
      <StaleWarning updatedAt={layer.updatedAt} />
      <View className="flex-1 border-y border-border bg-map-neighbor">
        <View style={styles.date}>
          <LayerDate layer={layer} state={state} />
        </View>
        <ControlMap {...zoneProps} />
      </View>
      <View
        className="gap-1.5 bg-surface px-4 pt-2"
        style={{ paddingBottom: insets.bottom + 8 }}
      >
        <ControlLegend paints={paints} />
        <Disclaimer source={layer.sourceAr} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // It precedes the map in reading order, and leaves room for the zoom buttons.
  date: {
    position: "absolute",
    zIndex: 1,
    width: "100%",
    alignItems: "flex-start",
    paddingTop: 8,
    paddingStart: 8,
    paddingEnd: 62,
    pointerEvents: "box-none",
  },
});
