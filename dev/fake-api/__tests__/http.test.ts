import { setUpFakeApi } from "./set-up-fake-api";

test("takes the Date header from getCurrentTime", async () => {
  const { client } = await setUpFakeApi({
    getCurrentTime: () => Date.parse("2030-05-01T08:00:00Z"),
  });
  const { headers } = await client.get("/rates");
  expect(headers.date).toBe("Wed, 01 May 2030 08:00:00 GMT");
});

test("answers 304 without a body to a matching ETag", async () => {
  const { api, client } = await setUpFakeApi();
  const { headers } = await client.get("/breaking");
  await client.get("/breaking", { headers: { "If-None-Match": headers.etag } });
  expect(api.requests[1]).toMatchObject({ status: 304, responseBytes: 0 });
});

test("changes the ETag with the content", async () => {
  const { api, client } = await setUpFakeApi();
  const { headers } = await client.get("/breaking");
  api.publishBreakingItem({ articleId: "a-1001" });
  const { status } = await client.get("/breaking", {
    headers: { "If-None-Match": headers.etag },
  });
  expect(status).toBe(200);
});

test.each([
  ["/articles", "no-cache"],
  ["/search?q=ab", "no-store"],
  ["/verify/K7QM-42XD-9TRB", "no-store"],
  ["/media/thumbnails/hospital.webp", "public, max-age=31536000, immutable"],
])("sends %s with Cache-Control: %s", async (path, expectedValue) => {
  const { client } = await setUpFakeApi();
  const { headers } = await client.get(path);
  expect(headers["cache-control"]).toBe(expectedValue);
});

test("exposes the clock and retry headers to any origin", async () => {
  const { client } = await setUpFakeApi();
  expect((await client.get("/rates")).headers).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-expose-headers": "Date,Age,ETag,Retry-After",
  });
});

test("records a request with its gzipped size", async () => {
  const { api, client } = await setUpFakeApi();
  const { data, headers } = await client.get("/articles?section=sports", {
    decompress: false,
    responseType: "arraybuffer",
  });
  expect(headers["content-encoding"]).toBe("gzip");
  expect(api.requests).toMatchObject([
    {
      method: "GET",
      path: "/articles",
      query: { section: "sports" },
      status: 200,
      responseBytes: data.length,
    },
  ]);
});

test("records neither admin requests nor preflights", async () => {
  const { api, client } = await setUpFakeApi();
  await client.get("/admin/state");
  await client.get("/admin/unknown");
  await client.options("/verify");
  expect(api.requests).toEqual([]);
});

test("builds media URLs from the Host header", async () => {
  const { client } = await setUpFakeApi();
  const { data } = await client.get("/articles/a-1004", {
    headers: { Host: "laptop.example:4000" },
  });
  const mediaUrl = "http://laptop.example:4000/media";
  expect(data.imageUrl).toBe(`${mediaUrl}/images/meroe-pyramids.webp`);
  expect(data.bodyHtml).toContain(`src="${mediaUrl}/images/camel-herd.webp"`);
});

test("serves an illustration as WebP", async () => {
  const { client } = await setUpFakeApi();
  const { data } = await client.get("/media/images/hospital.webp", {
    responseType: "arraybuffer",
  });
  expect(data.subarray(8, 12).toString()).toBe("WEBP");
});

test("serves a byte range of a video", async () => {
  const { client } = await setUpFakeApi();
  const response = await client.get("/media/videos/nile.mp4", {
    headers: { Range: "bytes=4-7" },
  });
  expect(response).toMatchObject({ status: 206, data: "ftyp" });
});

test.each(["/unknown", "/media/images/unknown.webp", "/media/videos/x.mp4"])(
  "answers 404 to %s",
  async (path) => {
    const { client } = await setUpFakeApi();
    expect((await client.get(path)).status).toBe(404);
  },
);
