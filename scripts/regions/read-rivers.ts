import path from "node:path";

import type { FeatureCollection, LineString, Polygon } from "geojson";

import {
  containsPoint,
  createRing,
  type Ring,
} from "../../src/regions/geometry";
import type { Point } from "../../src/regions/projection";
import { type Line, projectLine, readJson } from "./read-boundaries";

/** In map units. A shorter run outside Sudan is a river that follows the border. */
const MIN_FOREIGN_LENGTH = 0.5;
const BISECTION_COUNT = 8;

interface Run {
  isInside: boolean;
  points: Point[];
}

/** Where the segment from start to end crosses outline. */
function findCrossing(outline: Ring[], start: Point, end: Point): Point {
  const isStartInside = containsPoint(outline, start);
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    if (containsPoint(outline, middle) === isStartInside) start = middle;
    else end = middle;
  }
  return start;
}

function splitAtBorder(line: Line, outline: Ring[]): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index < line.length; index += 2) {
    const point = { x: line[index]!, y: line[index + 1]! };
    const isInside = containsPoint(outline, point);
    const run = runs.at(-1);
    if (!run) {
      runs.push({ isInside, points: [point] });
    } else if (run.isInside === isInside) {
      run.points.push(point);
    } else {
      const crossing = findCrossing(outline, run.points.at(-1)!, point);
      run.points.push(crossing);
      runs.push({ isInside, points: [crossing, point] });
    }
  }
  return runs;
}

function isForeignRun({ isInside, points }: Run): boolean {
  const [first, last] = [points[0]!, points.at(-1)!];
  return (
    !isInside &&
    Math.hypot(last.x - first.x, last.y - first.y) >= MIN_FOREIGN_LENGTH
  );
}

function joinPoints({ points }: Run): Line {
  return points.flatMap(({ x, y }) => [x, y]);
}

export function readRivers(outline: Ring[]): {
  rivers: Line[];
  foreignRivers: Line[];
  lakes: Ring[];
} {
  const geometries = readJson<FeatureCollection<LineString | Polygon>>(
    path.join(__dirname, "data/sudan-rivers.geojson"),
  ).features.map(({ geometry }) => geometry);
  const runs = geometries
    .filter((geometry) => geometry.type === "LineString")
    .flatMap(({ coordinates }) =>
      splitAtBorder(projectLine(coordinates), outline),
    );

  return {
    rivers: runs.filter((run) => !isForeignRun(run)).map(joinPoints),
    foreignRivers: runs.filter(isForeignRun).map(joinPoints),
    lakes: geometries
      .filter((geometry) => geometry.type === "Polygon")
      .flatMap(({ coordinates }) => coordinates)
      .map((positions) => createRing(projectLine(positions))),
  };
}
