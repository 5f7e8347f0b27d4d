import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, setUpApp } from "../../../../tests/support/render-app";

export const ARTICLE = {
  id: "test-article",
  title: "عنوان الخبر",
  section: "health",
  authorName: "كاتب تجريبي",
  canonicalUrl: "https://mogran.example/test",
  bodyHtml: "<p>الفقرة الأولى</p><p>الفقرة الثانية</p><p>الفقرة الثالثة</p>",
};
export const HIDDEN = { includeHiddenElements: true };

export async function renderArticle(
  overrides = {},
  { settings = {}, voice } = {},
) {
  const app = await setUpApp({ storedRecords: { settings } });
  app.speechEngine.voice = voice;
  app.api.publishArticle(ARTICLE);
  Object.assign(
    app.api.content.articles.find(({ id }) => id === ARTICLE.id),
    overrides,
  );
  await app.launchScreen("Article", { articleId: ARTICLE.id });
  await screen.findByText(/قراءة في/);
  return app;
}

/** Reports the heights of the header and of the three paragraphs. */
export async function layOutPage(headerHeight, paragraphHeight) {
  const layOut = (element, height) =>
    fireEvent(element, "layout", { nativeEvent: { layout: { height } } });
  layOut(screen.getByTestId("article-header", HIDDEN), headerHeight);
  for (const paragraph of screen.getAllByText(/^الفقرة /, HIDDEN)) {
    layOut(paragraph, paragraphHeight);
  }
  await advanceTime(20);
}
