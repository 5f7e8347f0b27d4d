import { once } from "node:events";
import { createServer } from "node:http";

let stubServer;

afterEach(() => void stubServer?.close().closeAllConnections());

/** A server without gzip. getResponse returns undefined for a 404. */
export async function startStubServer(getResponse) {
  stubServer = createServer((request, response) => {
    const {
      body,
      headers,
      status = 200,
    } = getResponse(decodeURIComponent(request.url)) ?? { status: 404 };
    response
      .writeHead(status, { "Cache-Control": "no-cache", ...headers })
      .end(JSON.stringify(body));
  });
  await once(stubServer.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${stubServer.address().port}`;
}

export function formatHttpDate(offsetMinutes) {
  return new Date(Date.now() + offsetMinutes * 60_000).toUTCString();
}
