import { createRecordStorage } from "@/storage/record-storage";

import { createMemoryStorage } from "../../../../tests/support/fake-device";
import { loadClock } from "../clock";

const NOON = Date.parse("2027-01-10T12:00:00Z");
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const EXACT_NOON = { earliest: NOON, latest: NOON };

beforeEach(() => jest.useFakeTimers({ now: NOON }));
afterEach(() => jest.useRealTimers());

function launchClock(phoneTime, keyValueStorage = createMemoryStorage()) {
  jest.setSystemTime(phoneTime);
  const { signal } = new AbortController();
  const logger = { logError: jest.fn() };
  return loadClock(
    createRecordStorage({ keyValueStorage, logger, signal }),
    signal,
  );
}

it.each([
  ["its own Date", NOON, NOON + 30 * MINUTE_MS],
  ["the origin's Date", NOON - 30 * MINUTE_MS, NOON],
])(
  "leaves a right clock alone when a CDN sends an Age with %s",
  async (_, earliest, latest) => {
    const clock = await launchClock(NOON);

    clock.synchronize({ earliest, latest });

    expect(clock.getCurrentTime()).toBe(NOON);
  },
);

it.each([-3, 3])("corrects a clock that is %i hours off", async (hours) => {
  const clock = await launchClock(NOON + hours * HOUR_MS);

  clock.synchronize(EXACT_NOON);

  expect(clock.getCurrentTime()).toBe(NOON);
});

it("drops a three-hour correction at the next launch", async () => {
  const storage = createMemoryStorage();
  (await launchClock(NOON + 3 * HOUR_MS, storage)).synchronize(EXACT_NOON);

  const clock = await launchClock(NOON, storage);

  expect(clock.getCurrentTime()).toBe(NOON);
});

it("keeps a one-hour correction for the next launch", async () => {
  const storage = createMemoryStorage();
  (await launchClock(NOON - HOUR_MS, storage)).synchronize(EXACT_NOON);

  const clock = await launchClock(NOON - HOUR_MS, storage);

  expect(clock.getCurrentTime()).toBe(NOON);
});

it("returns to the phone's clock once the reader has fixed it", async () => {
  const clock = await launchClock(NOON - HOUR_MS);
  clock.synchronize(EXACT_NOON);
  jest.setSystemTime(NOON);

  clock.synchronize({ earliest: NOON - MINUTE_MS, latest: NOON + MINUTE_MS });

  expect(clock.getCurrentTime()).toBe(NOON);
});
