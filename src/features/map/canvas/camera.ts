import type { Bounds } from "@/regions/geometry";
import type { Point } from "@/regions/projection";

/** The screen points between a fitted map and the edge of its viewport. */
const PADDING = 10;

export interface Viewport {
  width: number;
  height: number;
}

/** x and y are the map position at the centre of the viewport. */
export interface Camera extends Point {
  /** Screen points per map unit. */
  zoom: number;
}

/** Everything that converts between map units and screen points. */
export interface MapFrame {
  camera: Camera;
  viewport: Viewport;
}

export interface CameraLimits {
  viewport: Viewport;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export function fitCamera(
  { left, top, right, bottom }: Bounds,
  { width, height }: Viewport,
  padding = PADDING,
): Camera {
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: Math.min(
      (width - 2 * padding) / (right - left),
      (height - 2 * padding) / (bottom - top),
    ),
  };
}

/** Whether the two views differ by less than a screen point. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom / second.zoom - 1) < 0.001 &&
    Math.hypot(first.x - second.x, first.y - second.y) * first.zoom < 0.5
  );
}

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** How far the camera may move from the map's centre, in map units. */
function getPanRange(zoom: number, limits: CameraLimits): Point {
  "worklet";
  const { bounds, viewport } = limits;
  const visibleWidth = (viewport.width - 2 * PADDING) / zoom;
  const visibleHeight = (viewport.height - 2 * PADDING) / zoom;
  return {
    x: Math.max(0, bounds.right - bounds.left - visibleWidth) / 2,
    y: Math.max(0, bounds.bottom - bounds.top - visibleHeight) / 2,
  };
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  "worklet";
  const zoom = clampValue(camera.zoom, limits.minZoom, limits.maxZoom);
  const range = getPanRange(zoom, limits);
  const centerX = (limits.bounds.left + limits.bounds.right) / 2;
  const centerY = (limits.bounds.top + limits.bounds.bottom) / 2;
  return {
    x: clampValue(camera.x, centerX - range.x, centerX + range.x),
    y: clampValue(camera.y, centerY - range.y, centerY + range.y),
    zoom,
  };
}

/** screenPoint is relative to the top left corner of the viewport. */
export function convertScreenToMap(
  screenPoint: Point,
  { camera, viewport }: MapFrame,
): Point {
  "worklet";
  return {
    x: camera.x + (screenPoint.x - viewport.width / 2) / camera.zoom,
    y: camera.y + (screenPoint.y - viewport.height / 2) / camera.zoom,
  };
}

/** The inverse of convertScreenToMap. */
export function convertMapToScreen(
  { x, y }: Point,
  { camera, viewport }: MapFrame,
): Point {
  return {
    x: viewport.width / 2 + (x - camera.x) * camera.zoom,
    y: viewport.height / 2 + (y - camera.y) * camera.zoom,
  };
}

/** The part of the map in the viewport, widened by margin screen points. */
export function getVisibleBounds(frame: MapFrame, margin: number): Bounds {
  const { width, height } = frame.viewport;
  const start = convertScreenToMap({ x: -margin, y: -margin }, frame);
  const end = convertScreenToMap(
    { x: width + margin, y: height + margin },
    frame,
  );
  return { left: start.x, top: start.y, right: end.x, bottom: end.y };
}

/** Moves the map by offset screen points. */
export function panCamera(
  { x, y, zoom }: Camera,
  offset: Point,
  limits: CameraLimits,
): Camera {
  "worklet";
  return clampCamera(
    { x: x - offset.x / zoom, y: y - offset.y / zoom, zoom },
    limits,
  );
}

/** Multiplies the zoom by factor. The map position focus stays where it is on screen. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  limits: CameraLimits,
): Camera {
  "worklet";
  const zoom = clampValue(camera.zoom * factor, limits.minZoom, limits.maxZoom);
  const ratio = camera.zoom / zoom;
  return clampCamera(
    {
      x: focus.x + (camera.x - focus.x) * ratio,
      y: focus.y + (camera.y - focus.y) * ratio,
      zoom,
    },
    limits,
  );
}

/** The view transform that shows a drawing made for source as target sees it. */
export function getCameraTransform(
  source: Camera,
  target: Camera,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  "worklet";
  return [
    { translateX: (source.x - target.x) * target.zoom },
    { translateY: (source.y - target.y) * target.zoom },
    { scale: target.zoom / source.zoom },
  ];
}
