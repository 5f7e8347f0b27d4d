import { BigNumber } from "@/lib/big-number";

// Multiplication is exact, so the division is the only step that rounds.
const Money = BigNumber.clone({
  DECIMAL_PLACES: 2,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
});

interface Conversion {
  amount: string;
  /** The source currency's sell rate in SDG. */
  sellRate: string;
  /** The target currency's buy rate in SDG. */
  buyRate: string;
}

/** amount × sellRate ÷ buyRate, rounded half up to two decimals. */
export function convertCurrency({
  amount,
  sellRate,
  buyRate,
}: Conversion): string {
  return new Money(amount).times(sellRate).dividedBy(buyRate).toFixed(2);
}
