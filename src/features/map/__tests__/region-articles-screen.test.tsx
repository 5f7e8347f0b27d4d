import { screen } from "@testing-library/react-native";

import { tap } from "../../../../tests/support/reader-actions";
import { renderScreen, setUpApp } from "../../../../tests/support/render-app";

const params = { kind: "state", code: "GZ" };

it("opens a state's articles from an article's chip", async () => {
  await renderScreen("Article", { params: { articleId: "a-1001" } });

  await tap("link", "الجزيرة");

  expect(
    await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" }),
  ).toBeOnTheScreen();
});

it("follows the region", async () => {
  await renderScreen("RegionArticles", { params });

  await tap("button", "تابِع");

  expect(screen.getByRole("button", { name: "تتابعه" })).toBeOnTheScreen();
});

it.each([
  ["says that the results of a search only mention the region", true, 1],
  ["has no such note for tagged articles", undefined, 0],
])("%s", async (_, isRegionSearch, expectedNoteCount) => {
  const app = await setUpApp();
  const { news } = app.sources;
  app.sources.news = {
    ...news,
    createArticleListResource(filter) {
      const resource = news.createArticleListResource(filter);
      return {
        ...resource,
        load: async (...args) => ({
          ...(await resource.load(...args)),
          isRegionSearch,
        }),
      };
    },
  };

  await app.launchScreen("RegionArticles", params);

  await screen.findAllByRole("link");
  expect(screen.queryAllByText(/ورد فيها اسم «الجزيرة»/)).toHaveLength(
    expectedNoteCount,
  );
});
