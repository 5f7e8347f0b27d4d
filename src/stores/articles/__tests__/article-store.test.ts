import { buildStoredArticles } from "../../../../tests/support/stored-articles";
import {
  buildCopy,
  launchStore,
  listKeptIds,
  NOW,
  readTitle,
  setUpStore,
} from "./set-up-store";

const LARGE_BODY = { bodyHtml: "x".repeat(1_800_000) };

describe("one copy", () => {
  it("serves all three reasons", async () => {
    const { articles, device } = await setUpStore();
    const copy = buildCopy("a", { bodyHtml: "<p>المتن</p>" });

    await articles.addOpened(copy);
    await articles.addDownloaded([copy], new Set(["a"]));
    await articles.save(copy);

    expect(device.dump().match(/المتن/g)).toHaveLength(1);
  });

  it("stays while it has another reason", async () => {
    const { articles } = await setUpStore();
    await articles.addOpened(buildCopy("a"));
    await articles.save(buildCopy("a"));

    await articles.release("opened");

    expect(await readTitle(articles, "a")).toBe("خبر a");
  });

  it("is removed with its last reason", async () => {
    const { articles, device } = await setUpStore();
    await articles.save(buildCopy("a"));

    await articles.unsave("a");

    expect(device.dump()).not.toContain("خبر a");
  });
});

describe("the text", () => {
  it("is corrected in the list of every reason", async () => {
    const { articles, device } = await setUpStore();
    await articles.save(buildCopy("a"));

    await (
      await launchStore(device)
    ).addOpened(buildCopy("a", { title: "تصحيح" }, NOW));

    const nextLaunch = await launchStore(device);
    await nextLaunch.loadIndexes("all");
    expect(nextLaunch.state.getState().saved.get("a").summary.title).toBe(
      "تصحيح",
    );
  });

  it("is not replaced by the response to an earlier request", async () => {
    const { articles } = await setUpStore();
    await articles.addOpened(buildCopy("a", { title: "تصحيح" }, NOW));

    await articles.addDownloaded([buildCopy("a")], new Set(["a"]));

    expect(await readTitle(articles, "a")).toBe("تصحيح");
  });

  it("is not replaced by a later response with an earlier updatedAt", async () => {
    const { articles } = await setUpStore();
    await articles.addOpened(
      buildCopy("a", { title: "تصحيح", updatedAt: "2027-01-02T00:00:00.000Z" }),
    );

    await articles.addOpened(
      buildCopy("a", { updatedAt: "2027-01-01T00:00:00.000Z" }, NOW),
    );

    expect(await readTitle(articles, "a")).toBe("تصحيح");
  });

  it("is corrected although a wrong clock dated it in the future", async () => {
    const { articles } = await setUpStore();
    await articles.addOpened(buildCopy("a", {}, NOW + 10_800_000));

    await articles.addOpened(buildCopy("a", { title: "تصحيح" }));

    expect(await readTitle(articles, "a")).toBe("تصحيح");
  });
});

describe("limits", () => {
  it("evicts the least recently opened article when the count exceeds 50", async () => {
    const { articles, device } = await setUpStore(
      buildStoredArticles("opened-articles", 50),
    );
    await articles.markOpened("opened-articles-0");

    await articles.addOpened(buildCopy("a"));

    const { opened } = await listKeptIds(device);
    expect(opened).toHaveLength(50);
    expect(opened).not.toContain("opened-articles-1");
  });

  it("evicts opened articles above 6 MB", async () => {
    const { articles, device } = await setUpStore();

    for (const id of "abcd")
      await articles.addOpened(buildCopy(id, LARGE_BODY));

    expect((await listKeptIds(device)).opened).toHaveLength(3);
  });

  it("evicts nothing when the disk is full", async () => {
    const { articles, device } = await setUpStore(
      buildStoredArticles("opened-articles", 50),
    );
    device.isFull = true;

    await articles.addOpened(buildCopy("a"));

    expect((await listKeptIds(device)).opened).toHaveLength(50);
  });

  it("refuses a download above 5 MB instead of evicting a kept article", async () => {
    const { articles, device } = await setUpStore();
    const copies = [..."abc"].map((id) => buildCopy(id, LARGE_BODY));

    await articles.addDownloaded(copies, new Set("abc"));

    expect((await listKeptIds(device)).downloaded).toEqual(["a", "b"]);
  });

  it("stores a correction although its new reason has no room", async () => {
    const { articles } = await setUpStore(
      buildStoredArticles("downloaded-articles", 170),
    );
    await articles.save(buildCopy("a"));
    const keptIds = new Set(articles.state.getState().downloaded.keys());

    await articles.addDownloaded(
      [buildCopy("a", { title: "تصحيح" }, NOW)],
      keptIds,
    );

    expect(await readTitle(articles, "a")).toBe("تصحيح");
  });

  it("refuses the 1,001st saved article", async () => {
    const { articles } = await setUpStore(
      buildStoredArticles("saved-articles", 1000),
    );

    expect(await articles.save(buildCopy("a"))).toBe("over-limit");
  });

  it("refuses an article that Android could not read back", async () => {
    const { articles } = await setUpStore();
    const copy = buildCopy("a", { bodyHtml: "س".repeat(1_000_000) });

    expect(await articles.save(copy)).toBe("over-limit");
  });
});

describe("a withdrawal", () => {
  it("leaves only the saved reason", async () => {
    const { articles, device } = await setUpStore();
    await articles.addOpened(buildCopy("a"));
    await articles.addDownloaded([buildCopy("a")], new Set(["a"]));
    await articles.save(buildCopy("a"));

    await articles.withdraw("a");

    expect(await listKeptIds(device)).toEqual({
      opened: [],
      downloaded: [],
      saved: ["a"],
    });
  });

  it("keeps its saved copy out of the opened articles", async () => {
    const { articles, device } = await setUpStore();
    await articles.save(buildCopy("a"));
    await articles.withdraw("a");

    await articles.markOpened("a");

    expect((await listKeptIds(device)).opened).toEqual([]);
  });

  it("is not undone by the response to an earlier request", async () => {
    const { articles } = await setUpStore();
    await articles.withdraw("a");

    await articles.addDownloaded([buildCopy("a")], new Set(["a"]));

    expect(await articles.readArticle("a")).toBeNull();
  });

  it("ends when the server sends the article again", async () => {
    const { articles } = await setUpStore();
    await articles.withdraw("a");

    await articles.addOpened(buildCopy("a", {}, NOW + 1));

    expect(articles.withdrawals.getState().has("a")).toBe(false);
  });

  it("is remembered for a saved article beyond the last 200", async () => {
    const { articles } = await setUpStore();
    await articles.save(buildCopy("a"));
    await articles.withdraw("a");

    for (let index = 0; index < 201; index++)
      await articles.withdraw(`${index}`);

    expect([...articles.withdrawals.getState().keys()].slice(0, 2)).toEqual([
      "a",
      "1",
    ]);
  });
});

it("opens an article without reading or writing the saved index", async () => {
  const { articles, device } = await setUpStore(
    buildStoredArticles("saved-articles", 20),
  );
  await articles.loadIndexes("all");
  const spies = ["getItem", "setItem"].map((name) => jest.spyOn(device, name));
  const nextLaunch = await launchStore(device);

  await nextLaunch.markOpened("saved-articles-3");
  await nextLaunch.addOpened(buildCopy("a"));

  const usedKeys = spies.flatMap((spy) => spy.mock.calls.map(([key]) => key));
  expect(usedKeys).toContain("article-index/opened");
  expect(usedKeys).not.toContain("article-index/saved");
});
