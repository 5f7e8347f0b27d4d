import { once } from "node:events";
import { createServer } from "node:http";

import { createHttpClient } from "../http-client";

const DATE = "Sun, 10 Jan 2027 12:00:00 GMT";
const NOON = Date.parse(DATE);
const WEB_PAGE = "<!doctype html><title>صفحة</title>";

/** Sends request to a server that gives one fixed response, or none for null. */
async function exchange(response, request = {}) {
  const server = createServer((_, serverResponse) => {
    if (!response) return;
    const { status = 200, headers = {}, body = "{}" } = response;
    serverResponse.writeHead(status, { Date: DATE, ...headers }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const events = [];
  const client = createHttpClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    onResponse: (event) => events.push(event),
  });

  const result = await client.sendRequest({ url: "/", ...request }).then(
    (body) => ({ body }),
    (error) => ({ error }),
  );
  server.close().closeAllConnections();
  return { ...result, events };
}

describe("the server's time", () => {
  it("spans Date to Date plus Age", async () => {
    const { events } = await exchange({
      headers: { "Cache-Control": "no-cache", Age: "1800" },
    });

    expect(events[0].serverTime).toEqual({
      earliest: NOON,
      latest: NOON + 1_800_000,
    });
  });

  it.each([{}, { "Cache-Control": "public, max-age=600" }])(
    "is unknown when the phone may replay a response with %j",
    async (headers) => {
      const { events } = await exchange({ headers });

      expect(events[0].serverTime).toBeUndefined();
    },
  );

  it("is read from a POST, which no cache stores", async () => {
    const { events } = await exchange({}, { method: "POST" });

    expect(events[0].serverTime.earliest).toBe(NOON);
  });
});

describe.each([200, 511])(
  "a captive portal's page with status %i",
  (status) => {
    it("is a connection failure", async () => {
      const { error } = await exchange({ status, body: WEB_PAGE });

      expect(error.kind).toBe("connection");
    });

    it("does not prove the connection", async () => {
      const { events } = await exchange({ status, body: WEB_PAGE });

      expect(events).toEqual([]);
    });
  },
);

it("reports an error status as a response that is no success", async () => {
  const { events } = await exchange({ status: 503 });

  expect(events).toMatchObject([{ isSuccess: false }]);
});

it.each([
  [WEB_PAGE, true],
  ['{"error":"not found"}', false],
  ["", false],
])("marks a 404 with the body %j as isHtmlPage %s", async (body, expected) => {
  const { error } = await exchange({ status: 404, body });

  expect(error.isHtmlPage).toBe(expected);
});

it.each(["120", "Sun, 10 Jan 2027 12:02:00 GMT"])(
  "reads Retry-After: %s as two minutes",
  async (value) => {
    const { error } = await exchange({
      status: 503,
      headers: { "Retry-After": value },
    });

    expect(error.retryAfterMs).toBe(120_000);
  },
);

it("ends a request at its own timeoutMs", async () => {
  const { error } = await exchange(null, { timeoutMs: 1 });

  expect(error.kind).toBe("connection");
});

it("sends nothing for an aborted signal", async () => {
  const { events } = await exchange({}, { signal: AbortSignal.abort() });

  expect(events).toEqual([]);
});

it("refuses a response over 5 MB before parsing it", async () => {
  const { error } = await exchange({ body: `"${"س".repeat(2_600_000)}` });

  expect(error.message).toBe("response exceeds 5000000 bytes");
});
