import { formatElapsedTime, formatUpdateTime } from "../format-time";

const NOW = new Date(2027, 0, 10, 15, 11).getTime();
const getTimeBeforeNow = (minuteCount) => NOW - minuteCount * 60_000;

it.each([
  [-3 * 24 * 60, "13 يناير 2027"],
  [-30, "الآن"],
  [0, "الآن"],
  [1, "قبل دقيقة"],
  [2, "قبل دقيقتين"],
  [3, "قبل 3 دقائق"],
  [11, "قبل 11 دقيقة"],
  [120, "قبل ساعتين"],
  [24 * 60, "أمس"],
  [2 * 24 * 60, "قبل يومين"],
  [7 * 24 * 60, "قبل 7 أيام"],
  [8 * 24 * 60, "2 يناير 2027"],
])("formats %i elapsed minutes as %s", (minuteCount, expectedText) => {
  expect(formatElapsedTime(getTimeBeforeNow(minuteCount), NOW)).toBe(
    expectedText,
  );
});

it.each([
  [-3 * 24 * 60, "13 يناير 2027، 3:11 م"],
  [0, "3:11 م"],
  [24 * 60, "أمس، 3:11 م"],
  [3 * 24 * 60, "7 يناير 2027، 3:11 م"],
])("formats an update %i minutes old as %s", (minuteCount, expectedText) => {
  expect(formatUpdateTime(getTimeBeforeNow(minuteCount), NOW)).toBe(
    expectedText,
  );
});
