import { BigNumber } from "@/lib/big-number";

const SUDAN_BBAN_LENGTH = 14;

// ISO 13616 writes the letters of "SD" as 28 and 13.
const COUNTRY_CODE_DIGITS = "2813";

/** The Sudanese IBAN, or null if bban does not have the registered length. */
export function buildIban(bban: string): string | null {
  if (bban.length !== SUDAN_BBAN_LENGTH) return null;
  const remainder = new BigNumber(`${bban}${COUNTRY_CODE_DIGITS}00`).modulo(97);
  const checkDigits = String(98 - remainder.toNumber()).padStart(2, "0");
  return `SD${checkDigits}${bban}`;
}
