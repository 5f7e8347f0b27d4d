import fc from "fast-check";

import { HOUR_MS } from "@/lib/durations";

import { mergeList } from "../merge-list";

const LISTED_AT = 10 * HOUR_MS;

/** The id decides the publication time, and two ids share each time. */
function buildSummary(number, title = "listed") {
  const publishedAt = new Date(Math.floor(number / 2) * HOUR_MS).toISOString();
  return { id: String(number), title, publishedAt };
}

const numbersArbitrary = fc.uniqueArray(fc.nat(30), { maxLength: 15 });
const sourcesArbitrary = fc
  .tuple(numbersArbitrary, numbersArbitrary, numbersArbitrary, fc.boolean())
  .map(([listed, stored, withdrawn, isStoredNewer]) => ({
    listed: listed.map((number) => buildSummary(number)),
    listedAt: LISTED_AT,
    stored: stored.map((number) => ({
      summary: buildSummary(number, "stored"),
      fetchedAt: LISTED_AT + (isStoredNewer ? 1 : -1),
    })),
    withdrawals: new Map(
      withdrawn.slice(0, 3).map((number) => [String(number), LISTED_AT]),
    ),
  }));

function assertProperty(check) {
  fc.assert(fc.property(sourcesArbitrary, check), { seed: 2027, numRuns: 300 });
}

function listIds(summaries) {
  return summaries.map(({ id }) => id);
}

it("holds each listed and stored article once, except the withdrawn ones", () => {
  assertProperty((sources) => {
    const ids = new Set([
      ...listIds(sources.listed),
      ...sources.stored.map(({ summary }) => summary.id),
    ]);

    expect(listIds(mergeList(sources)).sort()).toEqual(
      [...ids].filter((id) => !sources.withdrawals.has(id)).sort(),
    );
  });
});

it("keeps the server's order", () => {
  assertProperty((sources) => {
    const listedIds = listIds(sources.listed);

    expect(
      listIds(mergeList(sources)).filter((id) => listedIds.includes(id)),
    ).toEqual(listedIds.filter((id) => !sources.withdrawals.has(id)));
  });
});

it("is newest first when the server's rows are", () => {
  assertProperty((sources) => {
    const listed = sources.listed.toSorted((a, b) => b.id - a.id);

    const times = mergeList({ ...sources, listed }).map(
      ({ publishedAt }) => publishedAt,
    );

    expect(times).toEqual(times.toSorted().reverse());
  });
});

it("shows the newer text of an article that is both listed and stored", () => {
  assertProperty((sources) => {
    const rows = mergeList(sources);

    for (const { summary, fetchedAt } of sources.stored) {
      const isListed = listIds(sources.listed).includes(summary.id);
      if (!isListed || sources.withdrawals.has(summary.id)) continue;
      expect(rows.find(({ id }) => id === summary.id).title).toBe(
        fetchedAt > LISTED_AT ? "stored" : "listed",
      );
    }
  });
});

it("leaves an old pinned article on top", () => {
  const rows = mergeList({
    listed: [2, 20, 18].map((number) => buildSummary(number)),
    listedAt: LISTED_AT,
    stored: [{ summary: buildSummary(10), fetchedAt: 0 }],
    withdrawals: new Map(),
  });

  expect(listIds(rows)).toEqual(["2", "20", "18", "10"]);
});

it("shows a withdrawn article that the server lists an hour later", () => {
  const rows = mergeList({
    listed: [buildSummary(1)],
    listedAt: LISTED_AT,
    stored: [],
    withdrawals: new Map([["1", LISTED_AT - HOUR_MS]]),
  });

  expect(listIds(rows)).toEqual(["1"]);
});
