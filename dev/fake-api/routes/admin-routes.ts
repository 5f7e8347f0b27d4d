import path from "node:path";

import express, { type Express, type Request } from "express";
import { z } from "zod/v3";

import { SECTIONS } from "../../../src/lib/sections";
import {
  publishArticle,
  publishBreakingItem,
  setVerifyStatus,
  withdrawArticle,
  withdrawBreakingItem,
} from "../editor-actions";
import { callSchema, faultSchema } from "../faults";
import { sortNewestFirst } from "../pagination";
import { type ServerState, VERIFY_STATUSES } from "../server-state";

const ADMIN_PAGE_DIRECTORY = path.join(__dirname, "../admin-page");
const LISTED_ARTICLE_COUNT = 100;

const textSchema = z.string().min(1);
const datetimeSchema = z.string().datetime({ offset: true });

const faultRuleSchema = z.object({
  fault: faultSchema,
  call: callSchema.optional(),
});
const specOnlySchema = z.object({ isSpecOnly: z.boolean() });
const bandwidthLimitSchema = z.object({
  bitsPerSecond: z.number().positive(),
  latencyMs: z.number().nonnegative(),
});
const articleSchema = z
  .object({
    id: textSchema,
    title: textSchema,
    bodyHtml: z.string(),
    section: z.enum(SECTIONS),
    publishedAt: datetimeSchema,
    stateCode: textSchema,
    countryCode: textSchema,
    tags: z.array(textSchema),
  })
  .partial()
  .passthrough();
const breakingItemSchema = z.object({
  articleId: textSchema,
  title: textSchema.optional(),
  createdAt: datetimeSchema.optional(),
  expiresAt: datetimeSchema.optional(),
});
const verifyStatusSchema = z.object({
  status: textSchema,
  verdictNote: z.string().optional(),
});
const permissionSchema = z.object({
  permission: z.enum(["granted", "denied"]),
});
const pushQuerySchema = z.object({
  after: z.coerce.number().int().nonnegative().optional(),
});

function describeState(state: ServerState): object {
  return {
    options: {
      calls: callSchema.options,
      sections: SECTIONS,
      verifyStatuses: VERIFY_STATUSES,
    },
    faults: state.faults.listFaults(),
    isSpecOnly: state.isSpecOnly,
    bandwidthLimit: state.bandwidthLimit,
    articles: sortNewestFirst(state.content.articles)
      .slice(0, LISTED_ARTICLE_COUNT)
      .map(({ id, title }) => ({ id, title })),
    breakingItems: state.content.breakingItems,
    verifyRequests: state.verifyRequests,
    pushPermission: state.push.permission,
    pushTokens: [...state.push.tokens],
  };
}

export function addAdminRoutes(app: Express, state: ServerState): void {
  const { faults, push } = state;

  /** Answers with the result of `runAction` as JSON, or 204 without one. */
  function addRoute(
    method: "get" | "post" | "put" | "delete",
    routePath: string,
    runAction: (request: Request) => object | void,
  ): void {
    app[method](`/admin${routePath}`, express.json(), (request, response) => {
      const result = runAction(request);
      if (result) response.json(result);
      else response.sendStatus(204);
    });
  }

  addRoute("get", "/state", () => describeState(state));

  addRoute("post", "/faults", ({ body }) => {
    const { fault, call } = faultRuleSchema.parse(body);
    faults.setFault(fault, call);
  });
  addRoute("delete", "/faults", () => faults.clearFaults());
  addRoute("put", "/spec-only", ({ body }) => {
    state.isSpecOnly = specOnlySchema.parse(body).isSpecOnly;
  });
  addRoute("put", "/bandwidth-limit", ({ body }) => {
    state.bandwidthLimit = bandwidthLimitSchema.parse(body);
  });
  addRoute("delete", "/bandwidth-limit", () => {
    state.bandwidthLimit = null;
  });

  addRoute("post", "/articles", ({ body }) =>
    publishArticle(state, articleSchema.parse(body ?? {})),
  );
  addRoute("delete", "/articles/:id", ({ params }) =>
    withdrawArticle(state, String(params.id)),
  );
  addRoute("post", "/breaking", ({ body }) =>
    publishBreakingItem(state, breakingItemSchema.parse(body)),
  );
  addRoute("delete", "/breaking/:articleId", ({ params }) =>
    withdrawBreakingItem(state, String(params.articleId)),
  );
  addRoute("put", "/verify/:serverRef", ({ params, body }) => {
    const { status, verdictNote } = verifyStatusSchema.parse(body);
    setVerifyStatus(state, String(params.serverRef), status, verdictNote);
  });

  addRoute("get", "/push", ({ query }) => {
    const sequence = push.payloads.length;
    const { after = sequence } = pushQuerySchema.parse(query);
    const payloads = push.payloads.slice(after);
    return { permission: push.permission, sequence, payloads };
  });
  addRoute("post", "/push", ({ body }) => push.emitPayload(body ?? null));
  addRoute("put", "/push/permission", ({ body }) => {
    push.permission = permissionSchema.parse(body).permission;
  });

  app.use(
    "/admin",
    express.static(ADMIN_PAGE_DIRECTORY, { fallthrough: false }),
  );
}
