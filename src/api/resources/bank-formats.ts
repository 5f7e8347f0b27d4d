import { z } from "zod/v3";

import { DAY_MS } from "@/lib/durations";

import { createListResource } from "../content-api/endpoint";
import {
  countSchema,
  dropInvalidValue,
  idSchema,
  textSchema,
} from "../field-schemas";

// ISO 13616 limits a BBAN to 30 characters.
const MAX_BBAN_LENGTH = 30;

const digitsSchema = idSchema.pipe(z.string().regex(/^\d+$/));
const lengthSchema = countSchema.pipe(z.number().max(MAX_BBAN_LENGTH));

const bankFormatSchema = z.object({
  bankCode: digitsSchema,
  nameAr: textSchema,
  bbanLength: lengthSchema,
  accountLength: lengthSchema.pipe(z.number().positive()),
  branchLength: lengthSchema,
  branchCode: dropInvalidValue(digitsSchema),
  accountSuffix: dropInvalidValue(digitsSchema),
});

export type BankFormat = z.infer<typeof bankFormatSchema>;

export const bankFormatsResource = createListResource(bankFormatSchema, {
  path: "/bank-formats",
  staleTimeMs: DAY_MS,
});
