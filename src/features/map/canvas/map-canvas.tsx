import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
} from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { findTappedShape } from "@/regions/hit-test";
import type { Point } from "@/regions/projection";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-provider";

import {
  type Camera,
  getCameraTransform,
  getPanRange,
  isSameCamera,
  type MapFrame,
  type Viewport,
  zoomCamera,
} from "./camera";
import type { MapArea } from "./map-area";
import { MapLabels } from "./map-labels";
import { RingPath } from "./ring-path";
import { useMapCamera } from "./use-map-camera";
import { useMapGesture } from "./use-map-gesture";
import { useMapViewport } from "./use-map-viewport";
import { ZoomControls } from "./zoom-controls";

const BACKDROP_ZOOM_FACTOR = 1 / 3;

interface MapCanvasProps {
  area: MapArea;
  /** The Arabic description that a screen reader announces. */
  label: string;
  /** Returns the Svg's children. It is called for the map and for its backdrop. */
  renderDrawing: (frame: MapFrame) => ReactNode;
  getLabelColor?: (code: string) => ColorToken;
  selectedCode: string | undefined;
  onSelect: (code: string) => void;
}

interface DrawingLayerProps {
  camera: Camera;
  initialCamera: Camera;
  children: ReactNode;
}

/**
 * Undoes the parent's animated transform for camera. This transform commits
 * together with the drawing, so the map does not jump when it is redrawn.
 */
function DrawingLayer({
  camera,
  initialCamera,
  children,
}: DrawingLayerProps): ReactElement {
  return (
    <View
      className="absolute inset-0 bg-surface"
      style={{ transform: getCameraTransform(camera, initialCamera) }}
    >
      {children}
    </View>
  );
}

function SizedMapCanvas({
  area,
  viewport,
  label,
  renderDrawing,
  getLabelColor,
  selectedCode,
  onSelect,
}: MapCanvasProps & { viewport: Viewport }): ReactElement {
  const colors = useThemeColors();
  const mapCamera = useMapCamera(area, viewport);
  const { camera, initialCamera, liveCamera, limits } = mapCamera;
  const frame = useMemo(() => ({ camera, viewport }), [camera, viewport]);

  // A wider drawing, made after the sharp one, fills what a gesture uncovers.
  const deferredCamera = useDeferredValue<Camera | null>(camera, null);
  const backdropFrame = useMemo(() => {
    if (!deferredCamera || deferredCamera.zoom <= limits.minZoom) return null;
    return {
      camera: zoomCamera(
        deferredCamera,
        BACKDROP_ZOOM_FACTOR,
        deferredCamera,
        limits,
      ),
      viewport,
    };
  }, [deferredCamera, limits, viewport]);

  const onTap = useCallback(
    (mapPoint: Point, zoom: number) => {
      const shape = findTappedShape(area.shapes, mapPoint, zoom);
      if (shape) onSelect(shape.code);
    },
    [area, onSelect],
  );
  const isPageScrollAllowed =
    isSameCamera(camera, initialCamera) ||
    getPanRange(camera.zoom, limits).y * camera.zoom < 1;
  const gesture = useMapGesture({ ...mapCamera, isPageScrollAllowed, onTap });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getCameraTransform(initialCamera, liveCamera.get()),
  }));
  const selectedShape = area.shapes.find(({ code }) => code === selectedCode);

  return (
    <View style={{ touchAction: isPageScrollAllowed ? "pan-y" : "none" }}>
      <GestureHandlerRootView style={viewport}>
        <GestureDetector gesture={gesture} touchAction="auto">
          <View
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            style={{ ...viewport, direction: "ltr", overflow: "hidden" }}
          >
            <Animated.View aria-hidden style={[styles.layers, animatedStyle]}>
              {backdropFrame && (
                <DrawingLayer
                  camera={backdropFrame.camera}
                  initialCamera={initialCamera}
                >
                  <Svg {...viewport}>{renderDrawing(backdropFrame)}</Svg>
                </DrawingLayer>
              )}
              <DrawingLayer camera={camera} initialCamera={initialCamera}>
                <Svg {...viewport} testID="map-drawing">
                  {renderDrawing(frame)}
                  {selectedShape && (
                    <RingPath
                      testID={`map-highlight-${selectedShape.code}`}
                      rings={selectedShape.rings}
                      frame={frame}
                      stroke={colors.foreground}
                      strokeWidth={2.5}
                    />
                  )}
                </Svg>
                <MapLabels
                  shapes={area.shapes}
                  frame={frame}
                  getLabelColor={getLabelColor}
                />
              </DrawingLayer>
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <ZoomControls mapCamera={mapCamera} edge={area.controlsEdge} />
    </View>
  );
}

/** A map as wide as a card, with pinch, pan, tap and zoom buttons. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const viewport = useMapViewport();
  return (
    <SizedMapCanvas
      // The camera starts again when the window changes size.
      key={`${viewport.width}x${viewport.height}`}
      viewport={viewport}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: "none" },
});
