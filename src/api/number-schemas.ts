import { z } from "zod/v3";

const DECIMAL = /^-?\d+(\.\d+)?$/;

/** A JSON number or a string of one, as a string that keeps every digit. */
export const decimalSchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .pipe(z.string().regex(DECIMAL));

export const numberSchema = decimalSchema.transform(Number);

export const countSchema = numberSchema.pipe(z.number().int().nonnegative());
