import {
  buildCopy,
  launchStore,
  listKeptIds,
  readTitle,
  setUpStore,
} from "./set-up-store";

describe("damaged storage", () => {
  it.each(["opened", "downloaded", "saved"])(
    "loses no article with a corrupt %s index",
    async (reason) => {
      const { articles, device } = await setUpStore();
      await articles.addOpened(buildCopy("a"));
      await articles.addDownloaded([buildCopy("a")], new Set(["a"]));
      await articles.save(buildCopy("a"));

      device.values.set(`article-index/${reason}`, '{"version":2,"data":[{}]}');

      expect(await listKeptIds(device)).toEqual({
        opened: ["a"],
        downloaded: ["a"],
        saved: ["a"],
      });
    },
  );

  it("keeps a corrupt article saved when its text arrives again", async () => {
    const { articles, device } = await setUpStore();
    await articles.save(buildCopy("a"));
    device.values.set("articles/a", "{");
    const nextLaunch = await launchStore(device);

    await nextLaunch.addOpened(buildCopy("a"));
    await nextLaunch.release("opened");

    expect(await readTitle(nextLaunch, "a")).toBe("خبر a");
  });

  it("lets the reader remove a corrupt saved article", async () => {
    const { articles, device } = await setUpStore();
    await articles.save(buildCopy("a"));
    device.values.set("articles/a", "{");

    await articles.unsave("a");

    expect((await listKeptIds(device)).saved).toEqual([]);
  });

  it.each([1, 2, 3])(
    "lists what the record says after a kill at change %i of a save",
    async (changeLimit) => {
      const { articles, device } = await setUpStore();
      await articles.addOpened(buildCopy("a"));

      await (await launchStore(device, changeLimit)).save(buildCopy("a"));

      expect((await listKeptIds(device)).saved).toEqual(
        changeLimit === 1 ? [] : ["a"],
      );
    },
  );
});
