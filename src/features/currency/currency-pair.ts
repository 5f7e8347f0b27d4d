import type { CurrencyRate } from "@/api/resources/rates";
import { translate } from "@/i18n/translate";

export type Currency = Omit<CurrencyRate, "updatedAt">;

export interface CurrencyPair {
  source: Currency;
  target: Currency;
}

export const SUDANESE_POUND: Currency = {
  code: "SDG",
  nameAr: translate("services.currency.sudanesePound"),
  buy: "1",
  sell: "1",
};

/** The first rate of each currency other than SDG, whose rate is always 1. */
export function listForeignRates(rates: CurrencyRate[]): CurrencyRate[] {
  return rates.filter(
    (rate) =>
      rate.code !== SUDANESE_POUND.code &&
      rate === rates.find(({ code }) => code === rate.code),
  );
}

export function swapPair({ source, target }: CurrencyPair): CurrencyPair {
  return { source: target, target: source };
}

/** Choosing the other side's currency swaps the pair. */
export function selectCurrency(
  pair: CurrencyPair,
  side: keyof CurrencyPair,
  currency: Currency,
): CurrencyPair {
  const swappedPair = swapPair(pair);
  return swappedPair[side].code === currency.code
    ? swappedPair
    : { ...pair, [side]: currency };
}

/** The side that a table row replaces, so that SDG stays in the pair. */
export function getForeignSide(pair: CurrencyPair): keyof CurrencyPair {
  return pair.source === SUDANESE_POUND ? "target" : "source";
}

/**
 * The pair with these codes. When either is no longer listed, USD (else the
 * first rate) converts to SDG.
 */
export function resolvePair(
  sourceCode: string,
  targetCode: string,
  foreignRates: CurrencyRate[],
): CurrencyPair {
  const findCurrency = (code: string): Currency | undefined =>
    [SUDANESE_POUND, ...foreignRates].find((rate) => rate.code === code);
  const source = findCurrency(sourceCode);
  const target = findCurrency(targetCode);
  if (source && target && source !== target) return { source, target };
  return {
    source: findCurrency("USD") ?? foreignRates[0]!,
    target: SUDANESE_POUND,
  };
}
