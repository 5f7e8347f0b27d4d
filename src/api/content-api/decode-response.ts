import { convertHtmlToText } from "@/lib/html-to-text";

import { idSchema } from "../field-schemas";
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

/** The body of a response is not in any of the accepted forms. */
export class EnvelopeError extends Error {}

type JsonObject = Record<string, unknown>;
type FieldDecoder = (text: string, baseUrl: string) => string;

const SUDAN_UTC_OFFSET = "+02:00";
const DATETIME_WITHOUT_OFFSET = /T[\d:.]+$/;

/** Accepts SQL's space for "T". A time without an offset is Sudan's. */
function decodeDatetime(text: string): string {
  const datetime = text.trim().replace(" ", "T").replace(" ", "");
  return DATETIME_WITHOUT_OFFSET.test(datetime)
    ? datetime + SUDAN_UTC_OFFSET
    : datetime;
}

/** Resolves "/path" and "//host/path" against baseUrl. */
function decodeUrl(text: string, baseUrl: string): string {
  const url = text.trim();
  if (!url.startsWith("/")) return url;
  const [scheme, , host] = baseUrl.split("/");
  return url.startsWith("//") ? scheme + url : `${scheme}//${host}${url}`;
}

function assignDecoder(
  decoder: FieldDecoder,
  fields: string[],
): [string, FieldDecoder][] {
  return fields.map((field) => [field, decoder]);
}

const FIELD_DECODERS = new Map([
  ...assignDecoder(convertHtmlToText, [
    "title",
    "excerpt",
    "snippet",
    "imageCaption",
    "tags",
    "authorName",
    "name",
    "columnTitle",
    "nameAr",
    "labelAr",
    "marketLabelAr",
    "sourceAr",
    "home",
    "away",
    "competition",
  ]),
  ...assignDecoder(decodeDatetime, [
    "publishedAt",
    "updatedAt",
    "createdAt",
    "expiresAt",
    "kickoff",
  ]),
  ...assignDecoder(decodeUrl, [
    "canonicalUrl",
    "imageUrl",
    "thumbnailUrl",
    "avatarUrl",
    "streamUrl",
  ]),
]);

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Converts fields to their stored form. It must never run on a stored value. */
export function decodeFields(
  value: unknown,
  baseUrl: string,
  field = "",
): unknown {
  if (typeof value === "string")
    return FIELD_DECODERS.get(field)?.(value, baseUrl) ?? value;
  if (Array.isArray(value))
    return value.map((element) => decodeFields(element, baseUrl, field));
  if (!isJsonObject(value)) return value;

  const decoded = { ...value };
  for (const key in value)
    decoded[key] = decodeFields(value[key], baseUrl, key);
  return decoded;
}

/** Puts a bare array under `items`, and merges `data` with the fields beside it. */
export function unwrapBody(body: unknown): unknown {
  if (Array.isArray(body)) return { items: body };
  // A record or a list may have an unrelated field named data.
  if (!isJsonObject(body) || "id" in body || "items" in body) return body;

  const { data, ...siblings } = body;
  const content = unwrapBody(data);
  return isJsonObject(content) ? { ...siblings, ...content } : body;
}

/** GET /breaking may also answer with one item, or with nothing for none. */
export function unwrapBreakingBody(body: unknown): unknown {
  const content = unwrapBody(body) ?? {};
  if (!isJsonObject(content) || "items" in content) return content;
  if ("articleId" in content) return { items: [content] };
  const isEmpty = content.data === null || Object.keys(content).length === 0;
  return isEmpty ? { items: [] } : content;
}

/** Decodes a response that holds one record, and throws if it is invalid. */
export function decodeRecord<Value>(
  schema: Schema<Value>,
  body: unknown,
  { baseUrl }: DecodeContext,
): Value {
  return schema.parse(decodeFields(unwrapBody(body), baseUrl));
}

/** Decodes a response that holds a list, without its invalid records. */
export function decodePage<Item>(
  itemSchema: Schema<Item>,
  body: unknown,
  { baseUrl, onInvalidRecord }: DecodeContext,
): Page<Item> {
  const page = unwrapBody(body);
  if (!isJsonObject(page) || !Array.isArray(page.items)) {
    throw new EnvelopeError(
      'expected a list as {"items":[...]}, {"data":[...]} or a bare array',
    );
  }
  const records = page.items.map((item) => decodeFields(item, baseUrl));
  return {
    items: parseRecords(itemSchema, records, onInvalidRecord),
    nextCursor: idSchema.safeParse(page.nextCursor).data,
  };
}
