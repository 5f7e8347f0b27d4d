import { formatDuration } from "../format-duration";

it.each([
  [7, "0:07"],
  [402, "6:42"],
  [3599, "59:59"],
  [3754, "1:02:34"],
])("formats %i seconds as %s", (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
