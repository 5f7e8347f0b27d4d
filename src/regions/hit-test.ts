import {
  containsPoint,
  createBoundsAround,
  hasIntersection,
  measureEdgeDistance,
  sumSignedAreas,
} from "./geometry";
import type { Point } from "./projection";
import { estimateLabelBounds, isCallout } from "./region-label";
import type { RegionShape } from "./region-shape";

// These distances are in screen points.
/** A region with less area than a square of this side takes nearby taps. */
const SMALL_REGION_SIDE = 30;
const SMALL_REGION_TOLERANCE = 10;
/** A region with less area than a square of this side keeps each tap inside it. */
const TOUCH_TARGET_SIDE = 44;
/** How far from its edge a region takes a tap that lies in no region. */
const COAST_TOLERANCE = 14;

export function findShapeAt(
  shapes: RegionShape[],
  point: Point,
): RegionShape | undefined {
  return shapes.find(({ rings }) => containsPoint(rings, point));
}

function findNearestShape(
  shapes: RegionShape[],
  point: Point,
  maxDistance: number,
): RegionShape | undefined {
  let nearestShape: RegionShape | undefined;
  let nearestDistance = maxDistance;
  for (const shape of shapes) {
    const distance = measureEdgeDistance(shape.rings, point, nearestDistance);
    if (distance < nearestDistance) {
      nearestShape = shape;
      nearestDistance = distance;
    }
  }
  return nearestShape;
}

function isLabelAt(
  { nameAr, label }: RegionShape,
  point: Point,
  zoom: number,
): boolean {
  if (zoom < label.minZoom) return false;
  const offset = {
    x: (point.x - label.x) * zoom,
    y: (point.y - label.y) * zoom,
  };
  return hasIntersection(
    estimateLabelBounds(nameAr, label.layout),
    createBoundsAround(offset, 0),
  );
}

/** The region that a tap at point means, at zoom screen points per map unit. */
export function findTappedShape(
  shapes: RegionShape[],
  point: Point,
  zoom: number,
): RegionShape | undefined {
  const labelledShape = shapes.find((shape) => isLabelAt(shape, point, zoom));
  if (labelledShape && isCallout(labelledShape.label.layout))
    return labelledShape;

  const getSide = ({ rings }: RegionShape): number =>
    Math.sqrt(Math.abs(sumSignedAreas(rings))) * zoom;
  const containingShape = findShapeAt(shapes, point);
  if (
    containingShape &&
    (containingShape === labelledShape ||
      getSide(containingShape) < TOUCH_TARGET_SIDE)
  ) {
    return containingShape;
  }

  const smallShapes = shapes.filter(
    (shape) => getSide(shape) < SMALL_REGION_SIDE,
  );
  return (
    findNearestShape(smallShapes, point, SMALL_REGION_TOLERANCE / zoom) ??
    containingShape ??
    findNearestShape(shapes, point, COAST_TOLERANCE / zoom)
  );
}
