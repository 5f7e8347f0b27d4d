import { useCallback, useMemo, useState } from "react";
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

export function useMapCamera(area: MapArea, viewport: Viewport): MapCamera {
  const { limits, initialCamera } = useMemo(() => {
    const { bounds, initialBounds, maxZoom } = area;
    const minZoom = fitCamera(bounds, viewport).zoom;
    return {
      limits: { viewport, bounds, minZoom, maxZoom },
      initialCamera: fitCamera(initialBounds, viewport),
    };
  }, [area, viewport]);
  const liveCamera = useSharedValue(initialCamera);
  const [camera, setCamera] = useState(initialCamera);

  // The simultaneous gestures of one pinch all end with the same camera.
  const commitCamera = useCallback(
    (nextCamera: Camera) =>
      setCamera((current) =>
        isSameCamera(current, nextCamera) ? current : nextCamera,
      ),
    [],
  );

  return useMemo(
    () => ({
      limits,
      initialCamera,
      liveCamera,
      camera,
      commitCamera,
      animateCamera(target) {
        setCamera(target);
        liveCamera.set(withTiming({ ...target }, TRANSITION));
      },
    }),
    [limits, initialCamera, liveCamera, camera, commitCamera],
  );
}
