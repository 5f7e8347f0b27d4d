import { createRecordStorage } from "@/storage/record-storage";

import { createMemoryStorage } from "../../../../tests/support/fake-device";
import { buildArticle } from "../../../../tests/support/stored-articles";
import { loadArticleStore } from "../article-store";

export const NOW = Date.parse("2027-01-10T12:00:00Z");

export function buildCopy(id, overrides = {}, fetchedAt = NOW - 1000) {
  return { value: buildArticle(id, overrides), fetchedAt };
}

/** A launch on device. It is killed after changeLimit writes and removals. */
export function launchStore(device, changeLimit = Infinity, idNamespace = "") {
  const controller = new AbortController();
  let changeCount = 0;
  const limitChanges =
    (change) =>
    (...args) => {
      if (++changeCount >= changeLimit) controller.abort();
      return change(...args);
    };
  const storage = createRecordStorage({
    keyValueStorage: {
      ...device,
      setItem: limitChanges(device.setItem),
      removeItem: limitChanges(device.removeItem),
    },
    logger: { logError: jest.fn() },
    signal: controller.signal,
  });
  return loadArticleStore(storage, () => NOW, idNamespace);
}

export async function setUpStore(records = {}) {
  const device = createMemoryStorage(records);
  return { device, articles: await launchStore(device) };
}

/** The ids that a new launch on device keeps for each reason. */
export async function listKeptIds(device, idNamespace = "") {
  const articles = await launchStore(device, Infinity, idNamespace);
  await articles.loadIndexes("all");
  const { opened, downloaded, saved } = articles.state.getState();
  return {
    opened: [...opened.keys()].sort(),
    downloaded: [...downloaded.keys()].sort(),
    saved: [...saved.keys()].sort(),
  };
}

export async function readTitle(articles, articleId) {
  return (await articles.readArticle(articleId))?.value.title;
}
