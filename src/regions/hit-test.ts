import {
  containsPoint,
  createBoundsAround,
  hasIntersection,
  measureEdgeDistance,
  type Ring,
  sumSignedAreas,
} from "./geometry";
import { isLabelShown, type MapLabel } from "./map-label";
import type { Point } from "./projection";
import { parseRings, type RegionShape } from "./region-shape";

// These distances are in screen points.
/** A region with less area than a square of this side takes nearby taps. */
const SMALL_REGION_SIDE = 30;
const SMALL_REGION_TOLERANCE = 10;
/** A region with less area than a square of this side keeps each tap inside it. */
const TOUCH_TARGET_SIDE = 44;
/** How far from its edge a region takes a tap that lies in no region. */
const COAST_TOLERANCE = 14;
/** Ascenders and descenders reach this far beyond a label's box. */
const LABEL_TOLERANCE = 2;
const TOWN_TOLERANCE = 22;

interface ParsedShape {
  code: string;
  rings: Ring[];
}

/** Parses only the shapes whose bounds come within radius of point. */
function parseNearbyShapes(
  shapes: RegionShape[],
  point: Point,
  radius: number,
): ParsedShape[] {
  const searchBounds = createBoundsAround(point, radius);
  return shapes
    .filter(({ bounds }) => hasIntersection(bounds, searchBounds))
    .map((shape) => ({ code: shape.code, rings: parseRings(shape) }));
}

/** The item with the lowest distance below maxDistance. */
function findNearest<Item>(
  items: Item[],
  maxDistance: number,
  measureDistance: (item: Item) => number,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

function listTappableLabels(labels: MapLabel[], zoom: number): MapLabel[] {
  return labels.filter((label) => label.targetId && isLabelShown(label, zoom));
}

function findLabelAt(
  labels: MapLabel[],
  point: Point,
  zoom: number,
): MapLabel | undefined {
  return findNearest(labels, LABEL_TOLERANCE, (label) =>
    Math.max(
      Math.abs((point.x - label.x) * zoom - label.offsetX) - label.width / 2,
      Math.abs((point.y - label.y) * zoom - label.offsetY) - label.height / 2,
    ),
  );
}

/** The code of the region that contains point. */
export function findRegionAt(
  shapes: RegionShape[],
  point: Point,
): string | undefined {
  return parseNearbyShapes(shapes, point, 0).find(({ rings }) =>
    containsPoint(rings, point),
  )?.code;
}

/** The code of the region that a tap at point means. */
export function findTappedRegion(
  { shapes, labels }: { shapes: RegionShape[]; labels: MapLabel[] },
  point: Point,
  zoom: number,
): string | undefined {
  const label = findLabelAt(listTappableLabels(labels, zoom), point, zoom);
  if (label) return label.targetId;

  const getSide = ({ rings }: ParsedShape): number =>
    Math.sqrt(Math.abs(sumSignedAreas(rings))) * zoom;
  const findNearestShape = (
    candidates: ParsedShape[],
    tolerance: number,
  ): ParsedShape | undefined =>
    findNearest(candidates, tolerance / zoom, ({ rings }) =>
      measureEdgeDistance(rings, point, tolerance / zoom),
    );

  const nearbyShapes = parseNearbyShapes(shapes, point, COAST_TOLERANCE / zoom);
  const containingShape = nearbyShapes.find(({ rings }) =>
    containsPoint(rings, point),
  );
  if (containingShape && getSide(containingShape) < TOUCH_TARGET_SIDE) {
    return containingShape.code;
  }

  const smallShapes = nearbyShapes.filter(
    (shape) => getSide(shape) < SMALL_REGION_SIDE,
  );
  return (
    findNearestShape(smallShapes, SMALL_REGION_TOLERANCE) ??
    containingShape ??
    findNearestShape(nearbyShapes, COAST_TOLERANCE)
  )?.code;
}

/** The label under point, or else the one whose dot is nearest to it. */
export function findTappedTown(
  labels: MapLabel[],
  point: Point,
  zoom: number,
): MapLabel | undefined {
  const townLabels = listTappableLabels(labels, zoom);
  return (
    findLabelAt(townLabels, point, zoom) ??
    findNearest(townLabels, TOWN_TOLERANCE / zoom, ({ x, y }) =>
      Math.hypot(point.x - x, point.y - y),
    )
  );
}
