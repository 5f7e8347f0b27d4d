import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { translate } from "@/i18n/translate";
import encodedLabels from "@/regions/generated/control-labels.json";
import { findTappedTown } from "@/regions/hit-test";
import { decodeLabels, type MapLabel } from "@/regions/map-label";
import type { Point } from "@/regions/projection";
import { SUDAN_SHAPE } from "@/regions/sudan-shapes";
import { SUDAN_TOWNS } from "@/regions/towns";

import {
  convertMapToScreen,
  type MapFrame,
  type Viewport,
} from "../canvas/camera";
import { MapCanvas } from "../canvas/map-canvas";
import type { LabelColors } from "../canvas/map-labels";
import type { MapArea } from "../canvas/use-map-camera";
import { ControlDrawing } from "./control-drawing";
import type { PartyPaint } from "./party-paint";
import type { ZoneGroup } from "./project-zones";
import { ScaleBar } from "./scale-bar";
import { TownCard } from "./town-card";

const LABELS = decodeLabels(encodedLabels);

/** In map units. The margins let the border clear the date and the scale bar. */
const BOUNDS = {
  ...SUDAN_SHAPE.bounds,
  top: SUDAN_SHAPE.bounds.top - 2.4,
  bottom: SUDAN_SHAPE.bounds.bottom + 0.8,
};
const AREA: MapArea = {
  bounds: BOUNDS,
  initialBounds: BOUNDS,
  maxZoom: 250,
  controlsEdge: "top",
};

/** On a shorter map, a scale bar above the town's card would lie under the zoom buttons. */
const MIN_TALL_HEIGHT = 320;
/** With its margin. The card moves to the top when it would hide its town. */
const MAX_CARD_HEIGHT = 130;

// A pill holds the same name in a larger and bolder font.
const PILL_TEXT_SCALE = 1.2;
const PILL_PADDING = 9;
const PILL_HEIGHT = 21;
const PILL_GAP = 10;

function getLabelColors({ style }: MapLabel): LabelColors {
  switch (style) {
    case "selectedTown":
      return { color: "on-primary", fill: "primary" };
    case "water":
      return { color: "map-water-text", fill: "map-land" };
    case "neighbor":
      return { color: "muted", fill: "map-neighbor" };
    case "state":
      return { color: "muted", fill: "map-land" };
    default:
      return { color: "foreground", fill: "map-land" };
  }
}

/** A pill on label's side of the dot, which shows at every zoom. */
function createSelectedLabel(label: MapLabel): MapLabel {
  const width = Math.round(label.width * PILL_TEXT_SCALE) + 2 * PILL_PADDING;
  return {
    ...label,
    style: "selectedTown",
    width,
    height: PILL_HEIGHT,
    offsetX: Math.sign(label.offsetX) * (width / 2 + PILL_GAP),
    offsetY: label.offsetX
      ? 0
      : Math.sign(label.offsetY) * (PILL_HEIGHT / 2 + PILL_GAP),
    minZoom: 0,
    maxZoom: Infinity,
  };
}

export interface ZoneViewProps {
  zoneGroups: ZoneGroup[];
  paints: PartyPaint[];
  onOpenState: (code: string) => void;
}

/** Fills its parent. */
export const ControlMap = memo(function ControlMap({
  zoneGroups,
  paints,
  onOpenState,
}: ZoneViewProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport>();
  const [tappedLabel, setTappedLabel] = useState<MapLabel>();
  const town = SUDAN_TOWNS.find(({ id }) => id === tappedLabel?.targetId);
  const labels = useMemo(
    () =>
      tappedLabel
        ? [
            ...LABELS.filter(
              ({ targetId }) => targetId !== tappedLabel.targetId,
            ),
            createSelectedLabel(tappedLabel),
          ]
        : LABELS,
    [tappedLabel],
  );
  const selectTappedTown = useCallback(
    (mapPoint: Point, zoom: number) =>
      setTappedLabel(findTappedTown(LABELS, mapPoint, zoom)),
    [],
  );

  function updateViewport({ nativeEvent }: LayoutChangeEvent): void {
    const width = Math.ceil(nativeEvent.layout.width);
    const height = Math.ceil(nativeEvent.layout.height);
    // A screen that another one covers can measure 0.
    const isNewSize = width !== viewport?.width || height !== viewport.height;
    if (isNewSize && width > 0 && height > 0) setViewport({ width, height });
  }

  function renderOverlay(frame: MapFrame): ReactElement {
    const { height } = frame.viewport;
    const isTownUnderCard =
      tappedLabel &&
      convertMapToScreen(tappedLabel, frame).y > height - MAX_CARD_HEIGHT;
    const hasScaleBar = !town || isTownUnderCard || height >= MIN_TALL_HEIGHT;
    return (
      <View style={styles.overlay}>
        {hasScaleBar && <ScaleBar camera={frame.camera} />}
        {town && (
          <View style={isTownUnderCard && styles.raisedCard}>
            <TownCard
              town={town}
              zoneGroups={zoneGroups}
              paints={paints}
              onOpenState={onOpenState}
              onClose={() => setTappedLabel(undefined)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <View testID="control-map" style={styles.map} onLayout={updateViewport}>
      {viewport && (
        <MapCanvas
          area={AREA}
          viewport={viewport}
          description={translate("map.control.mapLabel")}
          background="map-sea"
          renderDrawing={(frame) => (
            <ControlDrawing
              zoneGroups={zoneGroups}
              paints={paints}
              frame={frame}
            />
          )}
          labels={labels}
          getLabelColors={getLabelColors}
          onTap={selectTappedTown}
          renderOverlay={(camera) => renderOverlay({ camera, viewport })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  overlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    justifyContent: "flex-end",
    gap: 8,
    padding: 8,
    pointerEvents: "box-none",
  },
  // Under the date, and beside the zoom buttons.
  raisedCard: { position: "absolute", top: 68, start: 8, end: 62 },
});
