import { createResourceLoader } from "../resource-loader";

const NOON = Date.parse("2027-01-10T12:00:00Z");

beforeEach(() => jest.useFakeTimers({ now: NOON }));
afterEach(() => jest.useRealTimers());

async function readFetchedAt(load, getCurrentTime = Date.now) {
  const loader = createResourceLoader({ getCurrentTime });
  return (await loader.fetchResource({ load })).fetchedAt;
}

it("dates a slow response by its request", async () => {
  expect(
    await readFetchedAt(async () => jest.advanceTimersByTime(40_000)),
  ).toBe(NOON);
});

it("dates a response by the clock that the response corrected", async () => {
  let offsetMs = 0;

  const fetchedAt = await readFetchedAt(
    async () => (offsetMs = 3_600_000),
    () => Date.now() + offsetMs,
  );

  expect(fetchedAt).toBe(NOON + 3_600_000);
});
