import type { BankFormat } from "@/api/resources/bank-formats";

import { normalizeDigits } from "../../lib/normalize-digits";

const SPACES_AND_DASHES = /[\s\-\u2010-\u2015\u2212]/g;

export interface BbanError {
  kind: "empty" | "notDigits" | "tooLong" | "wrongBbanLength";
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

/** Checks an account or branch number of at most expectedLength digits. */
export function findFieldError(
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

/** Joins the bank code, padded branch, padded account and account suffix. */
export function buildBban({
  bankFormat,
  accountNumber,
  branchCode = "",
}: BbanInput): { bban: string } | { error: BbanError } {
  const { accountLength, branchLength, bbanLength } = bankFormat;
  const hasBranchInput = requiresBranchInput(bankFormat);
  const error =
    findFieldError(accountNumber, accountLength) ??
    (hasBranchInput ? findFieldError(branchCode, branchLength) : null);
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
