import { screen } from "@testing-library/react-native";

import { openArticle } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";

it("opens a read article from the cache, with the offline banner, after a restart", async () => {
  const app = await setUpApp();
  app.api.publishArticle({
    title: "خبر مقروء",
    bodyHtml: "<p>نص الخبر المقروء</p>",
  });
  await app.launch();
  await openArticle("خبر مقروء");

  await app.setIsOnline(false);
  await app.launch();
  await openArticle("خبر مقروء");

  expect(await screen.findByText("نص الخبر المقروء")).toBeOnTheScreen();
  expect(screen.getByText("غير متصل – آخر تحديث 2:08 م")).toBeOnTheScreen();
});
