import { execFile } from "node:child_process";
import path from "node:path";

import axios from "axios";

import { startFakeApi } from "../../../dev/fake-api/start-fake-api";
import { checkApi } from "../check-api";

let api;

beforeEach(async () => {
  api = await startFakeApi();
});

afterEach(() => api.close());

async function listProblems(serverRef) {
  const { calls } = await checkApi(api.baseUrl, serverRef);
  return calls.flatMap(({ url, problems }) =>
    problems.map((problem) => `${url} ${problem}`),
  );
}

async function listFeatures(isFound) {
  const { features } = await checkApi(api.baseUrl);
  return Object.keys(features).filter((name) => features[name] === isFound);
}

function runCommand(...commandArguments) {
  return new Promise((resolve) => {
    const child = execFile(
      "npm",
      ["run", "--silent", "check:api", "--", ...commandArguments],
      { cwd: path.join(__dirname, "../../..") },
      (_, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

describe("a conforming server", () => {
  it("has no problems", async () => {
    expect(await listProblems()).toEqual([]);
  });

  it("has every optional feature", async () => {
    expect(await listFeatures(false)).toEqual([]);
  });

  it("receives GET requests only", async () => {
    await checkApi(api.baseUrl);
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
    expect(await listFeatures(true)).toEqual([
      "Cache-Control: no-cache",
      "Date header",
      "/control-layer",
    ]);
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
  [{ type: "captive-portal" }, "response is not JSON"],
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

describe("the command", () => {
  it("exits with 0 and lists the features of a conforming server", async () => {
    expect(await runCommand(api.baseUrl)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/features found:[^:]* {2}ETag header/),
    });
  });

  it("exits with 1 and names the call that fails", async () => {
    api.setFault({ type: "status", status: 500 }, "rates");
    expect(await runCommand(api.baseUrl)).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining("FAIL GET /rates"),
    });
  });

  it("exits with 2 and prints the usage without a url", async () => {
    expect(await runCommand()).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining("Usage:"),
    });
  });
});
