import { BigNumber } from "@/lib/big-number";

import { normalizeDigits } from "../../lib/normalize-digits";

export const MAX_DIGIT_COUNT = 12;

// Arabic keyboards type the Arabic comma where others type ",".
const GROUPING_COMMA = /[,،](?=\d{3}(?!\d))/g;
const AMOUNT = /^(\d+(?:(?:\s+|٬)\d+)*)?(?:[.٫,،](\d*))?$/;
const MINUS_SIGN = /^[-−–]|[-−–]$/;

function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}

/**
 * Returns a plain decimal string, or null if text is not a valid amount.
 * A space, "٬" and a comma before exactly three digits group thousands.
 * ".", "٫" and any other comma start the fraction.
 */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizeDigits(text).trim();
  const digitCount = countDigits(normalizedText);
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) return null;

  const match = AMOUNT.exec(normalizedText.replace(GROUPING_COMMA, "٬"));
  if (!match) return null;
  const [, integer = "0", fraction] = match;
  return new BigNumber(
    `${integer.replace(/\D/g, "")}.${fraction || "0"}`,
  ).toFixed();
}

/** Why parseAmount rejects text, or null if text is valid or blank. */
export function findAmountError(
  text: string,
): "negative" | "tooLong" | "malformed" | null {
  const normalizedText = normalizeDigits(text).trim();
  if (normalizedText === "" || parseAmount(text) !== null) return null;
  if (MINUS_SIGN.test(normalizedText)) return "negative";
  return countDigits(normalizedText) > MAX_DIGIT_COUNT
    ? "tooLong"
    : "malformed";
}
