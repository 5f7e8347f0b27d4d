import { spawnSync } from "node:child_process";
import path from "node:path";

import { startFakeApi } from "../../../dev/fake-api/start-fake-api";
import { PUBLISHER } from "../../../publisher.config";
import { checkWordPress } from "../check-wordpress";
import { runCheck } from "../run-check-api";
import { formatHttpDate, startStubServer } from "./start-stub-server";

async function runCommand(...commandArguments) {
  const log = jest.spyOn(console, "log").mockImplementation();
  const exitCode = await runCheck(commandArguments);
  const stdout = log.mock.calls.join("\n");
  log.mockRestore();
  return { exitCode, stdout };
}

describe("a WordPress site", () => {
  const CATEGORIES = [
    { id: 1, name: "الإقتصاد", slug: "economy-news", parent: 0 },
    { id: 2, name: "أسواق", slug: "markets", parent: 1 },
    { id: 3, name: "تحقيقات", slug: "reports", parent: 0 },
  ];

  function startSite(postsResponse = { body: [] }) {
    return startStubServer((url) => {
      if (url.includes("/wp/v2/categories")) return { body: CATEGORIES };
      if (url.includes("/wp/v2/posts")) return postsResponse;
      if (url.includes("/wp/v2/tags")) return { body: [] };
      if (url.includes("rest_route"))
        return { status: 404, body: { code: "rest_no_route" } };
    });
  }

  async function checkSite(postsResponse) {
    return checkWordPress(await startSite(postsResponse), PUBLISHER.categories);
  }

  async function listLatestPostProblems(postsResponse) {
    const { calls } = await checkSite(postsResponse);
    return calls.find(({ url }) => url === "latest posts").problems;
  }

  it("lists a section's categories with their children", async () => {
    expect((await checkSite()).notes).toContain(
      "  economy: الإقتصاد (economy-news), أسواق (markets)",
    );
  });

  it("lists the categories that fit no section", async () => {
    expect((await checkSite()).notes.slice(-2)).toEqual([
      expect.stringContaining("fit no section"),
      "  تحقيقات (reports)",
    ]);
  });

  it("fails with a wrong Date", async () => {
    const response = { body: [], headers: { Date: formatHttpDate(60) } };
    expect(await listLatestPostProblems(response)).toEqual([
      expect.stringContaining("Date is 60 minutes ahead"),
    ]);
  });

  it("names the envelope that it expected", async () => {
    expect(await listLatestPostProblems({ body: { posts: [] } })).toEqual([
      "expected a bare array of records; the app rejects the response",
    ]);
  });

  it("is recognised by the command", async () => {
    expect(await runCommand(await startSite())).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining("Checking a WordPress site."),
    });
  });
});

describe("the command", () => {
  let api;

  beforeEach(async () => {
    api = await startFakeApi();
  });
  afterEach(() => api.close());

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

  it("exits with 2 and prints the usage without a url", () => {
    const result = spawnSync("npm", ["run", "--silent", "check:api"], {
      cwd: path.join(__dirname, "../../.."),
      encoding: "utf8",
    });

    expect(result).toMatchObject({
      status: 2,
      stderr: expect.stringContaining("Usage:"),
    });
  });
});
