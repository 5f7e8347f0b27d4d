import { hasUnseenVerdict } from "../verify-request";
import { advanceTime, setUpService } from "./set-up-service";

const HOUR_MS = 3_600_000;

async function submitRequest() {
  const phone = await setUpService();
  const localId = await phone.submit();
  async function relaunch() {
    await phone.launch();
    phone.verify.startVerdictChecks();
    await advanceTime();
  }
  return { phone, localId, relaunch };
}

async function receiveSeenVerdict() {
  const { phone, localId, relaunch } = await submitRequest();
  phone.server.review = { status: "verified_true" };
  await phone.verify.refreshStatuses();
  await phone.verify.markVerdictSeen(localId);
  return { phone, relaunch };
}

it("receives a verdict at launch, as unseen", async () => {
  const { phone, relaunch } = await submitRequest();
  phone.server.review = { status: "misleading" };
  await relaunch();
  expect(phone.getRequests().map(hasUnseenVerdict)).toEqual([true]);
});

it("does not count a review in progress as a verdict", async () => {
  const { phone, relaunch } = await submitRequest();
  await relaunch();
  expect(phone.getRequests().map(hasUnseenVerdict)).toEqual([false]);
});

it.each([
  ["answers", { status: "in_review" }],
  ["fails", null],
])("asks at most once an hour when the server %s", async (_, review) => {
  const { phone, relaunch } = await submitRequest();
  phone.server.review = review;
  const reviewCounts = [];
  for (const durationMs of [0, HOUR_MS - 1, 1]) {
    await advanceTime(durationMs);
    await relaunch();
    reviewCounts.push(phone.server.reviewKeys.length);
  }
  expect(reviewCounts).toEqual([1, 1, 2]);
});

it("asks on reconnecting after an offline launch", async () => {
  const { phone, relaunch } = await submitRequest();
  await phone.setDeviceStatus({ isOnline: false });
  await relaunch();
  await phone.setDeviceStatus({ isOnline: true });
  expect(phone.getStatuses()).toEqual(["in_review"]);
});

it("asks nothing at launch once every request has its verdict", async () => {
  const { phone, relaunch } = await receiveSeenVerdict();
  await advanceTime(2 * HOUR_MS);
  await relaunch();
  expect(phone.server.reviewKeys).toHaveLength(1);
});

it.each([
  [{ status: "verified_true" }, false],
  [{ status: "verified_false" }, true],
  [{ status: "verified_true", verdictNote: "توضيح" }, true],
])(
  "after a seen verdict becomes %j, unseen is %s",
  async (review, isUnseen) => {
    const { phone } = await receiveSeenVerdict();
    phone.server.review = review;
    await phone.verify.refreshStatuses();
    expect(phone.getRequests().map(hasUnseenVerdict)).toEqual([isUnseen]);
  },
);

it("receives a verdict although the network monitor wrongly says offline", async () => {
  const { phone, relaunch } = await submitRequest();
  phone.isMonitorWrong = true;
  await phone.setDeviceStatus({ isOnline: false });
  phone.server.review = { status: "misleading" };
  await relaunch();
  expect(phone.getStatuses()).toEqual(["misleading"]);
});

it("keeps the time of a verdict that a later refresh confirms", async () => {
  const { phone } = await receiveSeenVerdict();
  const changedAt = Date.now();
  await advanceTime(HOUR_MS);
  await phone.verify.refreshStatuses();
  expect(phone.getRequests()).toMatchObject([{ changedAt }]);
});

it("keeps the verdict and its note after an unknown status", async () => {
  const { phone } = await receiveSeenVerdict();
  phone.server.review = { verdictNote: "توضيح" };
  await phone.verify.refreshStatuses();
  expect(phone.getRequests()).toMatchObject([
    { status: "verified_true", verdictNote: undefined, isVerdictUnseen: false },
  ]);
});

describe("with 20 accepted requests", () => {
  async function submitRequests() {
    const phone = await setUpService();
    for (let index = 0; index < 20; index++) {
      await phone.submit();
      await advanceTime(1000);
    }
    return phone;
  }

  it("asks about 15 in one refresh", async () => {
    const { verify, server } = await submitRequests();
    await verify.refreshStatuses();
    expect(server.reviewKeys).toHaveLength(15);
  });

  it("asks about 15 at launch", async () => {
    const { verify, server } = await submitRequests();
    verify.startVerdictChecks();
    await advanceTime();
    expect(server.reviewKeys).toHaveLength(15);
  });

  it("asks about the 10 newest in every refresh", async () => {
    const phone = await submitRequests();
    await phone.verify.refreshStatuses();
    phone.server.review = { status: "misleading" };
    await phone.verify.refreshStatuses();
    expect(phone.getStatuses().slice(0, 10)).toEqual(
      Array(10).fill("misleading"),
    );
  });

  it("reaches all in two refreshes, also when no answer has a status", async () => {
    const { verify, server } = await submitRequests();
    server.review = {};
    await verify.refreshStatuses();
    await verify.refreshStatuses();
    expect(new Set(server.reviewKeys).size).toBe(20);
  });
});
