import {
  containsPoint,
  measureEdgeDistance,
  type Ring,
} from "../../../src/regions/geometry";
import type { MapLabel } from "../../../src/regions/map-label";
import type { Point } from "../../../src/regions/projection";
import { findLargestRing } from "../read-boundaries";

const GRID_SIZE = 30;
/** The share of a label's box that must be free of borders. */
const INK_FRACTION = { x: 0.74, y: 0.48 };

/** A more central label is preferred if it fits by this multiple of the lowest zoom. */
const FIT_ZOOM_TOLERANCE = 1.12;

/** Points along the ring, so that a long straight border also has some. */
function sampleEdges({ values, left, right }: Ring): Point[] {
  const spacing = (right - left) / GRID_SIZE / 2;
  const points: Point[] = [];
  for (let index = 0; index < values.length; index += 2) {
    const [x, y] = [values[index]!, values[index + 1]!];
    const edgeX = values[(index + 2) % values.length]! - x;
    const edgeY = values[(index + 3) % values.length]! - y;
    const stepCount = Math.ceil(Math.hypot(edgeX, edgeY) / spacing);
    for (let step = 0; step < stepCount; step++) {
      const fraction = step / stepCount;
      points.push({ x: x + edgeX * fraction, y: y + edgeY * fraction });
    }
  }
  return points;
}

function listInteriorPoints(rings: Ring[], mainland: Ring): Point[] {
  const { left, top, right, bottom } = mainland;
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
    x: left + ((right - left) * ((index % GRID_SIZE) + 0.5)) / GRID_SIZE,
    y:
      top +
      ((bottom - top) * (Math.floor(index / GRID_SIZE) + 0.5)) / GRID_SIZE,
  })).filter(
    (point) => containsPoint([mainland], point) && containsPoint(rings, point),
  );
}

/** The lowest zoom at which label, centred on anchor, touches no edge point. */
function calculateFitZoom(
  { width, height }: MapLabel,
  anchor: Point,
  edges: Point[],
): number {
  return edges.reduce(
    (zoom, { x, y }) =>
      Math.max(
        zoom,
        Math.min(
          (width * INK_FRACTION.x) / 2 / Math.abs(x - anchor.x),
          (height * INK_FRACTION.y) / 2 / Math.abs(y - anchor.y),
        ),
      ),
    0,
  );
}

/**
 * Moves each of variants to the positions in rings where it fits about as
 * early as any can, or by acceptableZoom. The most central comes first, and
 * its minZoom is the zoom from which it fits.
 */
export function listFittedLabels(
  variants: MapLabel[],
  rings: Ring[],
  acceptableZoom: number,
): MapLabel[] {
  const mainland = findLargestRing(rings);
  const edges = sampleEdges(mainland);
  const anchors = listInteriorPoints(rings, mainland);

  const candidates = variants.flatMap((label) =>
    anchors.map((anchor) => ({
      ...label,
      ...anchor,
      minZoom: calculateFitZoom(label, anchor, edges),
    })),
  );
  const lowestZoom = Math.min(...candidates.map(({ minZoom }) => minZoom));
  const maxFitZoom = Math.max(acceptableZoom, lowestZoom * FIT_ZOOM_TOLERANCE);

  return candidates
    .filter(({ minZoom }) => minZoom <= maxFitZoom)
    .map((label) => ({
      label,
      clearance: measureEdgeDistance(rings, label, Infinity),
    }))
    .sort((first, second) => second.clearance - first.clearance)
    .map(({ label }) => label);
}
