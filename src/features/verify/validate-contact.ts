import { z } from "zod/v3";

import { normalizeDigits } from "@/lib/normalize-digits";

const PHONE_SEPARATORS = /[\s()[\]./\u2010-\u2015\u2212\u0640-]/g;
// E.164 allows 15 digits after the international prefix.
const PHONE_NUMBER = /^((\+|00)[1-9]\d{6,14}|(?!00)\d{7,15})$/;
const SUDAN_PREFIX = /^(\+|00)?249/;
const SUDAN_NUMBER = /^(\+|00)?2490?[1-9]\d{8}$/;
// Sudan's numbers have nine digits after the 0, the first of them 1 or 9. A
// longer number that starts with 01 can be Egyptian.
const WRONG_LENGTH_NATIONAL_NUMBER = /^(0?[19]\d{0,7}|09\d{9,})$/;

const emailSchema = z.string().max(254).email();

/** Reduces a phone number to its digits and any leading plus sign. */
export function normalizePhone(text: string): string {
  return (
    normalizeDigits(text)
      .replace(PHONE_SEPARATORS, "")
      // In right-to-left text, a plus sign typed last appears on the left.
      .replace(/^(\d+)\+$/, "+$1")
  );
}

export function normalizeEmail(text: string): string {
  return normalizeDigits(text).trim();
}

export function isValidPhone(text: string): boolean {
  const phone = normalizePhone(text);
  if (SUDAN_PREFIX.test(phone)) return SUDAN_NUMBER.test(phone);
  return PHONE_NUMBER.test(phone) && !WRONG_LENGTH_NATIONAL_NUMBER.test(phone);
}

export function isValidEmail(text: string): boolean {
  return emailSchema.safeParse(normalizeEmail(text)).success;
}
