import { listIndexEntries } from "./article-index";
import type { ArticleRecords } from "./article-records";
import { KEEP_REASONS, type Withdrawals } from "./stored-article";

// A release can move to another news source, where a stored article's id may
// name a different article. Every WordPress id is a number, so only those collide.
const COLLIDING_ID = /^\d+$/;

function renameId(articleId: string, formerNamespace: string): string {
  return COLLIDING_ID.test(articleId)
    ? `former:${formerNamespace}:${articleId}`
    : articleId;
}

export function renameCollidingIds(
  withdrawals: Withdrawals,
  formerNamespace: string,
): Withdrawals {
  return new Map(
    [...withdrawals].map(([id, time]) => [renameId(id, formerNamespace), time]),
  );
}

/**
 * Gives each stored article an id that no server uses. Resolves to whether that
 * succeeded. A kill loses nothing, and the next call continues.
 */
export async function renameCollidingArticles(
  records: ArticleRecords,
  formerNamespace: string,
): Promise<boolean> {
  await records.loadIndexes("all");
  for (const { summary } of listIndexEntries(records.state.getState())) {
    const id = renameId(summary.id, formerNamespace);
    const article =
      id !== summary.id && (await records.readArticle(summary.id));
    if (!article) continue;

    // The related articles have ids of the former source too.
    const value = { ...article.value, id, related: undefined };
    const isRenamed =
      (await records.writeArticle({ ...article, value }, KEEP_REASONS)) &&
      (await records.writeArticle({ ...article, reasons: {} }, KEEP_REASONS));
    if (!isRenamed) return false;
  }
  return true;
}
