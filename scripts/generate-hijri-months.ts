import { writeFileSync } from "node:fs";

import { DAY_MS } from "../src/lib/durations";

// 1 Muharram 1317 and 1 Muharram 1502 enclose the Gregorian years 1900 to 2077.
const FIRST_YEAR = 1317;
const END_YEAR = 1502;

const formatter = new Intl.DateTimeFormat("en-u-ca-islamic-umalqura", {
  timeZone: "UTC",
});

/** The first day of each month in the range, in days since 1970-01-01. */
function listMonthStarts(): number[] {
  const monthStarts: number[] = [];
  for (let epochDay = Date.UTC(1899, 0, 1) / DAY_MS; ; epochDay++) {
    const { year = 0, day } = Object.fromEntries(
      formatter
        .formatToParts(epochDay * DAY_MS)
        .map(({ type, value }) => [type, Number(value)]),
    );
    if (day === 1 && year >= FIRST_YEAR) monthStarts.push(epochDay);
    if (year === END_YEAR) return monthStarts;
  }
}

const monthStarts = listMonthStarts();
writeFileSync(
  "src/lib/generated/hijri-months.json",
  JSON.stringify({ firstYear: FIRST_YEAR, monthStarts }),
);
