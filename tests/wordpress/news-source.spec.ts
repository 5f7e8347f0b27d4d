import { createHttpClient } from "@/api/http-client";
import { isWithdrawalError } from "@/api/news-source";
import { createNextPageResource } from "@/api/resource";
import { createResourceLoader } from "@/api/resource-loader";

import { PUBLISHER } from "../../publisher.config";
import { setUpSite } from "./set-up-site";

const site = setUpSite();
let news;
let loader;
let clockOffsetMs;

beforeEach(() => {
  clockOffsetMs = 0;
  news = site.createNews();
  loader = createResourceLoader({
    httpClient: createHttpClient({}),
    responses: { read: async () => null, write: async () => true },
    logger: { logError: jest.fn() },
    getCurrentTime: () => Date.now() + clockOffsetMs,
  });
});

async function load(resource, cursor?) {
  const page = cursor ? createNextPageResource(resource, cursor) : resource;
  return (await loader.fetchResource(page)).value;
}

function loadList(filter = {}, cursor?) {
  return load(news.createArticleListResource(filter), cursor);
}

async function listTitles(filter = {}) {
  return (await loadList(filter)).items.map(({ title }) => title);
}

async function searchTitles(query, section?) {
  const { items } = await load(news.createSearchResource({ query, section }));
  return items.map(({ title }) => title);
}

function loadArticle(articleId) {
  return load(news.createArticleResource(articleId));
}

function buildPosts(count, buildFields = (_index) => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    title: `خبر ${index}`,
    minutesAgo: 10 + index,
    ...buildFields(index),
  }));
}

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
    news = site.createNews({ ...PUBLISHER.categories, society: ["حوارات"] });

    expect(await listTitles({ section: "society" })).toEqual(["حوار"]);
  });

  it("labels a post in a category that is newer than the stored ones", async () => {
    await loadList();
    clockOffsetMs = 120_000;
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
    const resource = news.createSearchResource({ query: "خبر" });

    const lastPage = await load(resource, (await load(resource)).nextCursor);

    expect(lastPage).toEqual({ items: [] });
  });
});

describe("an article", () => {
  it("has its text, byline, tags, region and time", async () => {
    const id = await site.publishPost({
      title: 'قمح "الجزيرة" & القطن',
      content: "<p>النص</p>",
      author: "سلمى",
      tags: ["زراعة", "ولاية الجزيرة"],
      minutesAgo: 90,
    });

    const article = await loadArticle(id);

    expect(article).toMatchObject({
      title: "قمح “الجزيرة” & القطن",
      bodyHtml: "<p>النص</p>\n",
      authorName: "سلمى",
      tags: ["زراعة", "ولاية الجزيرة"],
      stateCode: "GZ",
    });
    expect(Date.parse(article.publishedAt)).toBeCloseTo(
      Date.now() - 90 * 60_000,
      -5,
    );
  });

  it("has an excerpt without the theme's link", async () => {
    await site.setPlugins(["add-read-more-link"]);
    const id = await site.publishPost({
      title: "طويل",
      content: "كلمة ".repeat(80),
    });

    expect((await loadArticle(id)).excerpt).toMatch(/^(كلمة )+كلمة$/);
  });

  it("loses only its byline when the users endpoint is blocked", async () => {
    await site.setPlugins(["block-users"]);
    const id = await site.publishPost({
      title: "عمود",
      author: "سلمى",
      tags: ["تعليم"],
    });

    const article = await loadArticle(id);

    expect(article).toMatchObject({ title: "عمود", tags: ["تعليم"] });
    expect(article.authorName).toBeUndefined();
  });

  it.each([
    { post_status: "draft" },
    { post_status: "private" },
    { post_status: "trash" },
    { post_password: "secret" },
  ])("is withdrawn after the change %j", async (fields) => {
    const id = await site.publishPost({ title: "خبر" });
    await site.updatePost(id, fields);

    const error = await loadArticle(id).catch((reason) => reason);

    expect(isWithdrawalError(error, true)).toBe(true);
  });

  it.each(["block-api", "remove-routes"])(
    "is a server failure, not a withdrawal, under the plugin %s",
    async (plugin) => {
      const id = await site.publishPost({ title: "خبر" });
      await loadArticle(id);
      await site.setPlugins([plugin]);

      const error = await loadArticle(id).catch((reason) => reason);

      expect(error.kind).toBe("server");
      expect(isWithdrawalError(error, true)).toBe(false);
    },
  );

  it("loads although a plugin prints a PHP notice", async () => {
    const id = await site.publishPost({ title: "خبر" });
    await site.setPlugins(["print-notice"]);

    expect((await loadArticle(id)).title).toBe("خبر");
  });

  it("is not withdrawn when its id comes from another source", async () => {
    const error = await loadArticle("a-1001").catch((reason) => reason);

    expect(isWithdrawalError(error, true)).toBe(false);
  });
});

