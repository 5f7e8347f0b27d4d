import { BigNumber } from "@/lib/big-number";
import { formatDecimal } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";

import {
  type Currency,
  type CurrencyPair,
  SUDANESE_POUND,
} from "./currency-pair";

const SIGNIFICANT_DIGIT_COUNT = 3;

const MAGNITUDES = [
  { name: "trillion", size: 1e12 },
  { name: "billion", size: 1e9 },
  { name: "million", size: 1e6 },
  { name: "thousand", size: 1e3 },
] as const;

export type RateSide = "buy" | "sell";

export const OPPOSITE_SIDES = { buy: "sell", sell: "buy" } as const;

export function getUnitName(currency: Currency): string {
  return currency === SUDANESE_POUND
    ? translate("services.currency.pound")
    : currency.nameAr;
}

/** The amount in words, such as «20 ألف جنيه», or null below one thousand. */
export function describeMagnitude(
  amount: string,
  currency: Currency,
): string | null {
  const roundedAmount = new BigNumber(amount).precision(
    SIGNIFICANT_DIGIT_COUNT,
  );
  const magnitude = MAGNITUDES.find(({ size }) => roundedAmount.gte(size));
  if (!magnitude) return null;

  const count = roundedAmount.dividedBy(magnitude.size).toNumber();
  const isExact = roundedAmount.eq(amount);
  const quantity =
    count === 2 && !isExact
      ? translate(`services.currency.genitiveDuals.${magnitude.name}`)
      : translate(`services.currency.magnitudes.${magnitude.name}`, {
          count,
          number: formatDecimal(count),
        });
  const words = `${quantity} ${getUnitName(currency)}`;
  return isExact
    ? words
    : translate("services.currency.approximately", { amount: words });
}

/** Names the source's rate on sourceSide and the target's opposite rate. */
export function describeRatesUsed(
  { source, target }: CurrencyPair,
  sourceSide: RateSide,
): string {
  const usedRates = [
    { currency: source, side: sourceSide },
    { currency: target, side: OPPOSITE_SIDES[sourceSide] },
  ]
    .filter(({ currency }) => currency !== SUDANESE_POUND)
    .map(({ currency, side }) =>
      translate(`services.currency.rateNames.${side}`, {
        rate: formatDecimal(currency[side]),
      }),
    );
  return translate("services.currency.atRates", {
    rates: usedRates.join(translate("services.and")),
  });
}
