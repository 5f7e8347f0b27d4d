import { buildFeedEntries } from "../feed-entries";

const TODAY = Date.parse("2027-01-10T00:00:00+02:00");
const NOON = Date.parse("2027-01-10T12:00:00+02:00");
const HOUR_MS = 3_600_000;

function buildArticles(agesInHours, fields = { imageUrl: "https://x/a" }) {
  return agesInHours.map((age, index) => ({
    id: `a${index}`,
    publishedAt: new Date(NOON - age * HOUR_MS).toISOString(),
    ...fields,
  }));
}

function buildEntries(articles, layout = {}) {
  return buildFeedEntries(articles, {
    today: TODAY,
    hasFeaturedCard: true,
    canPairCards: true,
    isFrontPage: false,
    ...layout,
  });
}

function listTypes(articles, layout?) {
  return buildEntries(articles, layout)
    .map(({ type }) => type)
    .join(" ");
}

describe("days", () => {
  it("heads today only after the five top stories", () => {
    expect(listTypes(buildArticles([1, 2, 3, 4, 5, 6]))).toBe(
      "featured row row row row day-heading row",
    );
  });

  it("starts a day at the phone's midnight", () => {
    const [, , heading] = buildEntries(buildArticles([1, 12, 12.01]));

    expect(heading.day).toBe(Date.parse("2027-01-09T00:00:00+02:00"));
  });

  it("opens a past day with one pair", () => {
    expect(listTypes(buildArticles([1, 13, 14, 15, 16]))).toBe(
      "featured day-heading pair row row",
    );
  });

  it("does not pair a card that has no image", () => {
    const articles = buildArticles([1, 13, 14]);
    delete articles[2].imageUrl;

    expect(listTypes(articles)).toBe("featured day-heading row row");
  });

  it("does not pair the articles of two days", () => {
    expect(listTypes(buildArticles([1, 13, 40]))).toBe(
      "featured day-heading row day-heading row",
    );
  });
});

describe("the visit divider", () => {
  const seenUpTo = (age) => ({ previousNewestSeenAt: NOON - age * HOUR_MS });

  it("separates two cards that would be a pair", () => {
    expect(listTypes(buildArticles([1, 13, 14]), seenUpTo(14))).toBe(
      "featured day-heading row visit-divider row",
    );
  });

  it("does not count an old article that is pinned first", () => {
    const entries = buildEntries(buildArticles([90, 1, 2, 3]), seenUpTo(3));

    expect(entries[3]).toMatchObject({ type: "visit-divider", newCount: 2 });
  });

  it("waits until an older article is loaded, because the count is unknown", () => {
    expect(listTypes(buildArticles([1, 2]), seenUpTo(9))).toBe("featured row");
  });
});

describe("the opinion strip", () => {
  const listStripIndexes = (ages) =>
    buildEntries(buildArticles(ages, {}), { isFrontPage: true }).flatMap(
      ({ type }, index, entries) =>
        type === "opinion-strip"
          ? entries.slice(0, index).flatMap(({ articles }) => articles).length
          : [],
    );

  it("stands once, at the end of a day", () => {
    const ages = [...Array(12).fill(1), 20, 20, 44, 68, 92, 116];

    expect(listStripIndexes(ages)).toEqual([12]);
  });

  it("does not wait for the end of a long day", () => {
    expect(listStripIndexes(Array(40).fill(1))).toEqual([16]);
  });
});
