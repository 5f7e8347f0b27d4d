import { setUpFakeApi } from "./set-up-fake-api";

test("serves the admin page", async () => {
  const { client } = await setUpFakeApi();
  expect((await client.get("/admin")).data).toContain("Mogran fake API");
});

test("sets and clears a fault", async () => {
  const { client } = await setUpFakeApi();
  const fault = { type: "status", status: 502 };
  await client.post("/admin/faults", { fault, call: "rates" });
  expect((await client.get("/rates")).status).toBe(502);
  await client.delete("/admin/faults");
  expect((await client.get("/rates")).status).toBe(200);
});

test("names the missing field of an invalid fault", async () => {
  const { client } = await setUpFakeApi();
  const fault = { type: "delay" };
  expect(await client.post("/admin/faults", { fault })).toMatchObject({
    status: 400,
    data: { error: "fault.delayMs: Required" },
  });
});

test("switches spec-only mode on", async () => {
  const { client } = await setUpFakeApi();
  await client.put("/admin/spec-only", { isSpecOnly: true });
  expect((await client.get("/region-counts")).status).toBe(404);
});

test("publishes an article at the top of the list", async () => {
  const { client, fetchItems } = await setUpFakeApi();
  await client.post("/admin/articles", { title: "خبر جديد" });
  expect((await fetchItems("/articles"))[0].title).toBe("خبر جديد");
});

test("withdraws a breaking item", async () => {
  const { client, fetchItems } = await setUpFakeApi();
  await client.delete("/admin/breaking/a-1005");
  expect(await fetchItems("/breaking")).toEqual([]);
});

test("lists the push payloads after a sequence number", async () => {
  const { client } = await setUpFakeApi();
  await client.post("/admin/push", { type: "first" });
  await client.post("/admin/push", { type: "second" });
  expect((await client.get("/admin/push?after=1")).data).toEqual({
    permission: "granted",
    sequence: 2,
    payloads: [{ type: "second" }],
  });
});

test("denies the push permission", async () => {
  const { client } = await setUpFakeApi();
  await client.put("/admin/push/permission", { permission: "denied" });
  expect((await client.get("/admin/push")).data.permission).toBe("denied");
});
