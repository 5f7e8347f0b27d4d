import { setUpFakeApi } from "./set-up-fake-api";

const CLAIM_TEXT = "هل تأجلت امتحانات الشهادة؟";

function submitClaim(client, claimText = CLAIM_TEXT) {
  const headers = { "Idempotency-Key": "key-1" };
  return client.post("/verify", { claimText }, { headers });
}

test("returns a serverRef of three groups of four characters", async () => {
  const { client } = await setUpFakeApi();
  const { data } = await submitClaim(client);
  expect(data.serverRef).toMatch(/^[A-Z2-9]{4}(-[A-Z2-9]{4}){2}$/);
});

test("stores one request when a lost response is retried", async () => {
  const { api, client } = await setUpFakeApi();
  api.setFault({ type: "lost-response", requestCount: 1 }, "verify-submit");
  await expect(submitClaim(client)).rejects.toThrow("socket hang up");
  const [{ serverRef }] = api.verifyRequests;
  expect((await submitClaim(client)).data).toEqual({ serverRef });
  expect(api.verifyRequests).toHaveLength(1);
});

test("requires Idempotency-Key", async () => {
  const { client } = await setUpFakeApi();
  const { status } = await client.post("/verify", { claimText: CLAIM_TEXT });
  expect(status).toBe(400);
});

test.each([
  [9, 400],
  [10, 200],
  [2000, 200],
  [2001, 400],
])(
  "answers a claim of %i characters with %i",
  async (length, expectedStatus) => {
    const { client } = await setUpFakeApi();
    const { status } = await submitClaim(client, "س".repeat(length));
    expect(status).toBe(expectedStatus);
  },
);

test("reports the status and note without the submitted text", async () => {
  const { api, client } = await setUpFakeApi();
  const { serverRef } = (await submitClaim(client)).data;
  api.setVerifyStatus(serverRef, "verified_false", "لم تتأجل.");
  expect((await client.get(`/verify/${serverRef}`)).data).toEqual({
    status: "verified_false",
    verdictNote: "لم تتأجل.",
  });
});

test("accepts a verdict through the admin route", async () => {
  const { api, client } = await setUpFakeApi();
  const { serverRef } = (await submitClaim(client)).data;
  await client.put(`/admin/verify/${serverRef}`, { status: "misleading" });
  expect(api.verifyRequests[0].status).toBe("misleading");
});
