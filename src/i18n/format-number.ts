import BigNumber from "bignumber.js";

import { isolateLeftToRight } from "@/lib/bidi";

/** Groups thousands and keeps every decimal: "2000.5" becomes "2,000.5". */
export function formatDecimal(value: BigNumber.Value): string {
  return new BigNumber(value).toFormat();
}

export function formatTemperature(degreesC: number): string {
  return isolateLeftToRight(`${Math.round(degreesC)}°`);
}
