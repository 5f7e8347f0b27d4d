import { layOutTable } from "../lay-out-table";

function buildCell(characterCount, spans = {}) {
  return { characterCount, colspan: 1, rowspan: 1, ...spans };
}

/** Returns the slot widths at one point a character. A gap is negative. */
function getSlotWidths(rows) {
  return layOutTable(rows, (characterCount) => characterCount).map((slots) =>
    slots.map(({ cell, width }) => (cell ? width : -width)),
  );
}

test("sizes each column for its longest cell", () => {
  expect(
    getSlotWidths([
      [buildCell(5), buildCell(12)],
      [buildCell(9), buildCell(6)],
    ]),
  ).toEqual([
    [9, 12],
    [9, 12],
  ]);
});

test("keeps a column between 4 and 24 characters", () => {
  expect(getSlotWidths([[buildCell(0), buildCell(300)]])).toEqual([[4, 24]]);
});

test("gives a cell the width of every column that it spans", () => {
  expect(
    getSlotWidths([
      [buildCell(2, { colspan: 2 })],
      [buildCell(5), buildCell(6)],
    ]),
  ).toEqual([[11], [5, 6]]);
});

test("leaves a gap below a cell that spans rows", () => {
  expect(
    getSlotWidths([
      [buildCell(5, { rowspan: 2 }), buildCell(6)],
      [buildCell(6)],
    ]),
  ).toEqual([
    [5, 6],
    [-5, 6],
  ]);
});

test("pads a short row to the table's width", () => {
  expect(getSlotWidths([[buildCell(5), buildCell(6)], [buildCell(5)]])).toEqual(
    [
      [5, 6],
      [5, -6],
    ],
  );
});
