import type { Express, Request } from "express";
import { z } from "zod/v3";

import type { Call } from "../faults";
import { HttpError } from "../http-error";
import { getPage, sortNewestFirst } from "../pagination";
import type { ServerState } from "../server-state";
import type { BankFormat } from "../wire-types";
import { serveJson } from "./serve-json";

const cursorSchema = z.string().optional();

/** A spec-only server cannot describe a bank that needs an optional field. */
function isSpecFormat({ branchCode, accountSuffix }: BankFormat): boolean {
  return !branchCode && !accountSuffix;
}

export function addResourceRoutes(app: Express, state: ServerState): void {
  const { content } = state;

  function addRoute(call: Call, buildBody: (request: Request) => object): void {
    app.get(`/${call}`, serveJson(state, call, buildBody));
  }

  addRoute("breaking", () => ({ items: content.breakingItems }));
  addRoute("writers", () => ({ items: content.writers }));
  addRoute("weather", () => ({ items: content.weather }));
  addRoute("matches", () => ({ items: content.matches }));
  addRoute("rates", () => ({
    items: content.rates,
    marketLabelAr: content.marketLabelAr,
  }));
  addRoute("videos", ({ query }) =>
    getPage(sortNewestFirst(content.videos), cursorSchema.parse(query.cursor)),
  );
  addRoute("bank-formats", () => ({
    items: state.isSpecOnly
      ? content.bankFormats.filter(isSpecFormat)
      : content.bankFormats,
  }));
  addRoute("control-layer", () => {
    if (content.controlLayer) return content.controlLayer;
    throw new HttpError(404, "no control layer is published");
  });
}
