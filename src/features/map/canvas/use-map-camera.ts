import {
  type Dispatch,
  type SetStateAction,
  useCallback,
  useMemo,
} from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Bounds } from "@/regions/geometry";

import {
  type Camera,
  type CameraLimits,
  clampCamera,
  fitCamera,
  isSameCamera,
  type Viewport,
} from "./camera";

const TRANSITION = { duration: 200, easing: Easing.out(Easing.ease) };

export interface MapArea {
  /** The camera cannot leave these bounds. */
  bounds: Bounds;
  initialBounds: Bounds;
  maxZoom: number;
  /** The edge where the zoom buttons hide no region of the initial view. */
  controlsEdge: "top" | "bottom";
}

export interface MapCamera {
  limits: CameraLimits;
  initialCamera: Camera;
  /** Changes on the UI thread in each frame of a gesture. */
  liveCamera: SharedValue<Camera>;
  /** The camera that React has drawn. It changes when a gesture ends. */
  camera: Camera;
  commitCamera: (camera: Camera) => void;
  animateCamera: (target: Camera) => void;
}

/** The camera that the reader chose, which is undefined in the initial view. */
export type MovedCameraState = [
  Camera | undefined,
  Dispatch<SetStateAction<Camera | undefined>>,
];

/** area and viewport must keep their values while the caller is mounted. */
export function useMapCamera(
  area: MapArea,
  viewport: Viewport,
  [movedCamera, setMovedCamera]: MovedCameraState,
): MapCamera {
  const { limits, initialCamera } = useMemo(() => {
    const { bounds, initialBounds, maxZoom } = area;
    const minZoom = fitCamera(bounds, viewport).zoom;
    return {
      limits: { viewport, bounds, minZoom, maxZoom },
      initialCamera: fitCamera(initialBounds, viewport),
    };
  }, [area, viewport]);
  // movedCamera can come from a viewport with other limits.
  const camera = useMemo(
    () => (movedCamera ? clampCamera(movedCamera, limits) : initialCamera),
    [movedCamera, limits, initialCamera],
  );
  const liveCamera = useSharedValue(camera);

  const commitCamera = useCallback(
    (nextCamera: Camera) =>
      setMovedCamera((current) => {
        if (isSameCamera(nextCamera, initialCamera)) return undefined;
        // The simultaneous gestures of one pinch all end with the same camera.
        return current && isSameCamera(current, nextCamera)
          ? current
          : nextCamera;
      }),
    [initialCamera, setMovedCamera],
  );

  return useMemo(
    () => ({
      limits,
      initialCamera,
      liveCamera,
      camera,
      commitCamera,
      animateCamera(target) {
        commitCamera(target);
        liveCamera.set(withTiming({ ...target }, TRANSITION));
      },
    }),
    [limits, initialCamera, liveCamera, camera, commitCamera],
  );
}
