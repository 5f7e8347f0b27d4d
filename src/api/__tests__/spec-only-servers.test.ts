import { ApiError } from "../api-error";
import {
  breakingEndpoint,
  createArticleEndpoint,
  createArticleListEndpoint,
  regionCountsEndpoint,
  writersEndpoint,
} from "../content-api/news-endpoints";
import { controlLayerResource } from "../resources/control-layer";
import { ratesResource } from "../resources/rates";
import { createReviewResource, postSubmission } from "../resources/verify";

const ARTICLE = {
  id: "a-1",
  title: "جسر جديد",
  section: "economy",
  publishedAt: "2027-01-10T04:55:43.000Z",
  canonicalUrl: "https://news.example/a-1",
};
const BREAKING_ITEM = {
  articleId: "a-1",
  title: "جسر جديد",
  createdAt: "2027-01-10T04:00:00.000Z",
  expiresAt: "2027-01-10T06:00:00.000Z",
};
const RATE = {
  code: "USD",
  nameAr: "دولار",
  buy: "1990",
  sell: "2000",
  updatedAt: "2027-01-10T04:00:00.000Z",
};
const articleList = createArticleListEndpoint({});

/** Loads resource from a server that answers with response, or throws it. */
function loadResource(resource, response) {
  return resource.load({
    contentApiUrl: "https://news.example/api",
    onInvalidRecord: jest.fn(),
    async fetchJson() {
      if (response instanceof Error) throw response;
      return response;
    },
  });
}

function createStatusError(status, isHtmlPage = false) {
  return new ApiError("server", `response has status ${status}`, {
    status,
    isHtmlPage,
  });
}

describe("an envelope", () => {
  it.each([
    ["a bare array", [ARTICLE], undefined],
    ["an array under data", { data: [ARTICLE], nextCursor: "2" }, "2"],
    ["a page under data", { data: { items: [ARTICLE], nextCursor: 2 } }, "2"],
  ])("is read as a list when it is %s", async (_, body, nextCursor) => {
    expect(await loadResource(articleList, body)).toEqual({
      items: [ARTICLE],
      nextCursor,
    });
  });

  it("names the expected forms when it is another", async () => {
    await expect(
      loadResource(articleList, { articles: [ARTICLE] }),
    ).rejects.toThrow('{"items":[...]}, {"data":[...]} or a bare array');
  });

  it("is removed from one article", async () => {
    const article = { ...ARTICLE, bodyHtml: "<p>نص &amp; صورة</p>" };
    expect(
      await loadResource(createArticleEndpoint("a-1"), { data: article }),
    ).toEqual(article);
  });

  it("is not confused with an article's own data field", async () => {
    const body = { ...ARTICLE, bodyHtml: "", data: { title: "آخر" } };
    const article = await loadResource(createArticleEndpoint("a-1"), body);
    expect(article.title).toBe("جسر جديد");
  });

  it("is optional for the rates", async () => {
    expect((await loadResource(ratesResource, [RATE])).items).toEqual([RATE]);
  });

  it("does not hide a verdict behind its own status", async () => {
    const body = { status: "ok", data: { status: "misleading" } };
    expect(await loadResource(createReviewResource("R-1"), body)).toEqual({
      status: "misleading",
    });
  });

  it("is removed from a claim's receipt", async () => {
    const httpClient = {
      sendRequest: async () => ({ data: { serverRef: "R-1" } }),
    };
    expect(await postSubmission(httpClient, { claimText: "خبر" }, "key")).toBe(
      "R-1",
    );
  });
});

describe("GET /breaking", () => {
  it.each([
    ["one object", BREAKING_ITEM],
    ["one object under data", { data: BREAKING_ITEM }],
  ])("gives the item of %s", async (_, body) => {
    const { items } = await loadResource(breakingEndpoint, body);
    expect(items).toEqual([BREAKING_ITEM]);
  });

  it.each([
    ["a 204", undefined],
    ["null", null],
    ["null under data", { data: null }],
    ["an empty object", {}],
    ["a 404", createStatusError(404)],
  ])("gives no item for %s", async (_, response) => {
    expect((await loadResource(breakingEndpoint, response)).items).toEqual([]);
  });

  it.each([
    ["a 503", createStatusError(503)],
    ["the host's own 404 page", createStatusError(404, true)],
    ["an error message", { error: "database is down" }],
  ])("fails on %s, so that the known item stays", async (_, response) => {
    await expect(loadResource(breakingEndpoint, response)).rejects.toThrow();
  });
});

describe("the host's own 404 page", () => {
  const error = createStatusError(404, true);

  it("fails the control layer, so that the stored one stays", async () => {
    await expect(loadResource(controlLayerResource, error)).rejects.toBe(error);
  });

  it("means that the server lacks the optional region counts", async () => {
    expect(await loadResource(regionCountsEndpoint, error)).toBeNull();
  });
});

describe("a field", () => {
  it.each([
    ["publishedAt", "2027-01-10 06:55:43", "2027-01-10T04:55:43.000Z"],
    ["publishedAt", "2027-01-10T06:55:43", "2027-01-10T04:55:43.000Z"],
    ["publishedAt", "2027-01-10 06:55:43 +0300", "2027-01-10T03:55:43.000Z"],
    ["section", "science", undefined],
    ["imageUrl", "/uploads/1.png", "https://news.example/uploads/1.png"],
    ["imageUrl", "//cdn.example/1.png", "https://cdn.example/1.png"],
    ["canonicalUrl", "/news/1", "https://news.example/news/1"],
    ["excerpt", "<p>ملخص [&hellip;]</p>", "ملخص"],
    ["title", "&amp;#8220;نفير&amp;#8221;", "“نفير”"],
    ["title", "3 < 5", "3 < 5"],
    ["authorName", "هالة &amp; منى", "هالة & منى"],
  ])("%s of %p is read as %p", async (field, value, expectedValue) => {
    const body = [{ ...ARTICLE, [field]: value }];
    const { items } = await loadResource(articleList, body);
    expect(items).toEqual([{ ...ARTICLE, [field]: expectedValue }]);
  });

  it.each([null, ""])("columnTitle of %p keeps its writer", async (value) => {
    const body = [{ id: 1, name: "هالة &amp; منى", columnTitle: value }];
    expect((await loadResource(writersEndpoint, body)).items).toEqual([
      { id: "1", name: "هالة & منى" },
    ]);
  });
});
