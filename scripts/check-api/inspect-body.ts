import { ZodError } from "zod/v3";

import { EnvelopeError } from "@/api/content-api/decode-response";
import type { EndpointResource } from "@/api/content-api/endpoint";
import type { InvalidRecord } from "@/api/resource";

interface Inspection<Value> {
  /** Undefined if the app would reject the whole response. */
  value: Value | undefined;
  problems: string[];
}

const MAX_QUOTED_LENGTH = 60;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function isAbsent(value: unknown): boolean {
  return value == null || (typeof value === "string" && value.trim() === "");
}

export function getItems(body: unknown): unknown[] {
  return isObject(body) && Array.isArray(body.items) ? body.items : [];
}

export function getField(record: unknown, path: string): unknown {
  return path
    .split(".")
    .filter(Boolean)
    .reduce((value, key) => (isObject(value) ? value[key] : undefined), record);
}

function quoteValue(value: unknown): string {
  const json = JSON.stringify(value) ?? "nothing";
  return json.length > MAX_QUOTED_LENGTH
    ? `${json.slice(0, MAX_QUOTED_LENGTH)}...`
    : json;
}

function describeField(record: unknown, path: string): string {
  return `${path || "value"} is invalid, received ${quoteValue(getField(record, path))}`;
}

export function describeRecord(record: unknown, index: number): string {
  const idField = ["id", "articleId", "code", "bankCode", "stateCode"].find(
    (field) => !isAbsent(getField(record, field)),
  );
  return idField
    ? `items.${index} (${idField} ${quoteValue(getField(record, idField))})`
    : `items.${index}`;
}

/**
 * The paths that hold a value in sent and undefined in parsed. A schema keeps
 * the key of an invalid optional field, and removes the key of an unknown one.
 */
function findOmittedPaths(sent: unknown, parsed: unknown): string[] {
  if (!isObject(sent) || !isObject(parsed)) return [];
  return Object.keys(parsed).flatMap((key) =>
    parsed[key] === undefined && !isAbsent(sent[key])
      ? [key]
      : findOmittedPaths(sent[key], parsed[key]).map(
          (path) => `${key}.${path}`,
        ),
  );
}

function describeOmittedFields(sent: unknown, parsed: unknown): string[] {
  return findOmittedPaths(sent, parsed).map(
    (path) => `optional ${describeField(sent, path)}; the app omits it`,
  );
}

function describeOmissions(
  body: unknown,
  value: unknown,
  invalidRecords: InvalidRecord[],
): string[] {
  if (!isObject(value)) return [];
  const droppedIndexes = new Set(invalidRecords.map(({ index }) => index));
  const keptEntries = [...getItems(body).entries()].filter(
    ([index]) => !droppedIndexes.has(index),
  );
  const { items, ...topLevelFields } = value;

  return [
    ...describeOmittedFields(body, topLevelFields),
    ...keptEntries.flatMap(([index, record], keptIndex) =>
      describeOmittedFields(record, getItems(value)[keptIndex]).map(
        (problem) => `${describeRecord(record, index)}: ${problem}`,
      ),
    ),
  ];
}

function listRejectionReasons(body: unknown, error: unknown): string[] {
  const received = `received ${quoteValue(body)}`;
  if (error instanceof EnvelopeError) return [`${error.message}, ${received}`];
  if (!(error instanceof ZodError)) return [(error as Error).message];

  const paths = error.issues.map(({ path }) => path.join("."));
  const isRecordMissing =
    paths.includes("id") &&
    paths.every((path) => getField(body, path) === undefined);
  return isRecordMissing
    ? [`expected a record as {"id":...} or {"data":{"id":...}}, ${received}`]
    : paths.map((path) => describeField(body, path));
}

/** Parses body as the app does, and describes everything that the app loses. */
export function inspectBody<Value>(
  resource: EndpointResource<Value>,
  body: unknown,
  baseUrl: string,
): Inspection<Value> {
  const invalidRecords: InvalidRecord[] = [];
  let value: Value | undefined;
  let problems: string[];
  try {
    value = resource.decode(body, {
      baseUrl,
      onInvalidRecord: (record) => invalidRecords.push(record),
    });
    problems = describeOmissions(body, value, invalidRecords);
  } catch (error) {
    problems = listRejectionReasons(body, error).map(
      (reason) => `${reason}; the app rejects the response`,
    );
  }

  const recordProblems = invalidRecords.flatMap(({ index, fields }) => {
    const record = getItems(body)[index];
    return [...new Set(fields)].map(
      (path) =>
        `${describeRecord(record, index)}: ${describeField(record, path)}; the app drops the record`,
    );
  });
  return { value, problems: [...recordProblems, ...problems] };
}
