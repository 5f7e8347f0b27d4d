import {
  buildCopy,
  launchStore,
  listKeptIds,
  NOW,
  setUpStore,
} from "./set-up-store";

const SITE = "https://paper.example";

/** A phone on which a release with the content API saved article 7. */
async function setUpSavedArticle() {
  const phone = await setUpStore();
  await phone.articles.save(buildCopy("7", { title: "خبر قديم" }));
  return phone;
}

function launchOnSite(device, changeLimit = Infinity) {
  return launchStore(device, changeLimit, SITE);
}

it("keeps a saved text when the new source has another article with its id", async () => {
  const { device } = await setUpSavedArticle();
  const articles = await launchOnSite(device);

  await articles.addOpened(buildCopy("7", { title: "خبر آخر" }, NOW));

  const [{ summary }] = articles.state.getState().saved.values();
  expect((await articles.readArticle(summary.id)).value.title).toBe("خبر قديم");
});

it("does not apply a withdrawal to the new source's article", async () => {
  const { articles, device } = await setUpSavedArticle();
  await articles.withdraw("7");

  const nextLaunch = await launchOnSite(device);
  await nextLaunch.loadIndexes("all");

  expect([...nextLaunch.withdrawals.getState().keys()]).toEqual(["former::7"]);
});

it("keeps the ids of the new source at its next launch", async () => {
  const { device } = await setUpStore();

  await (await launchOnSite(device)).save(buildCopy("7"));

  expect((await listKeptIds(device, SITE)).saved).toEqual(["7"]);
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  "loses nothing after a kill at change %i",
  async (changeLimit) => {
    const { device } = await setUpSavedArticle();

    await (await launchOnSite(device, changeLimit)).loadIndexes("all");

    expect((await listKeptIds(device, SITE)).saved).toEqual(["former::7"]);
  },
);
