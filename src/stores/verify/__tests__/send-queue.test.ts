import { advanceTime, CLAIM_TEXT, setUpService } from "./set-up-service";

const HOUR_MS = 3_600_000;

async function submitWithOutcome(outcome) {
  const phone = await setUpService();
  phone.server.outcome = outcome;
  await phone.submit();
  return phone;
}

it("retries after 5, 20 and 60 seconds", async () => {
  const { server } = await submitWithOutcome({ status: 503 });
  const postCounts = [];
  for (const durationMs of [4999, 1, 19_999, 1, 59_999, 1]) {
    await advanceTime(durationMs);
    postCounts.push(server.postCount);
  }
  expect(postCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

it.each([
  { status: 500 },
  { status: 408 },
  { status: 429 },
  { status: 403 },
  { status: 400, isHtmlPage: true },
  "lost-response",
])("fails after four attempts that end in %j", async (outcome) => {
  const phone = await submitWithOutcome(outcome);
  await advanceTime(HOUR_MS);
  expect(phone.server.postCount).toBe(4);
  expect(phone.getStatuses()).toEqual(["failed"]);
});

it.each([400, 413, 422])("fails at once on status %i", async (status) => {
  const phone = await submitWithOutcome({ status });
  expect(phone.getRequests()).toMatchObject([
    { status: "failed", isRejected: true, mayBeDelivered: false },
  ]);
});

it("keeps the failure count across restarts", async () => {
  const phone = await submitWithOutcome({ status: 503 });
  await advanceTime(25_000);
  await phone.launch();
  await advanceTime(HOUR_MS);
  expect(phone.server.postCount).toBe(4);
});

it("honours Retry-After for every request, also after a restart", async () => {
  const phone = await submitWithOutcome({ status: 429, retryAfterMs: 600_000 });
  phone.server.outcome = "accept";
  await phone.submit({ claimText: "خبر ثانٍ ينتظر دوره" });
  await phone.launch();

  await advanceTime(599_999);
  expect(phone.getStatuses()).toEqual(["queued", "queued"]);
  await advanceTime(1);
  expect(phone.getStatuses()).toEqual(["submitted", "submitted"]);
});

it("sends at once on Retry during a Retry-After wait", async () => {
  const phone = await submitWithOutcome({
    status: 503,
    retryAfterMs: 2 * HOUR_MS,
  });
  phone.server.outcome = "accept";
  await phone.submit({ claimText: "خبر ثانٍ ينتظر دوره" });

  await phone.verify.retryRequest(phone.getRequests()[0]);
  await advanceTime();

  expect(phone.getStatuses()).toEqual(["submitted", "submitted"]);
});

it("sends although the network monitor wrongly says offline", async () => {
  const phone = await setUpService({ isOnline: false });
  phone.isMonitorWrong = true;
  await phone.submit();
  expect(phone.getStatuses()).toEqual(["submitted"]);
});

it("sends within a minute of a reconnection that the network monitor misses", async () => {
  const phone = await setUpService({ isOnline: false });
  await phone.submit();
  phone.isMonitorWrong = true;
  await advanceTime(60_000);
  expect(phone.getStatuses()).toEqual(["submitted"]);
});

it("makes no further attempt in the background", async () => {
  const phone = await submitWithOutcome("hang");
  await phone.setDeviceStatus({ isForeground: false });
  await advanceTime(HOUR_MS);
  expect(phone.server.postCount).toBe(1);
});

it("ends a backoff when the clock is set back", async () => {
  const phone = await submitWithOutcome({ status: 503 });
  phone.server.outcome = "accept";
  jest.setSystemTime(Date.now() - 24 * HOUR_MS);
  await phone.launch();
  expect(phone.getStatuses()).toEqual(["submitted"]);
});

it("uses no retry while offline", async () => {
  const phone = await submitWithOutcome({ status: 503 });
  await phone.setDeviceStatus({ isOnline: false });
  await advanceTime(HOUR_MS);
  expect(phone.getRequests()).toMatchObject([
    { status: "queued", failureCount: 1 },
  ]);
});

it.each([{ isOnline: false }, { isForeground: false }])(
  "does not count an attempt that times out after %j",
  async (status) => {
    const phone = await submitWithOutcome("hang");
    await phone.setDeviceStatus(status);
    await advanceTime(HOUR_MS);
    expect(phone.getRequests()).toMatchObject([{ failureCount: 0 }]);
  },
);

it("sends an interrupted request when the app resumes", async () => {
  const phone = await submitWithOutcome("hang");
  await phone.setDeviceStatus({ isForeground: false });
  await advanceTime(HOUR_MS);
  phone.server.outcome = "accept";
  await phone.setDeviceStatus({ isForeground: true });
  expect(phone.getStatuses()).toEqual(["submitted"]);
});

it("sends one request at a time, oldest first", async () => {
  const phone = await setUpService({ isOnline: false });
  await phone.submit();
  await advanceTime(1000);
  await phone.submit({ claimText: "خبر ثانٍ ينتظر دوره" });
  phone.server.outcome = "hang";
  await phone.setDeviceStatus({ isOnline: true });
  expect(phone.server.listClaims()).toEqual([CLAIM_TEXT]);
});

it("gives a retried request four new attempts under the same key", async () => {
  const phone = await submitWithOutcome("lost-response");
  await advanceTime(HOUR_MS);
  await phone.verify.retryRequest(phone.getRequests()[0]);
  await advanceTime(HOUR_MS);
  expect(phone.server.postCount).toBe(8);
  expect(phone.server.listClaims()).toEqual([CLAIM_TEXT]);
});

it("leaves nothing stored and sends no more after a delete in mid-send", async () => {
  const phone = await submitWithOutcome("hang");
  await phone.verify.deleteRequest(phone.getRequests()[0].localId);
  await advanceTime(HOUR_MS);
  expect(phone.keyValueStorage.dump()).toBe("");
  expect(phone.server.postCount).toBe(1);
});

it("marks a request as possibly delivered after a kill in mid-send", async () => {
  const phone = await submitWithOutcome("hang");
  phone.server.outcome = { status: 403 };
  await phone.launch();
  expect(phone.getRequests()).toMatchObject([{ mayBeDelivered: true }]);
});
