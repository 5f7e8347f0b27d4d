import { z } from "zod/v3";

const ISO_DATETIME =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

export const textSchema = z.string().trim().min(1);

export const idSchema = z.union([textSchema, z.number().transform(String)]);

export const httpUrlSchema = textSchema.regex(/^https?:\/\/[^\s/]/i);

/** Any ISO 8601 offset becomes UTC, so the results sort as strings. */
export const datetimeSchema = z
  .string()
  .regex(ISO_DATETIME)
  // Date.parse is specified only for offsets of the form +HH:mm.
  .transform((text) =>
    text.replace(
      /([+-]\d\d):?(\d\d)?$/,
      (_, hours, minutes = "00") => `${hours}:${minutes}`,
    ),
  )
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

/** A state or country code in upper case. "sd-gz" becomes "GZ". */
export const regionCodeSchema = textSchema
  .regex(/^(SD-)?[A-Z]{2}$/i)
  .transform((code) => code.slice(-2).toUpperCase());

/** An optional field that is absent, null, empty or invalid becomes undefined. */
export function dropInvalidValue<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

const DECIMAL = /^-?\d+(\.\d+)?$/;

/** A JSON number or a string of one, as a string that keeps every digit. */
export const decimalSchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .pipe(z.string().regex(DECIMAL));

export const numberSchema = decimalSchema.transform(Number);

export const countSchema = numberSchema.pipe(z.number().int().nonnegative());
