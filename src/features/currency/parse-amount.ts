import { BigNumber } from "@/lib/big-number";
import { normalizeDigits } from "@/lib/normalize-digits";

export const MAX_DIGIT_COUNT = 12;

// Arabic keyboards type the Arabic comma where others type ",".
const GROUPED_AMOUNT =
  /^([1-9]\d{0,2}(?:[,،٬]\d{3})+(?:\s+\d{3})*)(?:[.٫,،](\d*))?$/;
const UNGROUPED_AMOUNT = /^(\d+(?:\s+\d+)*)?(?:[.٫,،](\d*))?$/;
const MINUS_SIGN = /^[-−–]|[-−–]$/;

function countDigits(text: string): number {
  return text.replace(/\D/g, "").length;
}

/**
 * Returns a plain decimal string, or null if text is not a valid amount.
 * Spaces are ignored between digits. A comma or "٬" groups thousands where the
 * grouping is valid, as in 1,500. Any other comma, "." or "٫" starts the fraction.
 */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizeDigits(text).trim();
  const digitCount = countDigits(normalizedText);
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) return null;

  const match =
    GROUPED_AMOUNT.exec(normalizedText) ??
    UNGROUPED_AMOUNT.exec(normalizedText);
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
