import { z } from "zod/v3";

import { articleSchema } from "@/api/resources/articles";
import type { RecordStorage } from "@/storage/record-storage";

import {
  getArticleKey,
  KEEP_REASONS,
  measureArticle,
  type StoredArticle,
  storedArticleSchema,
} from "./stored-article";

// Format 1 kept a copy of an article for each reason. Its indexes, including
// that of the responses, are rebuilt under other keys.
const COPY_KEY = /^(?:opened|downloaded|saved)-articles\/(.*)/s;
const INDEX_PREFIX = "index/";

const copySchema = z.object({
  value: articleSchema,
  fetchedAt: z.number(),
  /** When the copy was opened or saved. For a download, its publication time. */
  usedAt: z.number(),
});

interface MigratedArticle {
  article: StoredArticle;
  /** False when the write failed. The copies of format 1 then remain. */
  isWritten: boolean;
}

async function migrateArticle(
  storage: RecordStorage,
  articleId: string,
): Promise<MigratedArticle | null> {
  const key = getArticleKey(articleId);
  // An interrupted migration has left this record, and some of the copies.
  let article: StoredArticle | null = await storage.read(
    key,
    storedArticleSchema.parse,
  );
  const sourceKeys: string[] = [];

  for (const reason of KEEP_REASONS) {
    const sourceKey = `${reason}-articles/${articleId}`;
    const copy = await storage.read(sourceKey, copySchema.parse);
    if (!copy) continue;
    const { value, fetchedAt } =
      article && article.fetchedAt >= copy.fetchedAt ? article : copy;
    const addedAt = reason === "downloaded" ? copy.fetchedAt : copy.usedAt;
    article = {
      value,
      fetchedAt,
      byteCount: measureArticle(value),
      reasons: { [reason]: addedAt, ...article?.reasons },
    };
    sourceKeys.push(sourceKey);
  }

  if (!article || sourceKeys.length === 0) return null;
  return {
    article,
    isWritten: await storage.migrate(sourceKeys, key, article),
  };
}

/**
 * Merges the copies of each article among storageKeys into one record. A kill
 * at any point loses nothing, and the next call continues.
 */
export async function migrateFormat1Articles(
  storage: RecordStorage,
  storageKeys: string[],
): Promise<MigratedArticle[]> {
  const articleIds = new Set(
    storageKeys.flatMap((key) => COPY_KEY.exec(key)?.[1] ?? []),
  );
  const migrated: MigratedArticle[] = [];
  for (const articleId of articleIds) {
    const result = await migrateArticle(storage, articleId);
    if (result) migrated.push(result);
  }
  for (const key of storageKeys)
    if (key.startsWith(INDEX_PREFIX)) await storage.remove(key);
  return migrated;
}
