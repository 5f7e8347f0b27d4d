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
  const unit =
    currency === SUDANESE_POUND
      ? translate("services.currency.pound")
      : currency.nameAr;
  const words = `${quantity} ${unit}`;
  return isExact
    ? words
    : translate("services.currency.approximately", { amount: words });
}

export function describeRatesUsed({ source, target }: CurrencyPair): string {
  const rates = {
    sell: formatDecimal(source.sell),
    buy: formatDecimal(target.buy),
  };
  if (target === SUDANESE_POUND) {
    return translate("services.currency.atSellRate", rates);
  }
  if (source === SUDANESE_POUND) {
    return translate("services.currency.atBuyRate", rates);
  }
  return translate("services.currency.atBothRates", rates);
}
