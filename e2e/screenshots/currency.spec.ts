import { expect } from "@playwright/test";

import { DAY_MS } from "../../src/lib/durations";
import { expectText, START_TIME, tap } from "../support/app-test";
import { defineScreenshots } from "../support/screenshot-test";
import { fillField, openService } from "../support/service-actions";

defineScreenshots("currency", async ({ page, capture }) => {
  await openService(page, "أسعار العملات");
  await fillField(page, "المبلغ", "10");
  await expectText(page, "20000.00");
  await capture("currency");

  await fillField(page, "المبلغ", "999999999999");
  await expectText(page, "1999999999998000.00");
  const resultBox = await page.getByText("1999999999998000.00").boundingBox();
  expect(resultBox!.x).toBeGreaterThan(16);
  await capture("currency-large-amount");

  await fillField(page, "المبلغ", "1.2.3");
  await expectText(page, "اكتب المبلغ بالأرقام");
  await capture("currency-invalid-amount");

  await tap(page, "button", /^إلى عملة/);
  await expectText(page, "SDG");
  await capture("currency-picker");
});

defineScreenshots("rate changes", async ({ page, api, capture }) => {
  const { rates } = api.content;
  const factors = [0.985, 0.987, 1, 1.007, 0.989, 0.991, 1.004, 0.988];
  api.content.rates = rates.map((rate, index) => ({
    ...rate,
    sell: Number((Number(rate.sell) * factors[index]!).toFixed(2)),
    updatedAt: new Date(START_TIME - DAY_MS).toISOString(),
  }));
  await openService(page, "أسعار العملات");
  await expectText(page, "ريال سعودي");

  api.content.rates = rates;
  await page.context().setOffline(true);
  await expectText(page, /غير متصل/);
  await page.context().setOffline(false);
  await expectText(page, "1.5%");
  await fillField(page, "المبلغ", "10");
  await page.getByRole("textbox").blur();
  await capture("currency-changes");

  await page.getByText("جنيه مصري").last().scrollIntoViewIfNeeded();
  await capture("currency-changes-table");
});
