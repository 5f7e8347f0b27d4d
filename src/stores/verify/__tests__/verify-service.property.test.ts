import fc from "fast-check";

import { advanceTime, setUpService } from "./set-up-service";

const HOUR_MS = 3_600_000;

/** The model lists the claims that the reader submitted and has not deleted. */
function createModel() {
  return { claims: new Set(), cancelledClaims: new Set(), claimCount: 0 };
}

function listStoredClaims(phone) {
  return [...phone.keyValueStorage.values]
    .filter(([key]) => key !== "verify-draft")
    .map(([, json]) => JSON.parse(json).data.submission.claimText);
}

function createCommand(label, run) {
  return {
    check: () => true,
    toString: () => label,
    async run(model, phone) {
      await run(model, phone);
      await advanceTime();
      if (!phone.isRunning()) await phone.launch();

      expect(new Set(listStoredClaims(phone))).toEqual(model.claims);
      const serverClaims = phone.server.listClaims();
      expect(serverClaims).toEqual([...new Set(serverClaims)]);
    },
  };
}

/** After a kill, the reader submits again if the form still holds the text. */
async function submitClaim(model, phone, killPoint) {
  const claimText = `claim number ${model.claimCount++}`;
  const submission = { claimText, contactPhone: "0912345678" };
  phone.killAfterStorageChanges(killPoint);
  await phone.submit(submission);
  if (!phone.isRunning()) await phone.launch();
  phone.killAfterStorageChanges(Infinity);
  if (phone.getDraftText() === claimText) {
    await phone.verify.submitDraft(submission);
  }
  model.claims.add(claimText);
}

async function deleteRequest(model, phone, index) {
  const requests = phone.getRequests();
  const request = requests[index % requests.length];
  if (!request) return;
  phone.killAfterStorageChanges(Infinity);
  await phone.verify.deleteRequest(request.localId);

  const { claimText } = request.submission;
  model.claims.delete(claimText);
  if (!phone.server.listClaims().includes(claimText)) {
    model.cancelledClaims.add(claimText);
  }
}

async function retryFailedRequests(phone) {
  for (const request of phone.getRequests()) {
    if (request.status === "failed") await phone.verify.retryRequest(request);
  }
}

const commands = [
  fc
    .constantFrom(1, 2, 3, 4, 5, Infinity, Infinity)
    .map((killPoint) =>
      createCommand(`submit, kill at ${killPoint}`, (model, phone) =>
        submitClaim(model, phone, killPoint),
      ),
    ),
  fc
    .boolean()
    .map((isOnline) =>
      createCommand(`online ${isOnline}`, (_, phone) =>
        phone.setDeviceStatus({ isOnline }),
      ),
    ),
  fc
    .constantFrom(
      "accept",
      "lost-response",
      "hang",
      { status: 503 },
      { status: 429, retryAfterMs: 30_000 },
      { status: 400 },
    )
    .map((outcome) =>
      createCommand(`outcome ${JSON.stringify(outcome)}`, (_, { server }) => {
        server.outcome = outcome;
      }),
    ),
  fc
    .constantFrom(1000, 10_000, 120_000)
    .map((durationMs) =>
      createCommand(`wait ${durationMs}`, () => advanceTime(durationMs)),
    ),
  fc
    .integer({ min: 1, max: 3 })
    .map((changeCount) =>
      createCommand(`kill after ${changeCount} changes`, (_, phone) =>
        phone.killAfterStorageChanges(changeCount),
      ),
    ),
  fc
    .nat(5)
    .map((index) =>
      createCommand(`delete ${index}`, (model, phone) =>
        deleteRequest(model, phone, index),
      ),
    ),
  fc.constant(createCommand("restart", (_, phone) => phone.launch())),
  fc.constant(createCommand("retry", (_, phone) => retryFailedRequests(phone))),
];

async function restoreConnection(phone) {
  phone.killAfterStorageChanges(Infinity);
  phone.server.outcome = "accept";
  await phone.setDeviceStatus({ isOnline: true });
  await advanceTime(HOUR_MS);
  await retryFailedRequests(phone);
  await advanceTime(HOUR_MS);
}

it("delivers each request exactly once, whatever interrupts it", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.commands(commands, { maxCommands: 40, size: "max" }),
      async (sequence) => {
        const model = createModel();
        const phone = await setUpService();
        await fc.asyncModelRun(() => ({ model, real: phone }), sequence);
        await restoreConnection(phone);

        const keptClaims = phone.server
          .listClaims()
          .filter(
            (claim) =>
              model.claims.has(claim) || model.cancelledClaims.has(claim),
          );
        expect(keptClaims.sort()).toEqual([...model.claims].sort());
        expect(phone.keyValueStorage.dump()).not.toContain("0912345678");
      },
    ),
    { seed: 20270110, numRuns: 150 },
  );
});
