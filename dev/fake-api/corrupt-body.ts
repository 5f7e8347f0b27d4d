import type { Fault } from "./faults";
import { HttpError } from "./http-error";

const OVERSIZED_PADDING_LENGTH = 6 * 1024 * 1024;

/** Returns `record` with every field null, so each required one is invalid. */
function nullifyFields(record: object = { id: null }): object {
  return Object.fromEntries(Object.keys(record).map((field) => [field, null]));
}

/** Applies `transform` to a list's items or a control layer's zones. */
function transformRecords(
  body: object,
  transform: (records: object[]) => object[],
): object | undefined {
  if ("items" in body && Array.isArray(body.items)) {
    return { ...body, items: transform(body.items) };
  }
  if ("zones" in body && Array.isArray(body.zones)) {
    return { ...body, zones: transform(body.zones) };
  }
  return undefined;
}

/** Applies the faults that change a JSON body and leave it valid JSON. */
export function corruptBody(
  body: object,
  fault: Fault | undefined,
  requestCursor: unknown,
): object {
  switch (fault?.type) {
    case "one-malformed":
      return (
        transformRecords(body, (records) => [
          nullifyFields(records[0]),
          ...records,
        ]) ?? nullifyFields(body)
      );
    case "all-malformed":
      return (
        transformRecords(body, (records) => records.map(nullifyFields)) ??
        nullifyFields(body)
      );
    case "empty":
      if ("zones" in body) throw new HttpError(404, "fault on control-layer");
      return "items" in body ? { items: [], nextCursor: null } : body;
    case "oversized":
      return { ...body, padding: "x".repeat(OVERSIZED_PADDING_LENGTH) };
    case "repeated-cursor":
      return requestCursor ? { ...body, nextCursor: requestCursor } : body;
    default:
      return body;
  }
}
