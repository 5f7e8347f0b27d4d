import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/regions/projection";

import { convertScreenToMap, panCamera, zoomCamera } from "./camera";
import type { MapCamera } from "./use-map-camera";

/** Below the 8 points at which Android's ScrollView takes the touch. */
const PAN_THRESHOLD = 6;

interface MapGestureOptions extends Pick<
  MapCamera,
  "limits" | "liveCamera" | "commitCamera"
> {
  /** When true, a one-finger vertical drag scrolls the page instead. */
  isPageScrollAllowed: boolean;
  onTap: (mapPoint: Point, zoom: number) => void;
}

/** Every callback is a worklet. Only a tap or a gesture's end calls into React. */
function createMapGesture(
  {
    limits,
    liveCamera,
    commitCamera,
    isPageScrollAllowed,
    onTap,
  }: MapGestureOptions,
  focalPoint: SharedValue<Point>,
): ComposedGesture {
  const { viewport } = limits;

  const finishGesture = (): void => {
    "worklet";
    scheduleOnRN(commitCamera, liveCamera.get());
  };

  function createPanGesture(): PanGesture {
    return Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        const offset = { x: changeX, y: changeY };
        liveCamera.set(panCamera(liveCamera.get(), offset, limits));
      })
      .onEnd(finishGesture);
  }

  const oneFingerPan = createPanGesture().withTestId("map-pan").maxPointers(1);
  if (isPageScrollAllowed) {
    oneFingerPan.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]);
  } else {
    oneFingerPan.minDistance(PAN_THRESHOLD);
  }

  // It activates at once, so that the page cannot scroll under a pinch.
  const twoFingerPan = createPanGesture()
    .minPointers(2)
    .minDistance(0)
    .averageTouches(true);

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    // Unlike focalX and focalY, touches are relative to the view everywhere.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      focalPoint.set({
        x: (first.x + second.x) / 2,
        y: (first.y + second.y) / 2,
      });
    })
    .onChange(({ scaleChange }) => {
      const camera = liveCamera.get();
      const focus = convertScreenToMap(focalPoint.get(), { camera, viewport });
      liveCamera.set(zoomCamera(camera, scaleChange, focus, limits));
    })
    .onEnd(finishGesture);

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x, y }) => {
      const camera = liveCamera.get();
      const mapPoint = convertScreenToMap({ x, y }, { camera, viewport });
      scheduleOnRN(onTap, mapPoint, camera.zoom);
    });

  return Gesture.Race(
    Gesture.Simultaneous(pinch, oneFingerPan, twoFingerPan),
    tap,
  );
}

/** The transparent view above the drawing that takes every touch. */
export const GestureSurface = memo(function GestureSurface({
  label,
  limits,
  liveCamera,
  commitCamera,
  isPageScrollAllowed,
  onTap,
}: MapGestureOptions & { label: string }): ReactElement {
  const { width, height } = limits.viewport;
  const focalPoint = useSharedValue({ x: width / 2, y: height / 2 });
  const gesture = createMapGesture(
    { limits, liveCamera, commitCamera, isPageScrollAllowed, onTap },
    focalPoint,
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={limits.viewport}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
