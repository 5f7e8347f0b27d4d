import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { isLabelShown, type MapLabel } from "@/regions/map-label";
import type { Point } from "@/regions/projection";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

import {
  type Camera,
  getCameraTransform,
  getVisibleBounds,
  type MapFrame,
  type Viewport,
  zoomCamera,
} from "./camera";
import { GestureSurface } from "./gesture-surface";
import { type LabelColors, MapLabels } from "./map-labels";
import { MapMarks } from "./map-marks";
import {
  type MapArea,
  type MapCamera,
  type MovedCameraState,
  useMapCamera,
} from "./use-map-camera";
import { ZoomControls } from "./zoom-controls";

const BACKDROP_ZOOM_FACTOR = 1 / 3;
/** A label whose anchor is nearer to the edge, in screen points, would be cut in half. */
const LABEL_INSET = 7;

interface DrawingProps {
  /** The colour under the drawing. */
  background: ColorToken;
  /** Returns the Svg's children. It is called for the map and for its backdrop. */
  renderDrawing: (frame: MapFrame) => ReactNode;
}

interface MapCanvasProps extends DrawingProps {
  area: MapArea;
  viewport: Viewport;
  /** The Arabic description that a screen reader announces. */
  description: string;
  labels: MapLabel[];
  getLabelColors: (label: MapLabel) => LabelColors;
  onTap: (mapPoint: Point, zoom: number) => void;
  /** Returns views that stay in position above the map. */
  renderOverlay?: (camera: Camera) => ReactNode;
}

/**
 * Undoes the parent's animated transform for camera. This transform commits
 * together with the drawing, so the map does not jump when it is redrawn.
 */
function DrawingLayer({
  camera,
  initialCamera,
  background,
  children,
}: {
  camera: Camera;
  initialCamera: Camera;
  background: ColorToken;
  children: ReactNode;
}): ReactElement {
  const backgroundColor = useThemeColors()[background];
  const transform = getCameraTransform(camera, initialCamera);
  return (
    <View style={[styles.layer, { backgroundColor, transform }]}>
      {children}
    </View>
  );
}

/** A wider drawing, made after the sharp one, that fills what a gesture uncovers. */
function Backdrop({
  mapCamera: { camera, initialCamera, limits },
  background,
  renderDrawing,
}: DrawingProps & { mapCamera: MapCamera }): ReactElement | null {
  const deferredCamera = useDeferredValue<Camera | null>(camera, null);
  const frame = useMemo(
    () =>
      deferredCamera && {
        camera: zoomCamera(
          deferredCamera,
          BACKDROP_ZOOM_FACTOR,
          deferredCamera,
          limits,
        ),
        viewport: limits.viewport,
      },
    [deferredCamera, limits],
  );

  return (
    frame && (
      <DrawingLayer
        camera={frame.camera}
        initialCamera={initialCamera}
        background={background}
      >
        <Svg {...frame.viewport}>{renderDrawing(frame)}</Svg>
      </DrawingLayer>
    )
  );
}

function listVisibleLabels(labels: MapLabel[], frame: MapFrame): MapLabel[] {
  const { left, top, right, bottom } = getVisibleBounds(frame, -LABEL_INSET);
  return labels.filter(
    (label) =>
      isLabelShown(label, frame.camera.zoom) &&
      label.x > left &&
      label.x < right &&
      label.y > top &&
      label.y < bottom,
  );
}

function SizedMapCanvas({
  area,
  viewport,
  description,
  labels,
  background,
  renderDrawing,
  getLabelColors,
  onTap,
  renderOverlay,
  movedCameraState,
}: MapCanvasProps & { movedCameraState: MovedCameraState }): ReactElement {
  const mapCamera = useMapCamera(area, viewport, movedCameraState);
  const { camera, initialCamera, liveCamera, limits } = mapCamera;
  const frame = useMemo(() => ({ camera, viewport }), [camera, viewport]);
  const visibleLabels = useMemo(
    () => listVisibleLabels(labels, frame),
    [labels, frame],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform(initialCamera, liveCamera.get()),
  }));
  const isWholeAreaShown = camera.zoom <= limits.minZoom;

  return (
    <View testID="map-canvas" style={[viewport, styles.canvas]}>
      <Animated.View aria-hidden style={[styles.layers, animatedStyle]}>
        {!isWholeAreaShown && (
          <Backdrop
            mapCamera={mapCamera}
            background={background}
            renderDrawing={renderDrawing}
          />
        )}
        <DrawingLayer
          camera={camera}
          initialCamera={initialCamera}
          background={background}
        >
          <Svg {...viewport} testID="map-drawing">
            {renderDrawing(frame)}
            <MapMarks labels={visibleLabels} frame={frame} />
          </Svg>
          <MapLabels
            labels={visibleLabels}
            camera={camera}
            getLabelColors={getLabelColors}
          />
        </DrawingLayer>
      </Animated.View>
      <GestureSurface
        label={description}
        limits={limits}
        liveCamera={liveCamera}
        commitCamera={mapCamera.commitCamera}
        isPageScrollAllowed={isWholeAreaShown}
        onTap={onTap}
      />
      {renderOverlay?.(camera)}
      <ZoomControls mapCamera={mapCamera} edge={area.controlsEdge} />
    </View>
  );
}

/** A map with pinch, pan, tap and zoom buttons. It keeps its zoom and position when viewport changes. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { width, height } = props.viewport;
  const movedCameraState = useState<Camera>();
  return (
    <SizedMapCanvas
      key={`${width}x${height}`}
      {...props}
      movedCameraState={movedCameraState}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden" },
  layers: { flex: 1, pointerEvents: "none" },
  layer: {
    position: "absolute",
    width: "100%",
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
});
