import { createMemoryStorage } from "../../../../tests/support/fake-device";
import { buildCopy, launchStore, listKeptIds, NOW } from "./set-up-store";

const FORMAT_1_RECORDS = {
  "opened-articles/a": { ...buildCopy("a"), usedAt: 1 },
  "downloaded-articles/a": {
    ...buildCopy("a", { title: "تصحيح" }, NOW),
    usedAt: 2,
  },
  "saved-articles/a": { ...buildCopy("a"), usedAt: 3 },
  "saved-articles/b/1": { ...buildCopy("b/1"), usedAt: 4 },
  "index/saved-articles": [],
};
const EXPECTED_IDS = { opened: ["a"], downloaded: ["a"], saved: ["a", "b/1"] };
// Two records, four copies, one old index, and three indexes removed and written.
const CHANGE_COUNT = 13;

it("leaves one record for each article, and no key of format 1", async () => {
  const device = createMemoryStorage(FORMAT_1_RECORDS);

  await listKeptIds(device);

  expect([...device.values.keys()].sort()).toEqual([
    "article-index/downloaded",
    "article-index/opened",
    "article-index/saved",
    "articles/a",
    "articles/b/1",
  ]);
});

describe.each(Array.from({ length: CHANGE_COUNT }, (_, index) => index + 1))(
  "after a kill at change %i",
  (changeLimit) => {
    async function interruptMigration() {
      const device = createMemoryStorage(FORMAT_1_RECORDS);
      await (await launchStore(device, changeLimit)).loadIndexes("recent");
      return device;
    }

    it("keeps every reason", async () => {
      expect(await listKeptIds(await interruptMigration())).toEqual(
        EXPECTED_IDS,
      );
    });

    it("keeps the newest text", async () => {
      const articles = await launchStore(await interruptMigration());

      expect((await articles.readArticle("a")).value.title).toBe("تصحيح");
    });
  },
);

it("opens format 1 when the disk is too full to migrate it", async () => {
  const device = createMemoryStorage(FORMAT_1_RECORDS);
  device.isFull = true;

  const articles = await launchStore(device);

  expect((await articles.readArticle("b/1")).value.title).toBe("خبر b/1");
});

it("keeps the other copies of an article when one is corrupt", async () => {
  const device = createMemoryStorage(FORMAT_1_RECORDS);
  device.values.set("downloaded-articles/a", "{");

  expect(await listKeptIds(device)).toEqual({
    ...EXPECTED_IDS,
    downloaded: [],
  });
});
