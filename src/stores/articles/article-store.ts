import { z } from "zod/v3";
import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_ID_NAMESPACE } from "@/api/news-source";
import type { Article, ArticleSummary } from "@/api/resources/articles";
import { createTaskQueue } from "@/lib/task-queue";
import type { Fetched } from "@/storage/entry-store";
import type { RecordStorage } from "@/storage/record-storage";

import { type IndexScope, listIndexEntries } from "./article-index";
import { type ArticleState, createArticleRecords } from "./article-records";
import {
  renameCollidingArticles,
  renameCollidingIds,
} from "./change-id-namespace";
import { keepArticle, type KeepResult, removeReason } from "./keep-reasons";
import {
  type IndexEntry,
  type KeepReason,
  type StoredArticle,
  type Withdrawals,
} from "./stored-article";

const WITHDRAWALS_KEY = "withdrawn-articles";
const ID_NAMESPACE_KEY = "article-id-namespace";
const MAX_WITHDRAWAL_COUNT = 200;

const withdrawalsSchema = z.array(z.tuple([z.string(), z.number()]));

/** The owner of the stored articles. No method rejects. */
export interface ArticleStore {
  state: StoreApi<ArticleState>;
  withdrawals: StoreApi<Withdrawals>;
  /** Fills state with the indexes of scope. */
  loadIndexes(scope: IndexScope): Promise<void>;
  /** Every stored article once. */
  loadIndex(): Promise<IndexEntry[]>;
  readArticle(articleId: string): Promise<Fetched<Article> | null>;
  /** Puts the article in state.loadedArticles, where each later write updates it. */
  loadArticle(articleId: string): Promise<void>;
  /** Holds the summary of a tapped row, for its screen, until the app stops. */
  rememberSummary(summary: ArticleSummary): void;
  getRememberedSummary(articleId: string): ArticleSummary | undefined;
  /** Marks the stored copy, if there is one, as just read. */
  markOpened(articleId: string): Promise<void>;
  /** Stores a response that the reader asked for. */
  addOpened(copy: Fetched<Article>): Promise<KeepResult>;
  /** Stores a downloaded response. Only articles outside keptIds make room. */
  addDownloaded(
    copies: Fetched<Article>[],
    keptIds: ReadonlySet<string>,
  ): Promise<KeepResult>;
  /** Stores a response only if the article is on the phone already. */
  updateText(copy: Fetched<Article>): Promise<KeepResult>;
  /** savedAt restores the position of a removed article. */
  save(copy: Fetched<Article>, savedAt?: number): Promise<KeepResult>;
  /** Resolves to the article as it was, or to null if it had no readable copy. */
  unsave(articleId: string): Promise<StoredArticle | null | "failed">;
  /** Removes the article from lists and storage. A saved copy stays. */
  withdraw(articleId: string): Promise<void>;
  /** Takes reason from each article outside keptIds. Resolves to whether it did. */
  release(
    reason: "opened" | "downloaded",
    keptIds?: ReadonlySet<string>,
  ): Promise<boolean>;
}

