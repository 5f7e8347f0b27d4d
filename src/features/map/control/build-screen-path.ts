import { hasIntersection, type Ring } from "@/regions/geometry";

import { getVisibleBounds, type MapFrame } from "../canvas/camera";

/** A point nearer than this to the previous one, in screen points, is dropped. */
const MIN_STEP = 1.2;
/** Keeps the stroke of a skipped edge out of the viewport. */
const MARGIN = 4;

/**
 * SVG path data in screen points, with only the detail that frame can show.
 * Patterns and clip paths need it: under a transform a pattern is scaled, and
 * Android applies a clip path's transform again at each redraw.
 */
export function buildScreenPath(rings: Ring[], frame: MapFrame): string {
  const { camera, viewport } = frame;
  const visibleBounds = getVisibleBounds(frame, MARGIN);
  const originX = viewport.width / 2 - camera.x * camera.zoom;
  const originY = viewport.height / 2 - camera.y * camera.zoom;

  /** Bit flags for the sides of the viewport that a point lies beyond. */
  function getOutcode(x: number, y: number): number {
    return (
      (x < -MARGIN ? 1 : x > viewport.width + MARGIN ? 2 : 0) |
      (y < -MARGIN ? 4 : y > viewport.height + MARGIN ? 8 : 0)
    );
  }

  function buildRingPath({ values }: Ring): string {
    const output: number[] = [];
    let previousX = Infinity;
    let previousY = Infinity;
    let previousOutcode = 0;
    let sharedOutcode = 0;

    for (let index = 0; index < values.length; index += 2) {
      const x = originX + values[index]! * camera.zoom;
      const y = originY + values[index + 1]! * camera.zoom;
      if (Math.abs(x - previousX) + Math.abs(y - previousY) < MIN_STEP)
        continue;

      // The middle one of three points beyond the same side changes no pixel.
      const outcode = getOutcode(x, y);
      if (sharedOutcode & outcode) {
        output.length -= 2;
        sharedOutcode &= outcode;
      } else {
        sharedOutcode = previousOutcode & outcode;
      }
      output.push(Math.round(x * 10) / 10, Math.round(y * 10) / 10);
      previousX = x;
      previousY = y;
      previousOutcode = outcode;
    }
    return `M${output.join(" ")}Z`;
  }

  return rings
    .filter((ring) => hasIntersection(ring, visibleBounds))
    .map(buildRingPath)
    .join("");
}
