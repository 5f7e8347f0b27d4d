import { screen } from "@testing-library/react-native";

import { openService, selectOption } from "../support/open-service";
import { typeText } from "../support/reader-actions";
import { renderApp } from "../support/render-app";

it("names length 10 and gives no result for 11 digits", async () => {
  const { api } = await renderApp();
  const bank = api.content.bankFormats.find(
    (format) => format.accountLength === 10,
  );
  await openService("رقم BBAN");
  await selectOption("البنك", bank.nameAr);
  await typeText("رقم الحساب", "1234567890");
  await screen.findByRole("button", { name: "نسخ رقم BBAN" });

  await typeText("رقم الحساب", "12345678901");

  expect(await screen.findByRole("alert")).toHaveTextContent(/10 أرقام/);
  expect(
    screen.queryByRole("button", { name: "نسخ رقم BBAN" }),
  ).not.toBeOnTheScreen();
});
