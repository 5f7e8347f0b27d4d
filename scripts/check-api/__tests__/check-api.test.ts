import axios from "axios";

import { startFakeApi } from "../../../dev/fake-api/start-fake-api";
import { checkContentApi } from "../check-content-api";
import { formatHttpDate, startStubServer } from "./start-stub-server";

const ARTICLE = {
  id: "a-1",
  title: "جسر جديد",
  section: "economy",
  publishedAt: "2027-01-10 06:55:43",
  canonicalUrl: "/a-1",
};

let api;

beforeEach(async () => {
  api = await startFakeApi();
});

afterEach(() => api.close());

async function listProblems(serverRef) {
  const { calls } = await checkContentApi(api.baseUrl, { serverRef });
  return calls.flatMap(({ url, problems }) =>
    problems.map((problem) => `${url} ${problem}`),
  );
}

async function listNotes() {
  return (await checkContentApi(api.baseUrl)).notes.join("\n");
}

async function listStubProblems(responses, url) {
  const baseUrl = await startStubServer((requestUrl) => responses[requestUrl]);
  const { calls } = await checkContentApi(baseUrl);
  return calls.find((call) => call.url === url).problems;
}

describe("a conforming server", () => {
  it("has no problems", async () => {
    expect(await listProblems()).toEqual([]);
  });

  it("has every optional feature", async () => {
    expect(await listNotes()).toContain("Optional features not found:\n  none");
  });

  it("receives GET requests only", async () => {
    await checkContentApi(api.baseUrl);
    expect(new Set(api.requests.map(({ method }) => method))).toEqual(
      new Set(["GET"]),
    );
  });
});

describe("a spec-only server", () => {
  beforeEach(() => api.setSpecOnly(true));

  it("has no problems", async () => {
    expect(await listProblems()).toEqual([]);
  });

  it("has no optional field, parameter or ETag", async () => {
    expect(await listNotes()).toContain(
      "found:\n  Date header\n  /control-layer\nOptional",
    );
  });
});

it("skips the news calls of a server beside a WordPress site", async () => {
  const { calls } = await checkContentApi(api.baseUrl, { hasNews: false });
  expect(calls.map(({ url }) => url).sort()).toEqual([
    "/bank-formats",
    "/control-layer",
    "/matches",
    "/rates",
    "/videos",
    "/weather",
  ]);
});

describe("an envelope", () => {
  it("may be a bare array", async () => {
    const responses = { "/articles": { body: [ARTICLE] } };
    expect(await listStubProblems(responses, "/articles")).toEqual([]);
  });

  it("does not hide which record is dropped", async () => {
    const data = [ARTICLE, { ...ARTICLE, id: "a-2", title: "" }];
    const responses = { "/articles": { body: { data } } };
    expect(await listStubProblems(responses, "/articles")).toEqual([
      'items.1 (id "a-2"): title is invalid, received ""; the app drops the record',
    ]);
  });

  it("of a list is named when the server uses another", async () => {
    const responses = { "/writers": { body: { writers: [] } } };
    expect(await listStubProblems(responses, "/writers")).toEqual([
      'expected a list as {"items":[...]}, {"data":[...]} or a bare array, received {"writers":[]}; the app rejects the response',
    ]);
  });

  it("of a record is named when the server uses another", async () => {
    const responses = {
      "/articles": { body: [ARTICLE] },
      "/articles/a-1": { body: { article: {} } },
    };
    expect(await listStubProblems(responses, "/articles/a-1")).toEqual([
      'expected a record as {"id":...} or {"data":{"id":...}}, received {"article":{}}; the app rejects the response',
    ]);
  });
});

