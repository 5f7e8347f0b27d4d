import { getTypeStyle } from "../typography";

it.each([
  ["caption", 16],
  ["chip", 18],
  ["tab", 13],
  ["screenTitle", 34],
])("caps %s at %i when the text size is 150%%", (variant, expectedSize) => {
  expect(getTypeStyle(variant, 1.5).fontSize).toBe(expectedSize);
});

it("scales the text of the breaking bar and of tables in full", () => {
  expect(getTypeStyle("bodyBold", 1.5)).toMatchObject({
    fontSize: 21,
    lineHeight: 36,
  });
});

it("shrinks headlines at the smallest text size", () => {
  expect(getTypeStyle("rowTitle", 0.85).fontSize).toBe(14);
});

it("keeps captions at 12 at the smallest text size", () => {
  expect(getTypeStyle("caption", 0.85).fontSize).toBe(12);
});
