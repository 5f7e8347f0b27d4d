import { createHash } from "node:crypto";

import compression from "compression";
import cors from "cors";
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from "express";
import { ZodError } from "zod/v3";

import { DAY_MS, SECOND_MS } from "../../src/lib/durations";
import { HttpError } from "./http-error";
import { transmitResponse } from "./middleware/transmit-response";
import { addAdminRoutes } from "./routes/admin-routes";
import { addArticleRoutes } from "./routes/article-routes";
import { addMediaRoutes } from "./routes/media-routes";
import { addPushTokenRoutes } from "./routes/push-token-routes";
import { addResourceRoutes } from "./routes/resource-routes";
import { addVerifyRoutes } from "./routes/verify-routes";
import type { ServerState } from "./server-state";

// compression() prefers Brotli, which the HTTP client on Android lacks.
const acceptGzipOnly: RequestHandler = (request, _response, next) => {
  request.headers["accept-encoding"] =
    request.acceptsEncodings("gzip") || "identity";
  next();
};

const rejectUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new HttpError(404, `no route matches ${method} ${path}`);
};

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof ZodError) {
    const messages = error.issues.map(
      ({ path, message }) => `${path.join(".") || "input"}: ${message}`,
    );
    response.status(400).json({ error: messages.join("; ") });
  } else {
    response.status(error.status ?? 500).json({ error: error.message });
  }
};

/**
 * Every route is on the one router, and every request ends in a handler here.
 * Express leaves a router through setImmediate, which fake timers suspend.
 */
export function createApp(state: ServerState): Express {
  const app = express();
  app.disable("x-powered-by");
  app.set("etag", (body: Buffer) =>
    state.isSpecOnly
      ? undefined
      : `W/"${createHash("sha1").update(body).digest("base64url")}"`,
  );

  app.use(
    cors({
      exposedHeaders: ["Date", "Age", "ETag", "Retry-After"],
      maxAge: DAY_MS / SECOND_MS,
    }),
  );
  app.use((_request, response, next) => {
    response.set("Date", new Date(state.getCurrentTime()).toUTCString());
    response.set("Cache-Control", "no-store");
    next();
  });

  // Before transmitResponse, so admin requests are not recorded or throttled.
  addAdminRoutes(app, state);

  app.use(transmitResponse(state), acceptGzipOnly, compression());
  app.use(express.json());
  addArticleRoutes(app, state);
  addResourceRoutes(app, state);
  addVerifyRoutes(app, state);
  addPushTokenRoutes(app, state);
  addMediaRoutes(app, state);

  app.use(rejectUnknownRoute, sendError);
  return app;
}
