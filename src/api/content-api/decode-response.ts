import { decodeHTMLStrict } from "entities/decode";
import { z } from "zod/v3";

import { idSchema, dropInvalidValue } from "../field-schemas";
import {
  type InvalidRecordListener,
  type Page,
  parseRecords,
  type Schema,
} from "../resource";

export interface DecodeContext {
  /** The address of the content API. */
  baseUrl: string;
  onInvalidRecord?: InvalidRecordListener;
}

const FIELDS_WITH_ENTITIES = new Set([
  "title",
  "excerpt",
  "snippet",
  "imageCaption",
  "tags",
]);

const envelopeSchema = z.object({
  items: z.array(z.unknown()),
  nextCursor: dropInvalidValue(idSchema),
});

/** Converts fields to their stored form. It must never run on a stored value. */
function decodeFields(value: unknown, field = ""): unknown {
  if (typeof value === "string") {
    return FIELDS_WITH_ENTITIES.has(field) ? decodeHTMLStrict(value) : value;
  }
  if (Array.isArray(value)) {
    return value.map((element) => decodeFields(element, field));
  }
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      decodeFields(child, key),
    ]),
  );
}

/** Decodes a response that holds one record, and throws if it is invalid. */
export function decodeRecord<Value>(
  schema: Schema<Value>,
  body: unknown,
  _context: DecodeContext,
): Value {
  return schema.parse(decodeFields(body));
}

/** Decodes a response that holds a list, without its invalid records. */
export function decodePage<Item>(
  itemSchema: Schema<Item>,
  body: unknown,
  { onInvalidRecord }: DecodeContext,
): Page<Item> {
  const { items, nextCursor } = envelopeSchema.parse(decodeFields(body));
  return {
    items: parseRecords(itemSchema, items, onInvalidRecord),
    nextCursor,
  };
}
