import {
  containsPoint,
  measureEdgeDistance,
  type Ring,
} from "@/regions/geometry";
import {
  type Coordinates,
  getKilometersPerUnit,
  projectCoordinates,
} from "@/regions/projection";
import { parseRings } from "@/regions/region-shape";
import { STATE_SHAPES, SUDAN_SHAPE } from "@/regions/sudan-shapes";
import { SUDAN_TOWNS } from "@/regions/towns";

import type { ZoneGroup } from "./project-zones";

/** The party index of land that no zone covers. Array.at(-1) gives its paint. */
export const NO_PARTY = -1;

const LINE_DISTANCE_KM = 5;
const MIN_LISTED_SHARE = 0.01;

// Shares are counted on a grid whose cells are about 5 km wide.
const CELLS_PER_UNIT = 20;
const { left, top, right, bottom } = SUDAN_SHAPE.bounds;
const COLUMN_COUNT = Math.ceil((right - left) * CELLS_PER_UNIT);
const ROW_COUNT = Math.ceil((bottom - top) * CELLS_PER_UNIT);

export interface PartyCoverage {
  partyIndex: number;
  extent: "all" | "most" | "part";
}

/** The party whose zone is drawn on top at coordinates. */
export function findPartyIndex(
  zoneGroups: ZoneGroup[],
  coordinates: Coordinates,
): number {
  const point = projectCoordinates(coordinates);
  const group = zoneGroups.findLast(({ rings }) => containsPoint(rings, point));
  return group?.partyIndex ?? NO_PARTY;
}

/** Neither zones nor towns are exact enough to name a party this near an edge. */
export function isNearZoneEdge(
  zoneGroups: ZoneGroup[],
  coordinates: Coordinates,
): boolean {
  const point = projectCoordinates(coordinates);
  const radius = LINE_DISTANCE_KM / getKilometersPerUnit(point.y);
  return zoneGroups.some(
    ({ rings }) => measureEdgeDistance(rings, point, radius) < radius,
  );
}

/** The index of the first cell whose centre lies at or after offset map units. */
function findCellIndex(offset: number, cellCount: number): number {
  const index = Math.ceil(offset * CELLS_PER_UNIT - 0.5);
  return Math.min(cellCount, Math.max(0, index));
}

/** Scanline fill with the nonzero rule. Each span is a range of cell indexes in one row. */
function visitSpans(
  rings: Ring[],
  visitSpan: (start: number, end: number) => void,
): void {
  const crossingsByRow = new Map<number, { x: number; winding: number }[]>();
  for (const { values } of rings) {
    let [startX, startY] = [values.at(-2)!, values.at(-1)!];
    for (let index = 0; index < values.length; index += 2) {
      const endX = values[index]!;
      const endY = values[index + 1]!;
      const firstRow = findCellIndex(Math.min(startY, endY) - top, ROW_COUNT);
      const endRow = findCellIndex(Math.max(startY, endY) - top, ROW_COUNT);
      for (let row = firstRow; row < endRow; row++) {
        const y = top + (row + 0.5) / CELLS_PER_UNIT;
        if (!crossingsByRow.has(row)) crossingsByRow.set(row, []);
        crossingsByRow.get(row)!.push({
          x: startX + ((y - startY) / (endY - startY)) * (endX - startX),
          winding: endY > startY ? 1 : -1,
        });
      }
      startX = endX;
      startY = endY;
    }
  }

  crossingsByRow.forEach((crossings, row) => {
    let windingNumber = 0;
    let previousCell = 0;
    for (const { x, winding } of crossings.sort((a, b) => a.x - b.x)) {
      const cell = row * COLUMN_COUNT + findCellIndex(x - left, COLUMN_COUNT);
      if (windingNumber !== 0) visitSpan(previousCell, cell);
      windingNumber += winding;
      previousCell = cell;
    }
  });
}

/**
 * For each of STATE_SHAPES, the parties that cover MIN_LISTED_SHARE of it or
 * one of its towns, with the largest share first.
 */
export function listStateCoverage(zoneGroups: ZoneGroup[]): PartyCoverage[][] {
  const grid = new Int32Array(COLUMN_COUNT * ROW_COUNT).fill(NO_PARTY);
  for (const { partyIndex, rings } of zoneGroups) {
    visitSpans(rings, (start, end) => grid.fill(partyIndex, start, end));
  }

  return STATE_SHAPES.map((shape) => {
    const townParties = SUDAN_TOWNS.filter(
      ({ stateCode }) => stateCode === shape.code,
    ).map((town) => findPartyIndex(zoneGroups, town));

    const cellCounts = new Map(townParties.map((party) => [party, 0]));
    let stateCellCount = 0;
    visitSpans(parseRings(shape), (start, end) => {
      stateCellCount += end - start;
      let runStart = start;
      for (let cell = start + 1; cell <= end; cell++) {
        const party = grid[runStart]!;
        if (cell < end && grid[cell] === party) continue;
        cellCounts.set(party, (cellCounts.get(party) ?? 0) + cell - runStart);
        runStart = cell;
      }
    });

    const shares = [...cellCounts]
      .map(([partyIndex, count]) => ({
        partyIndex,
        share: count / stateCellCount,
      }))
      .filter(
        ({ partyIndex, share }) =>
          share >= MIN_LISTED_SHARE || townParties.includes(partyIndex),
      )
      .sort((first, second) => second.share - first.share);
    return shares.map(({ partyIndex, share }) => ({
      partyIndex,
      extent: shares.length === 1 ? "all" : share > 0.5 ? "most" : "part",
    }));
  });
}
