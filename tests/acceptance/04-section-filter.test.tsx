import { screen } from "@testing-library/react-native";

import { findListedTitles, LEAD_TITLE, tap } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

it("lists only sports articles when sports is selected", async () => {
  const { api } = await renderApp();
  await screen.findByText(LEAD_TITLE);

  await tap("tab", "رياضة");

  const sections = (await findListedTitles()).map(
    (title) =>
      api.content.articles.find((article) => article.title === title).section,
  );
  expect(new Set(sections)).toEqual(new Set(["sports"]));
});
