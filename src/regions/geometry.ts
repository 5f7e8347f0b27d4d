import type { Point } from "./projection";

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A closed polygon boundary in map units. */
export interface Ring extends Bounds {
  /** x, y pairs. A flat array avoids one object for each point. */
  values: number[];
  /** Positive if the ring is clockwise on screen. A hole has the other sign. */
  signedArea: number;
}

export function createRing(values: number[]): Ring {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  let doubleArea = 0;
  let previousIndex = values.length - 2;
  for (let index = 0; index < values.length; index += 2) {
    const x = values[index]!;
    const y = values[index + 1]!;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    doubleArea += values[previousIndex]! * y - x * values[previousIndex + 1]!;
    previousIndex = index;
  }
  return { values, left, top, right, bottom, signedArea: doubleArea / 2 };
}

export function sumSignedAreas(rings: Ring[]): number {
  return rings.reduce((sum, ring) => sum + ring.signedArea, 0);
}

export function createBoundsAround({ x, y }: Point, radius: number): Bounds {
  return {
    left: x - radius,
    top: y - radius,
    right: x + radius,
    bottom: y + radius,
  };
}

export function hasIntersection(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    first.right >= second.left &&
    first.top <= second.bottom &&
    first.bottom >= second.top
  );
}

/** Visits each edge of the rings that come within radius of point. */
function visitEdges(
  rings: Ring[],
  point: Point,
  radius: number,
  visitEdge: (start: Point, end: Point) => void,
): void {
  const searchBounds = createBoundsAround(point, radius);
  for (const ring of rings) {
    if (!hasIntersection(ring, searchBounds)) continue;
    const { values } = ring;
    let start = { x: values.at(-2)!, y: values.at(-1)! };
    for (let index = 0; index < values.length; index += 2) {
      const end = { x: values[index]!, y: values[index + 1]! };
      visitEdge(start, end);
      start = end;
    }
  }
}

/** Ray casting with the nonzero rule, by which SVG fills the same rings. */
export function containsPoint(rings: Ring[], point: Point): boolean {
  let windingNumber = 0;
  visitEdges(rings, point, 0, (start, end) => {
    if (start.y > point.y === end.y > point.y) return;
    const fraction = (point.y - start.y) / (end.y - start.y);
    if (point.x < start.x + fraction * (end.x - start.x)) {
      windingNumber += end.y > start.y ? 1 : -1;
    }
  });
  return windingNumber !== 0;
}

/** The distance from point to the nearest edge, capped at maxDistance. */
export function measureEdgeDistance(
  rings: Ring[],
  point: Point,
  maxDistance: number,
): number {
  let distance = maxDistance;
  visitEdges(rings, point, maxDistance, (start, end) => {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const offsetX = point.x - start.x;
    const offsetY = point.y - start.y;
    const projection =
      (offsetX * edgeX + offsetY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    distance = Math.min(
      distance,
      Math.hypot(offsetX - fraction * edgeX, offsetY - fraction * edgeY),
    );
  });
  return distance;
}
