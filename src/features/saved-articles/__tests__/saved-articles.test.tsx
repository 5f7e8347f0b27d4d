import { screen, waitFor } from "@testing-library/react-native";

import {
  getListedIds,
  LEAD_TITLE,
  openArticle,
  scrollToListEnd,
  tap,
} from "../../../../tests/support/reader-actions";
import { renderApp } from "../../../../tests/support/render-app";
import { buildStoredArticles } from "../../../../tests/support/stored-articles";

async function openSavedScreen(count) {
  const app = await renderApp({
    storedRecords: buildStoredArticles("saved-articles", count),
  });
  await tap("button", "المحفوظات");
  return app;
}

it("explains how to save when nothing is saved", async () => {
  await openSavedScreen(0);

  expect(await screen.findByText("لم تحفظ أي خبر بعد")).toBeOnTheScreen();
});

it("opens a saved article offline after the cache has lost it", async () => {
  const app = await renderApp();
  await openArticle(LEAD_TITLE);
  await tap("button", "حفظ");
  await screen.findByRole("button", { name: "محفوظ" });
  await app.setIsOnline(false);
  app.storage.values.delete("opened-articles/a-1001");

  await app.launch();
  await tap("button", "المحفوظات");
  await screen.findByText("خبر محفوظ واحد");
  await openArticle(LEAD_TITLE);

  expect(screen.getByText(/^افتُتح صباح اليوم/)).toBeOnTheScreen();
});

it("removes an article", async () => {
  const { storage } = await openSavedScreen(2);

  await tap("button", "إزالة من المحفوظات: خبر مخزّن 1");

  await screen.findByText("خبر محفوظ واحد");
  expect(storage.dump()).not.toContain("خبر مخزّن 1");
});

it("restores a removed article to its position on undo", async () => {
  await openSavedScreen(3);
  await tap("button", "إزالة من المحفوظات: خبر مخزّن 1");

  await tap("button", "تراجع");

  await screen.findByText("خبر مخزّن 1");
  expect(getListedIds("saved-list")).toEqual([
    "saved-articles-2",
    "saved-articles-1",
    "saved-articles-0",
  ]);
});

it("reads further articles as the reader scrolls", async () => {
  await openSavedScreen(30);
  await screen.findByText("خبر مخزّن 29");

  await scrollToListEnd("saved-list");

  await waitFor(() => expect(screen.getByText("خبر مخزّن 9")).toBeOnTheScreen());
});

it("refuses the 1,001st article and names the limit", async () => {
  await renderApp({
    storedRecords: buildStoredArticles("saved-articles", 1000),
  });
  await openArticle(LEAD_TITLE);

  await tap("button", "حفظ");

  expect(await screen.findByText(/1000 خبر أو 25 ميغابايت/)).toBeOnTheScreen();
});

it("says so when the disk is too full to save", async () => {
  const { storage } = await renderApp();
  await openArticle(LEAD_TITLE);
  storage.isFull = true;

  await tap("button", "حفظ");

  expect(await screen.findByText(/^تعذّر حفظ الخبر/)).toBeOnTheScreen();
});

it("keeps the last 50 opened articles", async () => {
  const { storage } = await renderApp({
    storedRecords: buildStoredArticles("opened-articles", 50),
  });

  await openArticle(LEAD_TITLE);

  await waitFor(() =>
    expect(storage.values.has("opened-articles/opened-articles-0")).toBe(false),
  );
  expect(
    [...storage.values.keys()].filter((key) =>
      key.startsWith("opened-articles/"),
    ),
  ).toHaveLength(50);
});