describe("the headers", () => {
  function listHeaderProblems(headers, body = [ARTICLE]) {
    return listStubProblems({ "/articles": { body, headers } }, "/articles");
  }

  it("fail without gzip", async () => {
    expect(await listHeaderProblems({}, Array(20).fill(ARTICLE))).toEqual([
      expect.stringContaining("bytes came without gzip"),
    ]);
  });

  it.each([
    [60, "Date is 60 minutes ahead of"],
    [-180, "Date is 180 minutes behind"],
  ])("fail with a Date that is off by %i minutes", async (minutes, text) => {
    expect(await listHeaderProblems({ Date: formatHttpDate(minutes) })).toEqual(
      [expect.stringContaining(text)],
    );
  });

  it("fail when a phone may replay the response", async () => {
    expect(
      await listHeaderProblems({ "Cache-Control": "max-age=600" }),
    ).toEqual([expect.stringContaining("Cache-Control lacks no-cache")]);
  });

  it("pass with an old Date that Age explains", async () => {
    const headers = { Date: formatHttpDate(-30), Age: "1800" };
    expect(await listHeaderProblems(headers)).toEqual([]);
  });
});

describe("invalid content", () => {
  it("names the record and field of a dropped record", async () => {
    api.content.rates[0].sell = 0;
    expect(await listProblems()).toEqual([
      '/rates items.0 (code "USD"): sell is invalid, received 0; the app drops the record',
    ]);
  });

  it("names an omitted optional field by its index in the response", async () => {
    api.content.writers[0].name = null;
    api.content.writers[1].avatarUrl = "avatar.png";
    expect(await listProblems()).toContain(
      '/writers items.1 (id "w-2"): optional avatarUrl is invalid, received "avatar.png"; the app omits it',
    );
  });

  it("names an omitted optional field of a nested record", async () => {
    api.content.controlLayer.parties[1].isContested = "yes";
    expect(await listProblems()).toEqual([
      '/control-layer optional parties.1.isContested is invalid, received "yes"; the app omits it',
    ]);
  });

  it("names an invalid expiresAt that the default would hide", async () => {
    api.content.breakingItems[0].expiresAt = "tomorrow";
    expect(await listProblems()).toEqual([
      '/breaking items.0 (articleId "a-1005"): optional expiresAt is invalid, received "tomorrow"; the app uses the default',
    ]);
  });

  it("names the field that makes the app reject an article", async () => {
    api.content.articles.find(({ id }) => id === "a-1001").bodyHtml = null;
    expect(await listProblems()).toContain(
      "/articles/a-1001 bodyHtml is invalid, received null; the app rejects the response",
    );
  });

  it("reports a control layer that lies outside Sudan", async () => {
    api.content.controlLayer.zones[0].polygonPath = "M2 48 L3 48 L3 49 Z";
    expect(await listProblems()).toEqual([
      expect.stringMatching(/^\/control-layer .*outside Sudan.*rejects/),
    ]);
  });

  it("accepts null, empty and unknown optional fields", async () => {
    Object.assign(api.content.writers[0], { avatarUrl: null, rank: 1 });
    api.content.writers[1].avatarUrl = "";
    expect(await listProblems()).toEqual([]);
  });

  it("names an unknown status of a verify request", async () => {
    const { data } = await axios.post(
      `${api.baseUrl}/verify`,
      { claimText: "هل تأجلت امتحانات الشهادة؟" },
      { headers: { "Idempotency-Key": "key-1" } },
    );
    api.setVerifyStatus(data.serverRef, "archived");
    expect(await listProblems(data.serverRef)).toEqual([
      `/verify/${data.serverRef} optional status is invalid, received "archived"; the app omits it`,
    ]);
  });
});

it.each([
  [{ type: "refusal" }, "no response arrived"],
  [{ type: "status", status: 503 }, "response has status 503"],
  [{ type: "status", status: 404 }, "response has status 404"],
  [{ type: "captive-portal" }, "response is a web page, not JSON"],
  [{ type: "truncated-json" }, "response is not JSON"],
  [{ type: "oversized" }, "response exceeds 5000000 bytes"],
  [
    { type: "all-malformed" },
    "all 18 records in items are invalid; the app rejects the response",
  ],
])("reports the fault %j of one call", async (fault, expectedProblem) => {
  api.setFault(fault, "weather");
  expect(await listProblems()).toContain(`/weather ${expectedProblem}`);
});

it("reports a search that does not normalise Arabic", async () => {
  // The first two requests use the headline's own spelling.
  api.setFault({ type: "empty", skipCount: 2 }, "search");
  expect(await listProblems()).toEqual([
    expect.stringContaining("q is not normalised"),
  ]);
});
