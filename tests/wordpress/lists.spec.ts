import { PUBLISHER } from "../../publisher.config";
import {
  buildPosts,
  client,
  listTitles,
  load,
  loadList,
  site,
} from "./set-up-client";

describe("sections", () => {
  it("lists a child category's posts in its parent's section", async () => {
    await site.publishPosts([
      { title: "هدف", categories: ["الرياضة/الدوري"] },
      { title: "قمح", categories: ["اقتصاد"] },
    ]);

    expect(await listTitles({ section: "sports" })).toEqual(["هدف"]);
  });

  it("labels a post of two sections with the section that lists it", async () => {
    await site.publishPost({
      title: "صفقة",
      categories: ["الرياضة", "اقتصاد"],
    });

    const { items } = await loadList({ section: "sports" });

    expect(items[0].section).toBe("sports");
  });

  it("lists a post that fits no section under All, without a section", async () => {
    await site.publishPost({ title: "حوار", categories: ["الحوارات"] });

    const { items } = await loadList();

    expect(items).toMatchObject([{ title: "حوار", section: undefined }]);
  });

  it("lists nothing in a section that has no category", async () => {
    await site.publishPost({ title: "حوار" });

    expect(await listTitles({ section: "technology" })).toEqual([]);
  });

  it("follows the publisher's own mapping", async () => {
    await site.publishPost({ title: "حوار", categories: ["الحوارات"] });
    client.news = site.createNews({
      ...PUBLISHER.categories,
      society: ["حوارات"],
    });

    expect(await listTitles({ section: "society" })).toEqual(["حوار"]);
  });

  it("labels a post in a category that is newer than the stored ones", async () => {
    await loadList();
    client.clockOffsetMs = 120_000;
    await site.publishPost({ title: "سباحة", categories: ["الرياضة/السباحة"] });

    const { items } = await loadList();

    expect(items[0].section).toBe("sports");
  });

  it("reaches the news behind a page of columns on the first launch", async () => {
    await site.publishPosts(
      buildPosts(21, (index) => ({
        categories: [index < 20 ? "منبر الرأي/هالة" : "اقتصاد"],
      })),
    );

    expect(await listTitles()).toEqual(["خبر 20"]);
  });
});

describe("paging", () => {
  it("lists each post once while new ones are published", async () => {
    const ids = await site.publishPosts(buildPosts(30));
    const firstPage = await loadList();
    await site.publishPosts(buildPosts(3, () => ({ minutesAgo: 0 })));

    const secondPage = await loadList({}, firstPage.nextCursor);

    const listed = [...firstPage.items, ...secondPage.items];
    expect(listed.map(({ id }) => id)).toEqual(ids);
  });

  it("lists each of 45 posts that share one second", async () => {
    const ids = await site.publishPosts(
      buildPosts(45, () => ({ minutesAgo: 5 })),
    );

    const listedIds = [];
    let cursor;
    do {
      const page = await loadList({}, cursor);
      listedIds.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(listedIds.sort()).toEqual(ids.sort());
  });

  it("ends a search whose results fill the last page exactly", async () => {
    await site.publishPosts(buildPosts(20));
    const resource = client.news.createSearchResource({ query: "خبر" });

    const lastPage = await load(resource, (await load(resource)).nextCursor);

    expect(lastPage).toEqual({ items: [] });
  });
});

describe("regions", () => {
  it("lists the news of a state's tags and categories, without columns", async () => {
    await site.publishPosts([
      { title: "وسم", tags: ["البحر الاحمر"], minutesAgo: 1 },
      { title: "تصنيف", categories: ["ولاية البحر الأحمر"], minutesAgo: 2 },
      { title: "عمود", tags: ["البحر الاحمر"], categories: ["رأي"] },
      { title: "آخر", tags: ["أسماك البحر الأحمر"] },
    ]);

    expect(await listTitles({ stateCode: "RS" })).toEqual(["وسم", "تصنيف"]);
  });

  it("lists a country by its tag", async () => {
    await site.publishPosts([
      { title: "جالية", tags: ["الامارات"] },
      { title: "آخر" },
    ]);

    expect(await listTitles({ countryCode: "AE" })).toEqual(["جالية"]);
  });

  it("searches for a state that has no term, and says so", async () => {
    await site.publishPosts([
      { title: "أمطار", content: "في النيل الازرق" },
      { title: "آخر", content: "النيل والثوب الأزرق" },
    ]);

    expect(await loadList({ stateCode: "NB" })).toMatchObject({
      items: [{ title: "أمطار" }],
      isRegionSearch: true,
    });
  });

  it("does not find «مصر» inside «مصرف»", async () => {
    await site.publishPosts([
      { title: "طلاب بمصر" },
      { title: "افتتاح مصرف جديد" },
    ]);

    expect(await listTitles({ countryCode: "EG" })).toEqual(["طلاب بمصر"]);
  });

  it("counts each of the week's posts once per region", async () => {
    await site.publishPosts([
      { title: "1", tags: ["سنار", "ولاية سنار", "تشاد"] },
      { title: "2", categories: ["الولايات/سنار/سنجة"], minutesAgo: 5 },
      { title: "3", tags: ["سنار"], minutesAgo: 8 * 24 * 60 },
    ]);

    const { items } = await load(client.news.regionCountsResource);

    expect(
      Object.fromEntries(items.map((item) => [item.code, item.articleCount])),
    ).toEqual({ SI: 2, TD: 1 });
  });
});

describe("opinion", () => {
  beforeEach(() =>
    site.publishPosts(
      [
        { title: "عمود أول", author: "هالة النور" },
        { title: "آمنة أبكر تكتب: عن الماء" },
        { title: "عن القمح .. بقلم: امنة ابكر" },
      ].map((post, index) => ({
        ...post,
        categories: ["الأعمدة"],
        minutesAgo: index,
      })),
    ),
  );

  it("takes each writer from the title, or else the account", async () => {
    const { items } = await load(client.news.writersResource);

    expect(items.map(({ name }) => name)).toEqual(["هالة النور", "آمنة أبكر"]);
  });

  it.each([
    [0, ["عمود أول"]],
    [1, ["آمنة أبكر تكتب: عن الماء", "عن القمح .. بقلم: امنة ابكر"]],
  ])("lists the columns of writer %i", async (index, expectedTitles) => {
    const { items } = await load(client.news.writersResource);

    const filter = { section: "opinion", writerId: items[index].id };

    expect(await listTitles(filter)).toEqual(expectedTitles);
  });

  it("lists every column when the users endpoint is blocked", async () => {
    await site.setPlugins(["block-users"]);

    expect(await listTitles({ section: "opinion" })).toHaveLength(3);
  });
});
