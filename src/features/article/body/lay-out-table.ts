const MIN_COLUMN_CHARACTERS = 4;
/** A longer cell wraps. */
const MAX_COLUMN_CHARACTERS = 24;

interface CellSpec {
  characterCount: number;
  colspan: number;
  rowspan: number;
}

/** A cell's extent in a row, or a gap without a cell. */
interface Slot<Cell> {
  cell?: Cell;
  width: number;
}

/**
 * Gives each row slots whose widths align in columns and have the same sum.
 * getColumnWidth converts a column's length in characters to points.
 */
export function layOutTable<Cell extends CellSpec>(
  rows: Cell[][],
  getColumnWidth: (characterCount: number) => number,
): Slot<Cell>[][] {
  const columns: { characterCount: number; nextFreeRow: number }[] = [];

  const placedRows = rows.map((cells, rowIndex) => {
    let end = 0;
    return cells.map((cell) => {
      let start = end;
      while ((columns[start]?.nextFreeRow ?? 0) > rowIndex) start += 1;
      end = start + cell.colspan;
      for (let index = start; index < end; index += 1) {
        columns[index] = {
          characterCount: Math.max(
            columns[index]?.characterCount ?? MIN_COLUMN_CHARACTERS,
            Math.min(cell.characterCount / cell.colspan, MAX_COLUMN_CHARACTERS),
          ),
          nextFreeRow: rowIndex + cell.rowspan,
        };
      }
      return { cell, start, end };
    });
  });

  let tableWidth = 0;
  const columnOffsets = [
    0,
    ...columns.map(
      ({ characterCount }) => (tableWidth += getColumnWidth(characterCount)),
    ),
  ];

  return placedRows.map((placedCells) => {
    const slots: Slot<Cell>[] = [];
    let offset = 0;
    for (const { cell, start, end } of placedCells) {
      const startOffset = columnOffsets[start] ?? 0;
      const endOffset = columnOffsets[end] ?? 0;
      slots.push(
        { width: startOffset - offset },
        { cell, width: endOffset - startOffset },
      );
      offset = endOffset;
    }
    slots.push({ width: tableWidth - offset });
    return slots.filter(({ width }) => width > 0);
  });
}
