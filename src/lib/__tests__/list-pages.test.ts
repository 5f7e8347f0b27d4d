import { hasInsertedItems, joinPages } from "../list-pages";

function buildItems(ids) {
  return [...ids].map((id) => ({ id }));
}

it("joins pages with each item once, at its first position", () => {
  const pages = ["abc", "cda"].map((ids) => ({ items: buildItems(ids) }));

  expect(joinPages(pages)).toEqual(buildItems("abcd"));
});

it.each([
  ["a new first item", "abc", "xab", true],
  ["an item between two shown ones", "abc", "axb", true],
  ["an older item that a withdrawal pulled up", "abc", "acd", false],
  ["the same items", "abc", "abc", false],
  ["the first items of an empty list", "", "abc", false],
])("hasInsertedItems with %s", (_, shownIds, nextIds, expected) => {
  expect(hasInsertedItems(buildItems(shownIds), buildItems(nextIds))).toBe(
    expected,
  );
});
