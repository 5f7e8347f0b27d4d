import type { Submission } from "@/api/resources/verify";
import { translate } from "@/i18n/translate";
import { removeInvisibleMarks } from "@/lib/bidi";
import type { DraftFields } from "@/stores/verify/draft-store";

import {
  isValidEmail,
  isValidPhone,
  normalizeEmail,
  normalizePhone,
} from "./validate-contact";

export type FieldName = keyof DraftFields;

/** In the order of the form. */
export const FIELD_NAMES: FieldName[] = [
  "claimText",
  "source",
  "contactName",
  "contactPhone",
  "contactEmail",
];

const MIN_CLAIM_LENGTH = 10;
export const MAX_TEXT_LENGTH = 2000;

// Between two visible characters, a joiner forms an emoji or shapes a word.
const INNER_JOINER = /(?<=[^\s\u200B-\u200F])([\u200C\u200D])(?=\S)/;

function cleanText(text: string): string {
  return text
    .split(INNER_JOINER)
    .map((part, index) => (index % 2 === 1 ? part : removeInvisibleMarks(part)))
    .join("")
    .trim();
}

/** Counts the code points that would be sent, as the server does. */
export function countCharacters(text: string): number {
  return [...cleanText(text)].length;
}

/** Returns the message to show beside the field, if text is invalid. */
export function findFieldError(
  name: FieldName,
  text: string,
): string | undefined {
  const length = countCharacters(text);
  if (length > MAX_TEXT_LENGTH) {
    return translate("verify.errors.tooLong", { limit: MAX_TEXT_LENGTH });
  }
  if (name === "claimText" && length < MIN_CLAIM_LENGTH) {
    return translate("verify.errors.tooShort", { limit: MIN_CLAIM_LENGTH });
  }
  if (name === "contactPhone" && length > 0 && !isValidPhone(text)) {
    return translate("verify.errors.phone");
  }
  if (name === "contactEmail" && length > 0 && !isValidEmail(text)) {
    return translate("verify.errors.email");
  }
  return undefined;
}

/** An empty field becomes undefined, which JSON omits. */
export function buildSubmission(fields: DraftFields): Submission {
  return {
    claimText: cleanText(fields.claimText),
    source: cleanText(fields.source) || undefined,
    contactName: cleanText(fields.contactName) || undefined,
    contactPhone: normalizePhone(fields.contactPhone) || undefined,
    contactEmail: normalizeEmail(fields.contactEmail) || undefined,
  };
}
