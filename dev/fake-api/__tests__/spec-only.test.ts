import { setUpFakeApi } from "./set-up-fake-api";

async function setUpSpecOnlyApi() {
  const context = await setUpFakeApi();
  context.api.setSpecOnly(true);
  return context;
}

test.each([
  ["/articles", "thumbnailUrl"],
  ["/articles?include=body", "bodyHtml"],
  ["/articles?section=opinion", "writerId"],
  ["/articles/a-1001", "tags"],
  ["/articles/a-1001", "related"],
  ["/articles/a-1001", "imageCaption"],
  ["/search?q=ussd", "snippet"],
  ["/rates", "marketLabelAr"],
  ["/control-layer", "sourceAr"],
  ["/control-layer", "isContested"],
  ["/bank-formats", "branchCode"],
  ["/bank-formats", "accountSuffix"],
])("%s loses %s", async (path, field) => {
  const { api, client } = await setUpFakeApi();
  const fetchJson = async () =>
    (await client.get(path, { responseType: "text" })).data;
  expect(await fetchJson()).toContain(`"${field}":`);
  api.setSpecOnly(true);
  expect(await fetchJson()).not.toContain(`"${field}":`);
});

test("keeps the thumbnailUrl of a video", async () => {
  const { fetchItems } = await setUpSpecOnlyApi();
  expect((await fetchItems("/videos"))[0]).toHaveProperty("thumbnailUrl");
});

test("ignores the writerId parameter", async () => {
  const { fetchItems } = await setUpSpecOnlyApi();
  const params = { section: "opinion", writerId: "w-1" };
  expect(await fetchItems("/articles", params)).toHaveLength(15);
});

test("has no /region-counts", async () => {
  const { client } = await setUpSpecOnlyApi();
  expect((await client.get("/region-counts")).status).toBe(404);
});

test("sends no ETag", async () => {
  const { client } = await setUpSpecOnlyApi();
  expect((await client.get("/rates")).headers.etag).toBeUndefined();
});
