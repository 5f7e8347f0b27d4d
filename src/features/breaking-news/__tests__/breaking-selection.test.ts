import { createDismissal, selectBreakingItem } from "../breaking-selection";

const getTime = (time) => Date.parse(`2027-01-10T${time}:00Z`);

function buildItem(articleId, time) {
  return {
    articleId,
    title: articleId,
    createdAt: new Date(getTime(time)).toISOString(),
    expiresAt: "2027-01-10T20:00:00.000Z",
  };
}

const OLD = buildItem("old", "10:00");
const CURRENT = buildItem("current", "11:00");
const NEXT = buildItem("next", "12:30");
const POSTDATED = buildItem("postdated", "14:00");

it("hides an older item that arrives after the dismissal", () => {
  const dismissal = createDismissal([CURRENT], getTime("12:00"));

  expect(
    selectBreakingItem([OLD], getTime("12:05"), dismissal),
  ).toBeUndefined();
});

it("shows another item created in the same second as the dismissed one", () => {
  const dismissal = createDismissal([CURRENT], getTime("12:00"));
  const sibling = buildItem("sibling", "11:00");

  expect(
    selectBreakingItem([CURRENT, sibling], getTime("12:05"), dismissal),
  ).toBe(sibling);
});

describe("after a postdated item is dismissed", () => {
  const items = [CURRENT, POSTDATED];
  const dismissal = createDismissal(items, getTime("12:00"));

  it.each(["12:05", "14:05"])("shows none of the known items at %s", (time) => {
    expect(selectBreakingItem(items, getTime(time), dismissal)).toBeUndefined();
  });

  it.each(["12:35", "14:05"])("shows a later item at %s", (time) => {
    expect(selectBreakingItem([...items, NEXT], getTime(time), dismissal)).toBe(
      NEXT,
    );
  });

  it("keeps it hidden when the later item is dismissed too", () => {
    const allItems = [...items, NEXT];
    const now = getTime("12:35");

    const nextDismissal = { ...dismissal, ...createDismissal(allItems, now) };

    expect(selectBreakingItem(allItems, now, nextDismissal)).toBeUndefined();
  });
});