/** Reads two small records. Indexes and articles are read when they are needed. */
export async function loadArticleStore(
  storage: RecordStorage,
  getCurrentTime: () => number,
  idNamespace: string,
): Promise<ArticleStore> {
  const [storedWithdrawals, storedNamespace] = await Promise.all([
    storage.read(WITHDRAWALS_KEY, withdrawalsSchema.parse),
    storage.read(ID_NAMESPACE_KEY, z.string().parse),
  ]);
  const withdrawals = createStore<Withdrawals>(
    () => new Map(storedWithdrawals),
  );
  const records = createArticleRecords(storage);
  const { state } = records;
  const rememberedSummaries = new Map<string, ArticleSummary>();
  const enqueue = createTaskQueue();

  function applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      const result = await change();
      await records.flushIndexes();
      return result;
    });
  }

  async function writeWithdrawals(next: Withdrawals): Promise<void> {
    withdrawals.setState(next, true);
    await storage.write(WITHDRAWALS_KEY, [...next]);
  }

  /** A response from after a withdrawal means that the article is back. */
  async function keepResponse(
    copy: Fetched<Article>,
    reason?: KeepReason,
    canEvict?: (articleId: string) => boolean,
  ): Promise<KeepResult> {
    const withdrawnAt = withdrawals.getState().get(copy.value.id);
    const now = getCurrentTime();
    if (withdrawnAt !== undefined) {
      if (copy.fetchedAt < withdrawnAt && withdrawnAt <= now) return "stored";
      const next = new Map(withdrawals.getState());
      next.delete(copy.value.id);
      await writeWithdrawals(next);
    }
    return keepArticle(records, { copy, reason, addedAt: now, now, canEvict });
  }

  async function withdraw(articleId: string): Promise<void> {
    await records.loadIndexes("all");
    const next = new Map(withdrawals.getState());
    next.set(articleId, getCurrentTime());
    // A saved copy keeps its notice for as long as it is saved.
    [...next.keys()]
      .filter((id) => !state.getState().saved?.has(id))
      .slice(0, -MAX_WITHDRAWAL_COUNT)
      .forEach((id) => next.delete(id));
    await writeWithdrawals(next);
    await removeReason(records, articleId, "opened");
    await removeReason(records, articleId, "downloaded");
  }

  function loadIndexes(scope: IndexScope): Promise<void> {
    return enqueue(() => records.loadIndexes(scope));
  }

  const formerNamespace = storedNamespace ?? DEFAULT_ID_NAMESPACE;
  if (formerNamespace !== idNamespace) {
    void applyChange(async () => {
      await writeWithdrawals(
        renameCollidingIds(withdrawals.getState(), formerNamespace),
      );
      if (await renameCollidingArticles(records, formerNamespace))
        await storage.write(ID_NAMESPACE_KEY, idNamespace);
    });
  }

  return {
    state,
    withdrawals,
    loadIndexes,
    withdraw: (articleId) => applyChange(() => withdraw(articleId)),
    readArticle: (articleId) => enqueue(() => records.readArticle(articleId)),
    rememberSummary: (summary) => rememberedSummaries.set(summary.id, summary),
    getRememberedSummary: (articleId) => rememberedSummaries.get(articleId),
    updateText: (copy) => applyChange(() => keepResponse(copy)),
    addOpened: (copy) =>
      applyChange(() => keepResponse(copy, "opened", () => true)),

    async loadIndex() {
      await loadIndexes("all");
      return listIndexEntries(state.getState());
    },

    loadArticle: (articleId) =>
      enqueue(async () => {
        const article = await records.readArticle(articleId);
        const { loadedArticles } = state.getState();
        if (loadedArticles.get(articleId) === article) return;
        state.setState({
          loadedArticles: new Map(loadedArticles).set(articleId, article),
        });
      }),

    markOpened: (articleId) =>
      applyChange(async () => {
        const copy = await records.readArticle(articleId);
        if (!copy || withdrawals.getState().has(articleId)) return;
        const now = getCurrentTime();
        await keepArticle(records, {
          copy,
          reason: "opened",
          addedAt: now,
          now,
          canEvict: () => true,
        });
      }),

    async addDownloaded(copies, keptIds) {
      let result: KeepResult = "stored";
      // One task for each article, so that a tap waits for one write at most.
      for (const copy of copies) {
        const copyResult = await enqueue(() =>
          keepResponse(copy, "downloaded", (id) => !keptIds.has(id)),
        );
        if (copyResult !== "stored") result = copyResult;
        if (result === "failed") break;
      }
      await enqueue(records.flushIndexes);
      return result;
    },

    save: (copy, savedAt) =>
      applyChange(() => {
        const now = getCurrentTime();
        const addedAt = savedAt ?? now;
        return keepArticle(records, { copy, reason: "saved", addedAt, now });
      }),

    unsave: (articleId) =>
      applyChange(async () => {
        await records.loadIndexes("all");
        const article = await records.readArticle(articleId);
        const isRemoved = await removeReason(records, articleId, "saved");
        return isRemoved ? article : "failed";
      }),

    release: (reason, keptIds) =>
      applyChange(async () => {
        await records.loadIndexes("recent");
        let isReleased = true;
        for (const articleId of state.getState()[reason]?.keys() ?? []) {
          if (keptIds?.has(articleId)) continue;
          if (!(await removeReason(records, articleId, reason)))
            isReleased = false;
        }
        return isReleased;
      }),
  };
}
