import { z } from "zod/v3";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { decodePage, decodeRecord } from "../content-api/decode-response";
import { createEndpointResource } from "../content-api/endpoint";
import { datetimeSchema, dropInvalidValue, textSchema } from "../field-schemas";
import { decimalSchema } from "../number-schemas";
import { createPageSchema, type Page } from "../resource";

const rateValueSchema = decimalSchema.refine((rate) => Number(rate) > 0);

const currencyRateSchema = z.object({
  code: textSchema.toUpperCase(),
  nameAr: textSchema,
  buy: rateValueSchema,
  sell: rateValueSchema,
  updatedAt: datetimeSchema,
});

const marketSchema = z.object({ marketLabelAr: dropInvalidValue(textSchema) });

/** buy and sell are decimal strings, in SDG for one unit of the currency. */
export type CurrencyRate = z.infer<typeof currencyRateSchema>;

export interface RateTable extends Page<CurrencyRate> {
  marketLabelAr?: string;
}

export const ratesResource = createEndpointResource<RateTable>({
  path: "/rates",
  decode: (body, context) => ({
    ...decodePage(currencyRateSchema, body, context),
    ...decodeRecord(marketSchema, body, context),
  }),
  storedSchema: createPageSchema(currencyRateSchema).and(marketSchema),
  staleTimeMs: 5 * MINUTE_MS,
});

export function isRateStale(rate: CurrencyRate, now: number): boolean {
  return now - Date.parse(rate.updatedAt) > DAY_MS;
}
