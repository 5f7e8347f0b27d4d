import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/storage/record-storage";

import {
  type ArticleIndexes,
  getIndexKey,
  type IndexScope,
  isScopeLoaded,
  parseIndex,
  updateIndex,
} from "./article-index";
import { migrateFormat1Articles } from "./migrate-format-1";
import {
  type ArticleIndex,
  getArticleKey,
  KEEP_REASONS,
  type KeepReason,
  type KeepReasons,
  type StoredArticle,
  storedArticleSchema,
} from "./stored-article";

export interface ArticleState extends ArticleIndexes {
  /** The articles that screens have shown. null: not on the phone. */
  loadedArticles: ReadonlyMap<string, StoredArticle | null>;
}

/**
 * One record for each article, and one index for each reason to keep it. The
 * records are the authority. A stored index is removed before its records
 * change and written afterwards, so it is exact, or absent and then rebuilt.
 * The caller runs one method at a time.
 */
export interface ArticleRecords {
  state: StoreApi<ArticleState>;
  loadIndexes(scope: IndexScope): Promise<void>;
  readArticle(articleId: string): Promise<StoredArticle | null>;
  /** The reasons of an article for which readArticle returned null. */
  readIndexedReasons(articleId: string): Promise<KeepReasons>;
  /**
   * Writes article, or removes it when it has no reason, and updates the
   * indexes of changedReasons. Resolves to whether that succeeded.
   */
  writeArticle(
    article: StoredArticle,
    changedReasons: readonly KeepReason[],
  ): Promise<boolean>;
  /** Takes reason from an article whose record is unreadable. */
  removeUnreadable(articleId: string, reason: KeepReason): Promise<boolean>;
  /** Writes the indexes that have changed. */
  flushIndexes(): Promise<void>;
}

export function createArticleRecords(storage: RecordStorage): ArticleRecords {
  const state = createStore<ArticleState>(() => ({
    opened: null,
    downloaded: null,
    saved: null,
    loadedArticles: new Map(),
  }));
  const unwrittenIndexes = new Set<KeepReason>();
  let isMigrationIncomplete = false;

  async function readIndex(reason: KeepReason): Promise<ArticleIndex | null> {
    return (
      state.getState()[reason] ?? storage.read(getIndexKey(reason), parseIndex)
    );
  }

  function readRecord(articleId: string): Promise<StoredArticle | null> {
    return storage.read(getArticleKey(articleId), storedArticleSchema.parse);
  }

  async function flushIndexes(): Promise<void> {
    // An absent index makes the next launch continue the migration.
    if (isMigrationIncomplete) return;
    for (const reason of unwrittenIndexes) {
      const entries = [...(state.getState()[reason]?.values() ?? [])];
      if (await storage.write(getIndexKey(reason), entries))
        unwrittenIndexes.delete(reason);
    }
  }

  async function invalidateIndexes(
    reasons: readonly KeepReason[],
  ): Promise<boolean> {
    for (const reason of reasons) {
      if (unwrittenIndexes.has(reason)) continue;
      if (!(await storage.remove(getIndexKey(reason)))) return false;
      unwrittenIndexes.add(reason);
    }
    return true;
  }

  /** Also migrates format 1, and indexes each record that no index lists. */
  async function loadAllIndexes(): Promise<void> {
    const [storageKeys, ...storedIndexes] = await Promise.all([
      storage.listKeys(""),
      ...KEEP_REASONS.map(readIndex),
    ]);
    const [opened, downloaded, saved] = storedIndexes;
    const indexes = {
      opened: new Map(opened),
      downloaded: new Map(downloaded),
      saved: new Map(saved),
    };
    const isIndexLost = storedIndexes.includes(null);
    const prefix = getArticleKey("");
    const unindexedIds = storageKeys
      .flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      )
      .filter(
        (id) => isIndexLost || !storedIndexes.some((index) => index?.has(id)),
      );

    const articles: StoredArticle[] = [];
    for (const articleId of unindexedIds) {
      const article = await readRecord(articleId);
      if (article) articles.push(article);
    }
    const loadedArticles = new Map(state.getState().loadedArticles);
    const migrated = await migrateFormat1Articles(storage, storageKeys);
    for (const { article, isWritten } of migrated) {
      articles.push(article);
      if (isWritten) continue;
      isMigrationIncomplete = true;
      loadedArticles.set(article.value.id, article);
    }

    for (const article of articles)
      for (const reason of KEEP_REASONS)
        updateIndex(indexes[reason], reason, article);
    state.setState({ ...indexes, loadedArticles });
    if (isIndexLost || articles.length > 0)
      await invalidateIndexes(KEEP_REASONS);
    // A phone without articles stores no index.
    if (articles.length > 0) await flushIndexes();
  }

  async function loadIndexes(scope: IndexScope): Promise<void> {
    if (isScopeLoaded(state.getState(), scope)) return;
    if (scope === "all") return loadAllIndexes();

    const [opened, downloaded] = await Promise.all([
      readIndex("opened"),
      readIndex("downloaded"),
    ]);
    if (opened && downloaded) state.setState({ opened, downloaded });
    else await loadAllIndexes();
  }

  async function writeArticle(
    article: StoredArticle,
    changedReasons: readonly KeepReason[],
  ): Promise<boolean> {
    await loadIndexes(changedReasons.includes("saved") ? "all" : "recent");
    if (!(await invalidateIndexes(changedReasons))) return false;

    const articleId = article.value.id;
    const key = getArticleKey(articleId);
    const isKept = KEEP_REASONS.some(
      (reason) => article.reasons[reason] !== undefined,
    );
    if (!(await (isKept ? storage.write(key, article) : storage.remove(key))))
      return false;

    const nextState = { ...state.getState() };
    for (const reason of changedReasons)
      nextState[reason] = updateIndex(
        new Map(nextState[reason]),
        reason,
        article,
      );
    if (nextState.loadedArticles.has(articleId)) {
      nextState.loadedArticles = new Map(nextState.loadedArticles).set(
        articleId,
        isKept ? article : null,
      );
    }
    state.setState(nextState);
    return true;
  }

  async function readIndexedReasons(articleId: string): Promise<KeepReasons> {
    // Only a damaged record is worth loading the saved index for.
    if (await storage.has(getArticleKey(articleId))) await loadIndexes("all");
    const reasons: KeepReasons = {};
    for (const reason of KEEP_REASONS) {
      const entry = state.getState()[reason]?.get(articleId);
      if (entry) reasons[reason] = entry.addedAt;
    }
    return reasons;
  }

  async function removeUnreadable(
    articleId: string,
    reason: KeepReason,
  ): Promise<boolean> {
    const { [reason]: addedAt, ...otherReasons } =
      await readIndexedReasons(articleId);
    if (addedAt === undefined) return true;
    if (!(await invalidateIndexes([reason]))) return false;
    const isKept = Object.keys(otherReasons).length > 0;
    if (!isKept && !(await storage.remove(getArticleKey(articleId))))
      return false;

    const index = new Map(state.getState()[reason]);
    index.delete(articleId);
    state.setState({ [reason]: index });
    return true;
  }

  return {
    state,
    loadIndexes,
    async readArticle(articleId) {
      await loadIndexes("recent");
      const loaded = state.getState().loadedArticles.get(articleId);
      return loaded ?? readRecord(articleId);
    },
    readIndexedReasons,
    writeArticle,
    removeUnreadable,
    flushIndexes,
  };
}
