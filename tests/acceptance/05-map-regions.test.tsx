import { screen } from "@testing-library/react-native";

import { openMap, tapRegion } from "../support/map-actions";
import { getListedIds, tap } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

it("opens a state's articles when the state is tapped on the map", async () => {
  const { api } = await renderApp();
  await openMap();

  await tapRegion("GZ");

  await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" });
  await screen.findByTestId("paged-list");
  const stateCodes = getListedIds().map(
    (id) => api.content.articles.find((article) => article.id === id).stateCode,
  );
  expect(new Set(stateCodes)).toEqual(new Set(["GZ"]));
});

it("shows the empty message when a country with no articles is tapped", async () => {
  await renderApp();
  await openMap();
  await tap("tab", "العالم");

  await tapRegion("DZ");

  await screen.findByRole("heading", { name: "السودانيون في الجزائر" });
  expect(
    await screen.findByText("لا توجد أخبار لهذه المنطقة بعد"),
  ).toBeOnTheScreen();
});
