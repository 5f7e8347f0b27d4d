import { screen } from "@testing-library/react-native";

import { findListedTitles, LEAD_TITLE } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

it('lists the latest articles under "All"', async () => {
  await renderApp();

  expect((await findListedTitles())[0]).toMatch(LEAD_TITLE);
  expect(screen.getByRole("tab", { name: "الكل" })).toBeSelected();
});

it("asks for no account", async () => {
  await renderApp();
  await findListedTitles();

  expect(
    screen.queryByText(/تسجيل الدخول|إنشاء حساب|كلمة المرور/),
  ).not.toBeOnTheScreen();
});
