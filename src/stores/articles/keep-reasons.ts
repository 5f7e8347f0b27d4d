import type { Article } from "@/api/resources/articles";
import { MEGABYTE } from "@/lib/byte-size";
import type { Fetched } from "@/storage/entry-store";
import { MAX_RECORD_BYTES } from "@/storage/record-storage";

import type { ArticleRecords } from "./article-records";
import {
  extractSummary,
  type IndexEntry,
  KEEP_REASONS,
  type KeepReason,
  measureArticle,
  selectNewerCopy,
  sumIndexBytes,
} from "./stored-article";

const LIMITS: Record<KeepReason, { maxCount: number; maxBytes: number }> = {
  opened: { maxCount: 50, maxBytes: 6 * MEGABYTE },
  // The latest 60, 10 columns, and 10 for each of 10 followed lists.
  downloaded: { maxCount: 170, maxBytes: 5 * MEGABYTE },
  saved: { maxCount: 1000, maxBytes: 25 * MEGABYTE },
};

export type KeepResult = "stored" | "over-limit" | "failed";

interface KeepRequest {
  copy: Fetched<Article>;
  /** Without it, only the text of an article that is already stored changes. */
  reason?: KeepReason;
  addedAt: number;
  now: number;
  /** Whether an article may lose reason to make room. By default none may. */
  canEvict?: (articleId: string) => boolean;
}

function isSameText(first: Article, second: Article): boolean {
  return (
    first === second ||
    (first.bodyHtml === second.bodyHtml &&
      JSON.stringify(extractSummary(first)) ===
        JSON.stringify(extractSummary(second)))
  );
}

/** The ids that must go for byteCount to fit, or null if that cannot be enough. */
function selectEvictions(
  reason: KeepReason,
  otherEntries: IndexEntry[],
  byteCount: number,
  canEvict: (articleId: string) => boolean,
): string[] | null {
  const { maxCount, maxBytes } = LIMITS[reason];
  let excessCount = otherEntries.length + 1 - maxCount;
  let excessBytes = sumIndexBytes(otherEntries) + byteCount - maxBytes;
  const candidates = otherEntries
    .filter(({ summary }) => canEvict(summary.id))
    .sort((first, second) => second.addedAt - first.addedAt);

  const evictedIds: string[] = [];
  while (excessCount > 0 || excessBytes > 0) {
    const entry = candidates.pop();
    if (!entry) return null;
    evictedIds.push(entry.summary.id);
    excessCount -= 1;
    excessBytes -= entry.byteCount;
  }
  return evictedIds;
}

/** Removes the article with its last reason. Resolves to whether that succeeded. */
export async function removeReason(
  records: ArticleRecords,
  articleId: string,
  reason: KeepReason,
): Promise<boolean> {
  const article = await records.readArticle(articleId);
  if (!article) return records.removeUnreadable(articleId, reason);
  const { [reason]: _, ...reasons } = article.reasons;
  return records.writeArticle({ ...article, reasons }, [reason]);
}

/** Stores the newer of copy and the stored text, and adds reason within its limits. */
export async function keepArticle(
  records: ArticleRecords,
  { copy, reason, addedAt, now, canEvict = () => false }: KeepRequest,
): Promise<KeepResult> {
  const articleId = copy.value.id;
  const stored = await records.readArticle(articleId);
  const { value, fetchedAt } = selectNewerCopy(copy, stored, now);
  const isUnchanged = stored !== null && isSameText(stored.value, value);
  const byteCount = isUnchanged ? stored.byteCount : measureArticle(value);
  if (byteCount > MAX_RECORD_BYTES) return "over-limit";

  const reasons = {
    ...(stored?.reasons ?? (await records.readIndexedReasons(articleId))),
  };
  let evictedIds: string[] | null = [];
  if (reason) {
    await records.loadIndexes(reason === "saved" ? "all" : "recent");
    const otherEntries = [
      ...(records.state.getState()[reason]?.values() ?? []),
    ].filter(({ summary }) => summary.id !== articleId);
    evictedIds = selectEvictions(reason, otherEntries, byteCount, canEvict);
    // A correction is stored even when reason has no room.
    if (evictedIds) reasons[reason] = addedAt;
  }

  const changedReasons = KEEP_REASONS.filter(
    (candidate) =>
      reasons[candidate] !== undefined &&
      (candidate === reason || !isUnchanged),
  );
  const article = { value, fetchedAt, byteCount, reasons };
  if (!(await records.writeArticle(article, changedReasons))) return "failed";
  if (!evictedIds) return "over-limit";

  // Evicting after the write means that a full disk costs no older article.
  for (const evictedId of evictedIds)
    if (reason) await removeReason(records, evictedId, reason);
  return "stored";
}
