import { type Bounds, hasIntersection, type Ring } from "@/regions/geometry";

/** Square cells over bounds, indexed row by row from the top left. */
export interface CellGrid {
  bounds: Bounds;
  cellsPerUnit: number;
  columnCount: number;
  rowCount: number;
}

/** Where an edge crosses the middle of a row. winding is 1 for a downward edge, else -1. */
interface Crossing {
  x: number;
  winding: number;
}

export function createCellGrid(bounds: Bounds, cellsPerUnit: number): CellGrid {
  return {
    bounds,
    cellsPerUnit,
    columnCount: Math.ceil((bounds.right - bounds.left) * cellsPerUnit),
    rowCount: Math.ceil((bounds.bottom - bounds.top) * cellsPerUnit),
  };
}

/** The index of the first cell whose centre lies at or after offset cells. */
function findCellIndex(offset: number, cellCount: number): number {
  return Math.min(cellCount, Math.max(0, Math.ceil(offset - 0.5)));
}

function listCrossingsByRow(
  { bounds, cellsPerUnit, rowCount }: CellGrid,
  rings: Ring[],
): Crossing[][] {
  const rows = Array.from({ length: rowCount }, (): Crossing[] => []);
  const findRow = (y: number): number =>
    findCellIndex((y - bounds.top) * cellsPerUnit, rowCount);

  for (const ring of rings) {
    if (!hasIntersection(ring, bounds)) continue;
    const { values } = ring;
    let [startX, startY] = [values.at(-2)!, values.at(-1)!];
    for (let index = 0; index < values.length; index += 2) {
      const endX = values[index]!;
      const endY = values[index + 1]!;
      const endRow = findRow(Math.max(startY, endY));
      for (let row = findRow(Math.min(startY, endY)); row < endRow; row++) {
        const y = bounds.top + (row + 0.5) / cellsPerUnit;
        rows[row]!.push({
          x: startX + ((y - startY) / (endY - startY)) * (endX - startX),
          winding: endY > startY ? 1 : -1,
        });
      }
      startX = endX;
      startY = endY;
    }
  }
  return rows;
}

/** Scanline fill with the nonzero rule. Each span is a range of cell indexes in one row. */
export function visitSpans(
  grid: CellGrid,
  rings: Ring[],
  visitSpan: (start: number, end: number) => void,
): void {
  const { bounds, cellsPerUnit, columnCount } = grid;
  listCrossingsByRow(grid, rings).forEach((crossings, row) => {
    let windingNumber = 0;
    let previousCell = 0;
    for (const { x, winding } of crossings.sort((a, b) => a.x - b.x)) {
      const column = findCellIndex(
        (x - bounds.left) * cellsPerUnit,
        columnCount,
      );
      const cell = row * columnCount + column;
      if (windingNumber !== 0) visitSpan(previousCell, cell);
      windingNumber += winding;
      previousCell = cell;
    }
  });
}
