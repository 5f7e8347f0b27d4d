import { BigNumber } from "@/lib/big-number";

import { isolateLeftToRight } from "@/lib/bidi";

/** Groups thousands and keeps every decimal: "2000.5" becomes "2,000.5". */
export function formatDecimal(value: string | number | BigNumber): string {
  return new BigNumber(value).toFormat();
}

export function formatTemperature(degreesC: number): string {
  return isolateLeftToRight(`${Math.round(degreesC)}°`);
}
