import { findListedTitles, tap, typeText } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

it("finds «الإقتصاد» when the reader types it without the hamza", async () => {
  await renderApp();
  await tap("button", "بحث");

  await typeText("ابحث في الأخبار", "الاقتصاد");

  expect(await findListedTitles()).toContain(
    "السمسم ينعش الإقتصاد في القضارف مع ذروة موسم الحصاد",
  );
});
