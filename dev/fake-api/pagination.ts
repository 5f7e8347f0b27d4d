import { HttpError } from "./http-error";

const PAGE_SIZE = 20;
const CURSOR_PATTERN = /^(-?\d+):(.+)$/;

interface PublishedRecord {
  id: string;
  publishedAt: string;
}

interface SortKey {
  time: number;
  id: string;
}

function getSortKey({ id, publishedAt }: PublishedRecord): SortKey {
  // A test may store an invalid publishedAt. Such a record sorts last.
  return { id: String(id), time: Date.parse(publishedAt) || 0 };
}

function compareNewestFirst(left: SortKey, right: SortKey): number {
  if (left.time !== right.time) return right.time - left.time;
  if (left.id === right.id) return 0;
  return left.id > right.id ? -1 : 1;
}

function encodeCursor({ time, id }: SortKey): string {
  return Buffer.from(`${time}:${id}`).toString("base64url");
}

function decodeCursor(cursor: string): SortKey {
  const text = Buffer.from(cursor, "base64url").toString();
  const [, time, id] = CURSOR_PATTERN.exec(text) ?? [];
  if (!time || !id) {
    throw new HttpError(400, `cursor is invalid, received ${cursor}`);
  }
  return { time: Number(time), id };
}

export function sortNewestFirst<Item extends PublishedRecord>(
  records: Item[],
): Item[] {
  return records
    .map((record) => ({ record, key: getSortKey(record) }))
    .sort((left, right) => compareNewestFirst(left.key, right.key))
    .map(({ record }) => record);
}

/**
 * Returns the page of `sortedRecords` after `cursor`. A cursor holds the sort
 * key of a page's last record, so publishing or withdrawing shifts no page.
 */
export function getPage<Item extends PublishedRecord>(
  sortedRecords: Item[],
  cursor: string | undefined,
): { items: Item[]; nextCursor: string | null } {
  const cursorKey = cursor ? decodeCursor(cursor) : undefined;
  const remainingRecords = sortedRecords.filter(
    (record) =>
      !cursorKey || compareNewestFirst(cursorKey, getSortKey(record)) < 0,
  );
  const items = remainingRecords.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && remainingRecords.length > PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null,
  };
}
