import { isWithdrawalError } from "@/api/news-source";

import {
  buildPosts,
  client,
  load,
  loadArticle,
  loadList,
  searchTitles,
  site,
} from "./set-up-client";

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
    ["a list", () => client.news.createArticleListResource({})],
    ["the download", () => client.news.createArticleBatchResource(postIds)],
    ["search", () => client.news.createSearchResource({ query: "سري" })],
    ["the breaking bar", () => client.news.breakingResource],
    ["the region counts", () => client.news.regionCountsResource],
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

      const { items } = await load(client.news.breakingResource);

      expect(items).toMatchObject([{ articleId: id, title: "انفجار" }]);
      expect(Date.parse(items[0].expiresAt)).toBe(
        Date.parse(items[0].createdAt) + 6 * 3_600_000,
      );
    },
  );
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
    client.news.createChangesResource({ filter: {}, count: 2, storedArticles }),
  );

  expect(changes).toEqual({
    latestIds: [ids[0], ids[1]],
    outdatedIds: [ids[0], ids[10], ids[11]],
  });
});
