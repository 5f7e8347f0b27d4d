import { normalizeArabic } from "./normalize-arabic";

/** id is absent for a guest, and on a server that sends only names. */
export interface WriterIdentity {
  id?: string;
  name: string;
}

interface Byline {
  writerId?: string;
  authorName?: string;
}

/** Matches normalised text: «بقلم:», «د.», «أ.د.», «الدكتور» and the like. */
const LEADING_TITLES =
  /^(?:\s*(?:بقلم[\s:/]|[ادم]\s*[./]|(?:ال)?(?:دكتور|استاذ|بروفيسور|مهندس)ه?[\s/]))+/;
const SEPARATORS = /[\s.:/-]/g;

/** Drops spaces too, because «عبد الله» is also written «عبدالله». */
function normalizeName(name: string): string {
  return normalizeArabic(name)
    .replace(LEADING_TITLES, "")
    .replace(SEPARATORS, "");
}

/** Compares ids when both have one, and otherwise names in any spelling. */
export function isSameWriter(
  first: WriterIdentity,
  second: WriterIdentity,
): boolean {
  return first.id && second.id
    ? first.id === second.id
    : normalizeName(first.name) === normalizeName(second.name);
}

export function isColumnByWriter(
  { writerId, authorName = "" }: Byline,
  writer: WriterIdentity,
): boolean {
  return isSameWriter({ id: writerId, name: authorName }, writer);
}

export function findWriter<Writer extends WriterIdentity>(
  column: Byline,
  writers: Writer[] | undefined,
): Writer | undefined {
  return writers?.find((writer) => isColumnByWriter(column, writer));
}

/** The listed writer of column, else its byline. undefined when it is unsigned. */
export function getWriterIdentity(
  column: Byline,
  writers: WriterIdentity[] | undefined,
): WriterIdentity | undefined {
  const { id = column.writerId, name = column.authorName } =
    findWriter(column, writers) ?? {};
  return name ? { id, name } : undefined;
}
