import { containsPoint, createBoundsAround } from "@/regions/geometry";
import {
  type Coordinates,
  getKilometersPerUnit,
  projectCoordinates,
} from "@/regions/projection";
import { parseRings } from "@/regions/region-shape";
import { STATE_SHAPES, SUDAN_SHAPE } from "@/regions/sudan-shapes";
import { SUDAN_TOWNS } from "@/regions/towns";

import { type CellGrid, createCellGrid, visitSpans } from "./cell-grid";
import type { ZoneGroup } from "./project-zones";

/** The party index of land that no zone covers. Array.at(-1) gives its paint. */
export const NO_PARTY = -1;

const MIN_LISTED_SHARE = 0.01;
/** Shares are counted in cells that are about 5 km wide. */
const SHARE_CELLS_PER_UNIT = 20;

const LINE_CELLS_PER_KM = 10;
/** Neither zones nor towns are exact enough to name a party this near a line. */
const LINE_DISTANCE_CELLS = 5 * LINE_CELLS_PER_KM;
/** How far the publisher's coast or border may lie inside the app's. */
const BORDER_TOLERANCE_CELLS = 2 * LINE_CELLS_PER_KM;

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

/** The index of the party that is drawn on top, for each cell of grid. */
function rasterizeZones(grid: CellGrid, zoneGroups: ZoneGroup[]): Int32Array {
  const cells = new Int32Array(grid.columnCount * grid.rowCount).fill(NO_PARTY);
  for (const { partyIndex, rings } of zoneGroups) {
    visitSpans(grid, rings, (start, end) => cells.fill(partyIndex, start, end));
  }
  return cells;
}

/**
 * Whether two parties, or a party and uncovered land, lie within 5 km of
 * coordinates. The sea and the neighbouring countries are not uncovered land.
 */
export function isNearControlLine(
  zoneGroups: ZoneGroup[],
  coordinates: Coordinates,
): boolean {
  const point = projectCoordinates(coordinates);
  const cellsPerUnit = LINE_CELLS_PER_KM * getKilometersPerUnit(point.y);
  const center = LINE_DISTANCE_CELLS + BORDER_TOLERANCE_CELLS;
  const grid = createCellGrid(
    createBoundsAround(point, center / cellsPerUnit),
    cellsPerUnit,
  );
  const partyCells = rasterizeZones(grid, zoneGroups);
  const sudanCells = new Uint8Array(partyCells.length);
  visitSpans(grid, parseRings(SUDAN_SHAPE), (start, end) =>
    sudanCells.fill(1, start, end),
  );
  const isInland = (cell: number): boolean =>
    [-1, 1, -grid.columnCount, grid.columnCount].every(
      (step) => sudanCells[cell + step * BORDER_TOLERANCE_CELLS],
    );

  const nearbyParties = new Set<number>();
  partyCells.forEach((partyIndex, cell) => {
    if (nearbyParties.has(partyIndex)) return;
    const distance = Math.hypot(
      (cell % grid.columnCount) + 0.5 - center,
      Math.floor(cell / grid.columnCount) + 0.5 - center,
    );
    if (distance > LINE_DISTANCE_CELLS) return;
    if (partyIndex !== NO_PARTY || isInland(cell))
      nearbyParties.add(partyIndex);
  });
  return nearbyParties.size > 1;
}

/**
 * For each of STATE_SHAPES, the parties that cover MIN_LISTED_SHARE of it or
 * one of its towns, with the largest share first.
 */
export function listStateCoverage(zoneGroups: ZoneGroup[]): PartyCoverage[][] {
  const grid = createCellGrid(SUDAN_SHAPE.bounds, SHARE_CELLS_PER_UNIT);
  const partyCells = rasterizeZones(grid, zoneGroups);

  return STATE_SHAPES.map((shape) => {
    const townParties = SUDAN_TOWNS.filter(
      ({ stateCode }) => stateCode === shape.code,
    ).map((town) => findPartyIndex(zoneGroups, town));

    const cellCounts = new Map(townParties.map((party) => [party, 0]));
    let stateCellCount = 0;
    visitSpans(grid, parseRings(shape), (start, end) => {
      stateCellCount += end - start;
      let runStart = start;
      for (let cell = start + 1; cell <= end; cell++) {
        const party = partyCells[runStart]!;
        if (cell < end && partyCells[cell] === party) continue;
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
