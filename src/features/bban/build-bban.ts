import type { BankFormat } from "@/api/resources/bank-formats";
import { BigNumber } from "@/lib/big-number";
import { normalizeDigits } from "@/lib/normalize-digits";

const SPACES_AND_DASHES = /[\s\-\u2010-\u2015\u2212]/g;
const SUDAN_BBAN_LENGTH = 14;

// ISO 13616 writes the letters of "SD" as 28 and 13.
const COUNTRY_CODE_DIGITS = "2813";

export interface BbanError {
  kind: "empty" | "notDigits" | "tooLong" | "allZeros" | "wrongBbanLength";
  expectedLength: number;
}

interface BbanInput {
  bankFormat: BankFormat;
  accountNumber: string;
  /** Ignored unless requiresBranchInput(bankFormat). */
  branchCode?: string;
}

export function requiresBranchInput(bankFormat: BankFormat): boolean {
  return bankFormat.branchLength > 0 && !bankFormat.branchCode;
}

function normalizeField(text: string): string {
  return normalizeDigits(text).replace(SPACES_AND_DASHES, "");
}

function padField(text: string, length: number): string {
  return normalizeField(text).padStart(length, "0");
}

/** Checks a branch number of at most expectedLength digits. */
export function findBranchError(
  text: string,
  expectedLength: number,
): BbanError | null {
  const digits = normalizeField(text);
  if (digits === "") return { kind: "empty", expectedLength };
  if (/\D/.test(digits)) return { kind: "notDigits", expectedLength };
  if (digits.length > expectedLength)
    return { kind: "tooLong", expectedLength };
  return null;
}

/** Like findBranchError, but only a branch can be numbered zero. */
export function findAccountError(
  text: string,
  expectedLength: number,
): BbanError | null {
  const error = findBranchError(text, expectedLength);
  if (error || /[1-9]/.test(normalizeField(text))) return error;
  return { kind: "allZeros", expectedLength };
}

/** Joins the bank code, padded branch, padded account and account suffix. */
export function buildBban({
  bankFormat,
  accountNumber,
  branchCode = "",
}: BbanInput): { bban: string } | { error: BbanError } {
  const { accountLength, branchLength, bbanLength } = bankFormat;
  const hasBranchInput = requiresBranchInput(bankFormat);
  const error =
    findAccountError(accountNumber, accountLength) ??
    (hasBranchInput ? findBranchError(branchCode, branchLength) : null);
  if (error) return { error };

  const branch = hasBranchInput ? branchCode : (bankFormat.branchCode ?? "");
  const bban =
    bankFormat.bankCode +
    padField(branch, branchLength) +
    padField(accountNumber, accountLength) +
    (bankFormat.accountSuffix ?? "");
  return bban.length === bbanLength
    ? { bban }
    : { error: { kind: "wrongBbanLength", expectedLength: bbanLength } };
}

/** The Sudanese IBAN, or null if bban does not have the registered length. */
export function buildIban(bban: string): string | null {
  if (bban.length !== SUDAN_BBAN_LENGTH) return null;
  const remainder = new BigNumber(`${bban}${COUNTRY_CODE_DIGITS}00`).modulo(97);
  const checkDigits = String(98 - remainder.toNumber()).padStart(2, "0");
  return `SD${checkDigits}${bban}`;
}
