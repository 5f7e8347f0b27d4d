import type { MapLabel } from "../../../src/regions/map-label";
import type { Line } from "../read-boundaries";

export type ZoomRange = [start: number, end: number];

/** A label, a town's dot or a point of a river. */
export type LabelBox = Omit<MapLabel, "targetId" | "text" | "style">;

/** The minimum space between two boxes. A box's lines have leading of their own. */
const GAP = { x: 3, y: -1 };

function measureRotatedBox({ width, height, angle = 0 }: LabelBox): {
  width: number;
  height: number;
} {
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  return {
    width: width * cosine + height * sine,
    height: width * sine + height * cosine,
  };
}

/** The zooms at which |distance × zoom + offset| is below reach. */
function solveAxis(distance: number, offset: number, reach: number): ZoomRange {
  if (distance === 0) return [0, Math.abs(offset) < reach ? Infinity : 0];
  const limits = [(-reach - offset) / distance, (reach - offset) / distance];
  return [Math.min(...limits), Math.max(...limits)];
}

/** The zooms at which both boxes are shown and overlap, if there are any. */
function findCollision(
  first: LabelBox,
  second: LabelBox,
): ZoomRange | undefined {
  const firstSize = measureRotatedBox(first);
  const secondSize = measureRotatedBox(second);
  const [startX, endX] = solveAxis(
    first.x - second.x,
    first.offsetX - second.offsetX,
    (firstSize.width + secondSize.width) / 2 + GAP.x,
  );
  const [startY, endY] = solveAxis(
    first.y - second.y,
    first.offsetY - second.offsetY,
    (firstSize.height + secondSize.height) / 2 + GAP.y,
  );
  const start = Math.max(startX, startY, first.minZoom, second.minZoom);
  const end = Math.min(endX, endY, first.maxZoom, second.maxZoom);
  return start < end ? [start, end] : undefined;
}

export function isClear(box: LabelBox, obstacles: LabelBox[]): boolean {
  return obstacles.every((obstacle) => !findCollision(box, obstacle));
}

/** An obstacle at each point of lines. */
export function listLineObstacles(lines: Line[]): LabelBox[] {
  const box = { offsetX: 0, offsetY: 0, width: 0, height: 0 };
  return lines.flatMap((line) =>
    Array.from({ length: line.length / 2 }, (_, index) => ({
      ...box,
      x: line[2 * index]!,
      y: line[2 * index + 1]!,
      minZoom: 0,
      maxZoom: Infinity,
    })),
  );
}

/** Of two labels that collide, the one with the higher minZoom starts after the collision. */
export function resolveCollisions(labels: MapLabel[]): MapLabel[] {
  const resolvedLabels: MapLabel[] = [];
  for (const label of labels.toSorted((a, b) => a.minZoom - b.minZoom)) {
    const collisionEnds = resolvedLabels.map(
      (other) => findCollision(label, other)?.[1] ?? 0,
    );
    resolvedLabels.push({
      ...label,
      minZoom: Math.max(label.minZoom, ...collisionEnds),
    });
  }
  return resolvedLabels.filter(({ minZoom, maxZoom }) => minZoom < maxZoom);
}
