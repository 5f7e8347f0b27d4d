const MAX_SCALE = 5;

interface Point {
  x: number;
  y: number;
}

/** The image's scale, and the offset of its centre from the viewport's centre. */
interface Zoom extends Point {
  scale: number;
}

interface ZoomBounds {
  viewport: { width: number; height: number };
  /** The image's width divided by its height. */
  aspectRatio: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, overflow: number): number {
  "worklet";
  if (overflow <= 0) return 0;
  return Math.min(Math.max(offset, -overflow / 2), overflow / 2);
}

/** Moves the image by offset, as far as its edges allow. */
export function panImage(
  { scale, x, y }: Zoom,
  offset: Point,
  { viewport, aspectRatio }: ZoomBounds,
): Zoom {
  "worklet";
  const width = scale * Math.min(viewport.width, viewport.height * aspectRatio);
  return {
    scale,
    x: clampOffset(x + offset.x, width - viewport.width),
    y: clampOffset(y + offset.y, width / aspectRatio - viewport.height),
  };
}

/** Multiplies the scale by factor, around the viewport's point focus. */
export function scaleImage(
  zoom: Zoom,
  factor: number,
  focus: Point,
  bounds: ZoomBounds,
): Zoom {
  "worklet";
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: growth * (zoom.x + bounds.viewport.width / 2 - focus.x),
    y: growth * (zoom.y + bounds.viewport.height / 2 - focus.y),
  };
  return panImage({ scale, x: zoom.x, y: zoom.y }, offset, bounds);
}
