import { screen } from "@testing-library/react-native";

import { LEAD_TITLE, openArticle, tap } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

const BODY_TEXT = "نص الخبر في الوضع الليلي";

async function openArticleInDarkTheme() {
  const { api } = await renderApp();
  api.content.articles.find(({ id }) => id === "a-1001").bodyHtml =
    `<p style="color: #000">${BODY_TEXT}</p>`;
  await tap("button", "الإعدادات");
  await tap("radio", "داكن");
  await tap("button", "رجوع");
  await openArticle(LEAD_TITLE);
}

function findBackgroundColor(element) {
  const styles = [element.props.style].flat(Infinity);
  const color = styles.findLast((style) => style?.backgroundColor);
  return color?.backgroundColor ?? findBackgroundColor(element.parent);
}

it("renders the article body as light text on a dark background", async () => {
  await openArticleInDarkTheme();

  const body = await screen.findByText(BODY_TEXT);
  expect(body).toHaveStyle({ color: "#F7F5F0" });
  expect(findBackgroundColor(body)).toBe("#0E0D0C");
});

it("keeps the breaking bar red", async () => {
  await openArticleInDarkTheme();

  expect(await screen.findByTestId("breaking-bar")).toHaveStyle({
    backgroundColor: "#B00E18",
  });
});
