import { z } from "zod/v3";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { decodePage, decodeRecord } from "../content-api/decode-response";
import { createEndpointResource } from "../content-api/endpoint";
import {
  datetimeSchema,
  decimalSchema,
  dropInvalidValue,
  textSchema,
} from "../field-schemas";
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

const historySchema = z.object({
  previous: dropInvalidValue(
    z.object({
      updatedAt: datetimeSchema,
      sellByCode: z.record(rateValueSchema),
    }),
  ),
});

/** buy and sell are decimal strings, in SDG for one unit of the currency. */
export type CurrencyRate = z.infer<typeof currencyRateSchema>;

export interface RateTable extends Page<CurrencyRate> {
  marketLabelAr?: string;
  /** The different table that the phone stored before this one. */
  previous?: z.infer<typeof historySchema>["previous"];
}

/** The update time of the newest rate, or "" without rates. */
export function getLatestUpdateTime(rates: CurrencyRate[]): string {
  return rates.reduce(
    (maxTime, { updatedAt }) => (updatedAt > maxTime ? updatedAt : maxTime),
    "",
  );
}

function indexSellRates({ items }: RateTable): Record<string, string> {
  // Screens show the first rate of a repeated code, and the last entry wins.
  return Object.fromEntries(
    items.map(({ code, sell }) => [code, sell] as const).reverse(),
  );
}

function keepPreviousRates(table: RateTable, stored: RateTable): RateTable {
  const updatedAt = getLatestUpdateTime(stored.items);
  const latestUpdatedAt = getLatestUpdateTime(table.items);
  const isComparable =
    updatedAt !== "" &&
    updatedAt <= latestUpdatedAt &&
    table.marketLabelAr === stored.marketLabelAr;
  if (!isComparable) return table;

  const sellByCode = indexSellRates(stored);
  const isUnchanged =
    updatedAt === latestUpdatedAt &&
    Object.entries(indexSellRates(table)).every(
      ([code, sell]) => sell === sellByCode[code],
    );
  return {
    ...table,
    previous: isUnchanged ? stored.previous : { updatedAt, sellByCode },
  };
}

export const ratesResource = createEndpointResource<RateTable>({
  path: "/rates",
  decode: (body, context) => ({
    ...decodePage(currencyRateSchema, body, context),
    ...decodeRecord(marketSchema, body, context),
  }),
  storedSchema: createPageSchema(currencyRateSchema).and(
    marketSchema.merge(historySchema),
  ),
  mergeStored: keepPreviousRates,
  staleTimeMs: 5 * MINUTE_MS,
});

export function isRateStale(rate: CurrencyRate, now: number): boolean {
  return now - Date.parse(rate.updatedAt) > DAY_MS;
}
