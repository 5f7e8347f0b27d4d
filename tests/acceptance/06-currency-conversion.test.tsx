import { screen } from "@testing-library/react-native";

import { openService } from "../support/open-service";
import { typeText } from "../support/reader-actions";
import { setUpApp } from "../support/render-app";

it("converts 10 USD at a sell rate of 2000 to 20000.00 SDG", async () => {
  const { api, launch } = await setUpApp();
  api.content.rates.find((rate) => rate.code === "USD").sell = 2000;
  await launch();
  await openService("أسعار العملات");

  await typeText("المبلغ", "10");

  expect(await screen.findByText("20000.00")).toBeOnTheScreen();
});
