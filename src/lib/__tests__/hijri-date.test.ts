import { DAY_MS } from "../durations";
import {
  convertGregorianToHijri,
  convertHijriToGregorian,
} from "../hijri-date";

function parseDate(text) {
  const [year, month, day] = text.split("-").map(Number);
  return { year, month, day };
}

function isSameDate(actual, expected) {
  return ["year", "month", "day"].every(
    (field) => actual?.[field] === expected[field],
  );
}

describe("on every day from 1900 to 2077", () => {
  const days = [];

  beforeAll(() => {
    const formatter = new Intl.DateTimeFormat("en-u-ca-islamic-umalqura", {
      timeZone: "UTC",
    });
    const endTime = Date.UTC(2078, 0, 1);
    for (let time = Date.UTC(1900, 0, 1); time < endTime; time += DAY_MS) {
      const hijri = Object.fromEntries(
        formatter
          .formatToParts(time)
          .map(({ type, value }) => [type, Number(value)]),
      );
      const gregorian = parseDate(new Date(time).toISOString().slice(0, 10));
      days.push({ gregorian, hijri });
    }
  });

  it("converts to the Hijri date that Intl gives", () => {
    const matches = days.filter(({ gregorian, hijri }) =>
      isSameDate(convertGregorianToHijri(gregorian), hijri),
    );

    expect(matches.length).toBe(65_014);
  });

  it("converts Intl's Hijri date back", () => {
    const matches = days.filter(({ gregorian, hijri }) =>
      isSameDate(convertHijriToGregorian(hijri), gregorian),
    );

    expect(matches.length).toBe(65_014);
  });
});

it.each([
  "1899-12-31",
  "2078-01-01",
  "1900-02-29",
  "2027-04-31",
  "2027-13-01",
  "2027-00-01",
  "2027-01-00",
  "2027-01-1.5",
  "2027-01-x",
  "99999-01-01",
])("rejects the Gregorian date %s", (text) => {
  expect(convertGregorianToHijri(parseDate(text))).toBeNull();
});

it.each(["1317-08-28", "1501-02-16", "1446-09-30", "1446-13-01", "0-01-01"])(
  "rejects the Hijri date %s",
  (text) => {
    expect(convertHijriToGregorian(parseDate(text))).toBeNull();
  },
);

it("loads and converts in both directions without Intl", () => {
  const intlReplacement = jest.replaceProperty(globalThis, "Intl", undefined);
  let roundTripDate;
  try {
    jest.isolateModules(() => {
      const hijriDate = jest.requireActual("../hijri-date");
      roundTripDate = hijriDate.convertHijriToGregorian(
        hijriDate.convertGregorianToHijri(parseDate("2027-01-10")),
      );
    });
  } finally {
    intlReplacement.restore();
  }

  expect(roundTripDate).toEqual({ year: 2027, month: 1, day: 10 });
});
