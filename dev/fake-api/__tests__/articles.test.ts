import { getIds, setUpFakeApi } from "./set-up-fake-api";

async function fetchAllIds(client, cursor) {
  const { data } = await client.get("/articles", { params: { cursor } });
  const laterIds = data.nextCursor
    ? await fetchAllIds(client, data.nextCursor)
    : [];
  return [...getIds(data.items), ...laterIds];
}

describe("GET /articles", () => {
  test("lists the 72 news articles newest first, without columns", async () => {
    const { client } = await setUpFakeApi();
    const expectedIds = Array.from(
      { length: 72 },
      (_, index) => `a-${1001 + index}`,
    );
    expect(await fetchAllIds(client)).toEqual(expectedIds);
  });

  test("continues after the cursor when the list changes between pages", async () => {
    const { api, client, fetchItems } = await setUpFakeApi();
    const { nextCursor } = (await client.get("/articles")).data;
    api.publishArticle();
    api.publishArticle();
    api.withdrawArticle("a-1020");
    const [firstItem] = await fetchItems("/articles", { cursor: nextCursor });
    expect(firstItem.id).toBe("a-1021");
  });

  test("pages through articles with equal publishedAt once each", async () => {
    const { api, client } = await setUpFakeApi();
    api.content.articles = [];
    const articles = Array.from({ length: 45 }, () => api.publishArticle());
    expect(await fetchAllIds(client)).toEqual(getIds(articles).reverse());
  });

  test("answers 400 to an invalid cursor", async () => {
    const { client } = await setUpFakeApi();
    expect((await client.get("/articles?cursor=invalid")).status).toBe(400);
  });

  test.each([
    [{ section: "sports", stateCode: "RS" }, ["a-1002"]],
    [{ stateCode: "sd-ka" }, ["a-1003", "a-1034", "a-1062"]],
    [{ countryCode: "SA" }, ["a-1021", "a-1049"]],
    [{ section: "opinion", writerId: "w-1" }, ["c-101", "c-106", "c-111"]],
    [{ stateCode: "DC" }, []],
    [{ countryCode: "CA" }, []],
  ])("filters by %j", async (params, expectedIds) => {
    const { fetchItems } = await setUpFakeApi();
    expect(getIds(await fetchItems("/articles", params))).toEqual(expectedIds);
  });

  test("omits the body from a summary", async () => {
    const { fetchItems } = await setUpFakeApi();
    expect((await fetchItems("/articles"))[0]).not.toHaveProperty("bodyHtml");
  });

  test("sends whole articles with include=body", async () => {
    const { client, fetchItems } = await setUpFakeApi();
    const [article] = await fetchItems("/articles", { include: "body" });
    expect(article).toEqual((await client.get("/articles/a-1001")).data);
  });

  test("sends the first page in under 6 KB", async () => {
    const { api, client } = await setUpFakeApi();
    await client.get("/articles");
    expect(api.requests[0].responseBytes).toBeLessThan(6000);
  });

  test("sends three pages of whole articles in under 150 KB", async () => {
    const { api, client } = await setUpFakeApi();
    let cursor;
    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      const params = { include: "body", cursor };
      cursor = (await client.get("/articles", { params })).data.nextCursor;
    }
    const totalBytes = api.requests.reduce(
      (sum, { responseBytes }) => sum + responseBytes,
      0,
    );
    expect(totalBytes).toBeLessThan(150_000);
  });
});

describe("GET /articles/{id}", () => {
  test("relates the latest other articles of the section", async () => {
    const { client } = await setUpFakeApi();
    const { data } = await client.get("/articles/a-1009");
    expect(getIds(data.related)).toEqual(["a-1001", "a-1017", "a-1025"]);
  });

  test("answers 410 for a withdrawn article", async () => {
    const { api, client } = await setUpFakeApi();
    api.withdrawArticle("a-1001");
    expect((await client.get("/articles/a-1001")).status).toBe(410);
  });

  test("answers 404 for an unknown id", async () => {
    const { client } = await setUpFakeApi();
    expect((await client.get("/articles/a-1")).status).toBe(404);
  });
});

describe("GET /search", () => {
  test("matches a spelling with hamza to a query without it", async () => {
    const { fetchItems } = await setUpFakeApi();
    const items = await fetchItems("/search", { q: "الاقتصاد" });
    expect(items.map(({ title }) => title)).toContain(
      "السمسم ينعش الإقتصاد في القضارف مع ذروة موسم الحصاد",
    );
  });

  test("filters by section", async () => {
    const { fetchItems } = await setUpFakeApi();
    const params = { q: "الاقتصاد", section: "technology" };
    expect(getIds(await fetchItems("/search", params))).toEqual(["a-1007"]);
  });

  test("gives the match as a plain-text snippet", async () => {
    const { api, fetchItems } = await setUpFakeApi();
    api.publishArticle({ bodyHtml: "<p>لغة <b>C++</b> اليوم</p>" });
    expect(await fetchItems("/search", { q: "c++" })).toMatchObject([
      { snippet: "لغة C++ اليوم" },
    ]);
  });

  test("ignores markup", async () => {
    const { fetchItems } = await setUpFakeApi();
    expect(await fetchItems("/search", { q: "blockquote" })).toEqual([]);
  });

  test.each([1, 201])("answers 400 to a query of length %i", async (length) => {
    const { client } = await setUpFakeApi();
    const params = { q: "س".repeat(length) };
    expect((await client.get("/search", { params })).status).toBe(400);
  });
});

test("GET /region-counts counts the last 7 days by kind and code", async () => {
  const { api, fetchItems } = await setUpFakeApi();
  api.content.articles = [];
  api.publishArticle({ stateCode: "KH" });
  api.publishArticle({ stateCode: "KH", countryCode: "KH" });
  api.publishArticle({ stateCode: "KH", publishedAt: "2027-01-03T12:07:00Z" });
  expect(await fetchItems("/region-counts")).toEqual([
    { kind: "state", code: "KH", articleCount: 2 },
    { kind: "country", code: "KH", articleCount: 1 },
  ]);
});
