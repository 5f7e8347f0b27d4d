import {
  type Bounds,
  containsPoint,
  findLargestRing,
  measureEdgeDistance,
  type Ring,
} from "../../src/regions/geometry";
import type { Point } from "../../src/regions/projection";
import {
  estimateLabelBounds,
  type RegionLabel,
} from "../../src/regions/region-label";

const GRID_SIZE = 40;
/** The minimum gap between two labels, in screen points. */
const LABEL_GAP = 2;
/** The share of a label's box that must be free of borders. Ink is smaller. */
const INK_FRACTION = { x: 0.74, y: 0.52 };

/** A more central label is preferred if it fits by this multiple of the lowest zoom. */
const FIT_ZOOM_TOLERANCE = 1.12;

export interface LabelZoomRange {
  /** A label gains nothing by fitting below this zoom. */
  minFitZoom: number;
  /** A name that does not fit its region by this zoom becomes a callout. */
  maxFitZoom: number;
}

export interface LabelRequest {
  name: string;
  rings: Ring[];
  /** Overrides the computed values. */
  fixedLabel?: Partial<RegionLabel>;
}

/** Points along the ring, so that a long straight border also has some. */
function sampleEdges({ values }: Ring, spacing: number): Point[] {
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

/** The lowest zoom at which box, centred on anchor, touches no edge point. */
function calculateFitZoom(box: Bounds, anchor: Point, edges: Point[]): number {
  return edges.reduce(
    (zoom, { x, y }) =>
      Math.max(
        zoom,
        Math.min(
          (box.right * INK_FRACTION.x) / Math.abs(x - anchor.x),
          (box.bottom * INK_FRACTION.y) / Math.abs(y - anchor.y),
        ),
      ),
    0,
  );
}

/** The most central of the labels that fit about as early as any can. */
function fitLabel(
  { name, rings }: LabelRequest,
  minFitZoom: number,
): RegionLabel {
  const mainland = findLargestRing(rings);
  const spacing = (mainland.right - mainland.left) / GRID_SIZE / 2;
  const edges = sampleEdges(mainland, spacing);
  const anchors = listInteriorPoints(rings, mainland);

  const candidates = (["line", "wrapped"] as const).flatMap((layout) => {
    const box = estimateLabelBounds(name, layout);
    return anchors.map((anchor) => ({
      ...anchor,
      layout,
      minZoom: calculateFitZoom(box, anchor, edges),
    }));
  });
  const lowestZoom = Math.min(...candidates.map(({ minZoom }) => minZoom));
  const acceptedZoom = Math.max(minFitZoom, lowestZoom * FIT_ZOOM_TOLERANCE);

  return candidates
    .filter(({ minZoom }) => minZoom <= acceptedZoom)
    .map((label) => ({
      label,
      clearance: measureEdgeDistance(rings, label, Infinity),
    }))
    .reduce((best, candidate) =>
      candidate.clearance > best.clearance ? candidate : best,
    ).label;
}

/** The zoom from which two boxes are apart. Zooming in only separates them. */
function calculateSeparationZoom(
  first: Point & Bounds,
  second: Point & Bounds,
): number {
  const [west, east] = first.x < second.x ? [first, second] : [second, first];
  const [north, south] = first.y < second.y ? [first, second] : [second, first];
  return Math.min(
    (west.right - east.left + LABEL_GAP) / (east.x - west.x),
    (north.bottom - south.top + LABEL_GAP) / (south.y - north.y),
  );
}

/**
 * Returns a label for each request, such that no two overlap at any zoom. Of
 * two that collide, the one that appears later waits until they are apart.
 */
export function positionLabels(
  requests: LabelRequest[],
  { minFitZoom, maxFitZoom }: LabelZoomRange,
): RegionLabel[] {
  const entries = requests.map((request) => {
    const fittedLabel = fitLabel(request, minFitZoom);
    const label: RegionLabel = {
      ...fittedLabel,
      ...(fittedLabel.minZoom > maxFitZoom && {
        minZoom: maxFitZoom,
        layout: "above",
      }),
      ...request.fixedLabel,
    };
    const box = {
      ...label,
      ...estimateLabelBounds(request.name, label.layout),
    };
    return { label, box };
  });

  const byPriority = [...entries].sort(
    (first, second) => first.label.minZoom - second.label.minZoom,
  );
  byPriority.forEach(({ label, box }, index) => {
    for (const earlier of byPriority.slice(0, index)) {
      const separationZoom = calculateSeparationZoom(box, earlier.box);
      if (separationZoom > Math.max(label.minZoom, earlier.label.minZoom)) {
        label.minZoom = separationZoom;
      }
    }
  });
  return entries.map(({ label }) => label);
}
