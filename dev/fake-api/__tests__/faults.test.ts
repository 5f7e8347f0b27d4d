import { setUpFakeApi, waitUntil } from "./set-up-fake-api";

async function fetchStatuses(client, paths) {
  const statuses = [];
  for (const path of paths) statuses.push((await client.get(path)).status);
  return statuses;
}

describe("scope", () => {
  test("applies a fault to its call only", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "status", status: 503 }, "rates");
    expect(await fetchStatuses(client, ["/rates", "/weather"])).toEqual([
      503, 200,
    ]);
  });

  test("applies a fault without a call to all but the admin routes", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "status", status: 500 });
    const paths = ["/rates", "/media/videos/nile.mp4", "/admin/state"];
    expect(await fetchStatuses(client, paths)).toEqual([500, 500, 200]);
  });

  test("skips skipCount requests, then fails requestCount", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({
      type: "status",
      status: 500,
      skipCount: 1,
      requestCount: 2,
    });
    expect(await fetchStatuses(client, Array(4).fill("/rates"))).toEqual([
      200, 500, 500, 200,
    ]);
  });
});

describe("transport faults", () => {
  test("status sends Retry-After", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "status", status: 429, retryAfterSeconds: 30 });
    expect((await client.get("/rates")).headers["retry-after"]).toBe("30");
  });

  test("refusal resets the connection", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "refusal" });
    await expect(client.get("/rates")).rejects.toMatchObject({
      code: "ECONNRESET",
    });
  });

  test("delay answers after delayMs", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "delay", delayMs: 3000 });
    const pendingResponse = client.get("/rates");
    await waitUntil(() => api.requests.length === 1);
    jest.advanceTimersByTime(2999);
    expect(api.requests[0].status).toBeNull();
    jest.advanceTimersByTime(1);
    expect((await pendingResponse).status).toBe(200);
  });

  test("hang answers after clearFaults", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "hang" });
    const pendingResponse = client.get("/rates");
    await waitUntil(() => api.requests.length === 1);
    expect(api.requests[0].status).toBeNull();
    api.clearFaults();
    expect((await pendingResponse).status).toBe(200);
  });

  test("close resets a hanging request", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "hang" });
    const pendingError = client.get("/rates").catch((error) => error);
    await waitUntil(() => api.requests.length === 1);
    await api.close();
    expect((await pendingError).code).toBe("ECONNRESET");
  });

  test("captive-portal answers 200 with HTML", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "captive-portal" });
    expect(await client.get("/rates")).toMatchObject({
      status: 200,
      data: expect.stringMatching(/^<!doctype html>/),
    });
  });

  test("the bandwidth limit queues responses on one link", async () => {
    const { api, client } = await setUpFakeApi();
    api.content.writers = [];
    // The 12 bytes of {"items":[]} take one second.
    api.setBandwidthLimit({ bitsPerSecond: 96, latencyMs: 500 });
    const pendingResponses = [client.get("/writers"), client.get("/writers")];
    await waitUntil(() => api.requests.length === 2);
    const statusesByStep = [1499, 1, 999, 1].map((stepMs) => {
      jest.advanceTimersByTime(stepMs);
      return api.requests.map(({ status }) => status);
    });
    await Promise.all(pendingResponses);
    expect(statusesByStep).toEqual([
      [null, null],
      [200, null],
      [200, null],
      [200, 200],
    ]);
  });
});

describe("body faults", () => {
  test("truncated-json sends unparsable JSON", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "truncated-json" });
    const { data } = await client.get("/rates", { responseType: "text" });
    expect(() => JSON.parse(data)).toThrow("JSON");
  });

  test.each([
    ["one-malformed", [null, "w-1", "w-2", "w-3", "w-4", "w-5"]],
    ["all-malformed", [null, null, null, null, null]],
    ["empty", []],
  ])("%s gives the ids %j", async (type, expectedIds) => {
    const { api, fetchItems } = await setUpFakeApi();
    api.setFault({ type });
    expect((await fetchItems("/writers")).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  test("one-malformed adds an invalid zone to the control layer", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "one-malformed" });
    const { data } = await client.get("/control-layer");
    expect(data.zones[0]).toEqual({ partyId: null, polygonPath: null });
  });

  test("empty withholds the control layer", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "empty" });
    expect((await client.get("/control-layer")).status).toBe(404);
  });

  test("oversized sends valid JSON over 5 MB", async () => {
    const { api, client } = await setUpFakeApi();
    api.setFault({ type: "oversized" });
    const { data } = await client.get("/writers", { responseType: "text" });
    expect(data.length).toBeGreaterThan(5 * 1024 * 1024);
    expect(JSON.parse(data).items).toHaveLength(5);
  });
});