describe("unpublished and password posts", () => {
  let postIds;

  beforeEach(async () => {
    postIds = await site.publishPosts(
      [
        { status: "draft" },
        { status: "private" },
        { password: "secret" },
        { minutesAgo: -60 },
      ].map((fields) => ({ title: "سري", tags: ["عاجل", "كسلا"], ...fields })),
    );
  });

  it.each([
    ["a list", () => news.createArticleListResource({})],
    ["the download", () => news.createArticleBatchResource(postIds)],
    ["search", () => news.createSearchResource({ query: "سري" })],
    ["the breaking bar", () => news.breakingResource],
    ["the region counts", () => news.regionCountsResource],
  ])("are not in %s", async (_, createResource) => {
    expect(JSON.stringify(await load(createResource()))).not.toMatch(/سري|KA/);
  });
});

describe("breaking news", () => {
  it.each([{ tags: ["عاجل"] }, { categories: ["أخبار عاجلة"] }])(
    "is a post with %j, for 6 hours",
    async (terms) => {
      const id = await site.publishPost({ title: "انفجار", ...terms });
      await site.publishPost({ title: "خبر عادي" });

      const { items } = await load(news.breakingResource);

      expect(items).toMatchObject([{ articleId: id, title: "انفجار" }]);
      expect(Date.parse(items[0].expiresAt)).toBe(
        Date.parse(items[0].createdAt) + 6 * 3_600_000,
      );
    },
  );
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

    const { items } = await load(news.regionCountsResource);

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
    const { items } = await load(news.writersResource);

    expect(items.map(({ name }) => name)).toEqual(["هالة النور", "آمنة أبكر"]);
  });

  it.each([
    [0, ["عمود أول"]],
    [1, ["آمنة أبكر تكتب: عن الماء", "عن القمح .. بقلم: امنة ابكر"]],
  ])("lists the columns of writer %i", async (index, expectedTitles) => {
    const { items } = await load(news.writersResource);

    const filter = { section: "opinion", writerId: items[index].id };

    expect(await listTitles(filter)).toEqual(expectedTitles);
  });

  it("lists every column when the users endpoint is blocked", async () => {
    await site.setPlugins(["block-users"]);

    expect(await listTitles({ section: "opinion" })).toHaveLength(3);
  });
});

describe("search", () => {
  it.each([
    ["الاقتصاد", "نمو الإقتصاد"],
    ["الإقتصاد", "نمو الاقتصاد"],
    ["مدرسه", "مدرسة جديدة"],
    ["مستشفي", "افتتاح مستشفى"],
    ["تأجيل", "تأجيل الامتحانات"],
    ["\u200Fالسُّودان،", "طقس السودان"],
    ["٢٠٢٧", "موازنة 2027"],
    ['-"موازنة"', "موازنة جديدة"],
  ])("for «%s» finds «%s»", async (query, title) => {
    await site.publishPosts([{ title }, { title: "غيره" }]);

    expect(await searchTitles(query)).toEqual([title]);
  });

  it("leaves out other words that contain a short stem", async () => {
    await site.publishPosts([{ title: "قوات الأمن" }, { title: "ثمن القمح" }]);

    expect(await searchTitles("الامن")).toEqual(["قوات الأمن"]);
  });

  it("keeps to the selected section", async () => {
    await site.publishPosts([
      { title: "فوز كبير", categories: ["الرياضة"] },
      { title: "ربح كبير", categories: ["اقتصاد"] },
    ]);

    expect(await searchTitles("كبير", "sports")).toEqual(["فوز كبير"]);
  });

  it("finds nothing for punctuation alone", async () => {
    await site.publishPost({ title: "خبر" });

    expect(await searchTitles("؟!")).toEqual([]);
  });

  it("is a POST, which no HTTP cache keeps", async () => {
    await searchTitles("موازنة");

    const searches = site.proxy.requests.filter(
      ({ route, params }) => route === "/wp/v2/posts" && params.has("search"),
    );
    expect(searches.map(({ method }) => method)).toEqual(["POST"]);
  });
});

it("names the corrected and the deleted among stored articles", async () => {
  const ids = await site.publishPosts(buildPosts(12));
  const { items: storedArticles } = await loadList();
  await site.updatePost(ids[0], { post_content: "تصحيح" });
  await site.updatePost(ids[10], { post_content: "تصحيح" });
  await site.deletePosts([ids[11]]);

  const changes = await load(
    news.createChangesResource({ filter: {}, count: 2, storedArticles }),
  );

  expect(changes).toEqual({
    latestIds: [ids[0], ids[1]],
    outdatedIds: [ids[0], ids[10], ids[11]],
  });
});
