import { screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "@/lib/durations";

import { selectOption } from "../../../../tests/support/open-service";
import {
  pullToRefresh,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

async function openConverter(editRates = () => {}) {
  const app = await setUpApp();
  editRates(app.api.content.rates);
  await app.launchScreen("Currency");
  await screen.findByLabelText("المبلغ");
  return app;
}

it("shows the market label and the update time", async () => {
  await openConverter();

  expect(screen.getByText("السوق الموازي")).toBeOnTheScreen();
  expect(screen.getByText(/^حُدّثت قبل \d+ دقيقة$/)).toBeOnTheScreen();
});

it("shows the magnitude and the rate under the result", async () => {
  await openConverter();

  await typeText("المبلغ", "١٠");

  expect(
    await screen.findByText("20 ألف جنيه · بسعر البيع 2,000"),
  ).toBeOnTheScreen();
});

it("uses the buy rate after a swap", async () => {
  await openConverter();
  await typeText("المبلغ", "19,800");

  await tap("button", "تبديل العملتين");

  expect(await screen.findByText("10.00")).toBeOnTheScreen();
});

it("swaps the pair when the other side's currency is chosen", async () => {
  await openConverter();

  await selectOption("إلى عملة", "دولار أمريكي");

  expect(
    await screen.findByLabelText("من عملة: جنيه سوداني"),
  ).toBeOnTheScreen();
});

it("converts the currency of a tapped row", async () => {
  await openConverter();

  await tap("button", "ريال سعودي، شراء 528، بيع 533");

  expect(await screen.findByText("533.00")).toBeOnTheScreen();
});

it("keeps SDG as the source when a row is tapped after a swap", async () => {
  await openConverter();
  await tap("button", "تبديل العملتين");

  await tap("button", /^ريال سعودي،/);

  expect(
    await screen.findByLabelText("إلى عملة: ريال سعودي"),
  ).toBeOnTheScreen();
});

it("replaces the result with a message for a negative amount", async () => {
  await openConverter();

  await typeText("المبلغ", "-1");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /المبلغ لا يكون سالبًا\.$/,
  );
  expect(screen.queryByText(/2000\.00/)).not.toBeOnTheScreen();
});

it("converts with the new rate after a pull to refresh", async () => {
  const { api } = await openConverter();
  api.content.rates[0].sell = 2100;

  await pullToRefresh();

  expect(await screen.findByText("2100.00")).toBeOnTheScreen();
});

it("warns once the rate is older than 24 hours", async () => {
  await openConverter(([dollar]) => {
    dollar.updatedAt = new Date(
      START_TIME - DAY_MS + HOUR_MS / 2,
    ).toISOString();
  });
  expect(screen.queryByText("الأسعار أقدم من 24 ساعة")).not.toBeOnTheScreen();

  await advanceTime(HOUR_MS);

  expect(await screen.findByText("الأسعار أقدم من 24 ساعة")).toBeOnTheScreen();
});

it("does not warn about an old rate that the converter does not use", async () => {
  await openConverter(([, riyal]) => {
    riyal.updatedAt = new Date(START_TIME - 2 * DAY_MS).toISOString();
  });

  expect(screen.queryByText("الأسعار أقدم من 24 ساعة")).not.toBeOnTheScreen();
});

it("converts offline after a restart, under the offline banner", async () => {
  const app = await openConverter();
  await app.setIsOnline(false);
  await app.launchScreen("Currency");

  expect(await screen.findByText("2000.00")).toBeOnTheScreen();
  expect(screen.getByText(/^غير متصل – آخر تحديث/)).toBeOnTheScreen();
});

it("shows the amount at the buy rate in a second line", async () => {
  await openConverter();

  await typeText("المبلغ", "10");

  expect(
    await screen.findByText("19800.00 جنيه بسعر الشراء 1,980"),
  ).toBeOnTheScreen();
});

it("keeps the chosen currencies after a restart", async () => {
  const app = await openConverter();
  await selectOption("إلى عملة", "جنيه مصري");

  await app.launchScreen("Currency");

  expect(await screen.findByLabelText("إلى عملة: جنيه مصري")).toBeOnTheScreen();
});

it("shares the table as dated text", async () => {
  const { shareSheet } = await openConverter((rates) => {
    rates.length = 2;
    rates[0].updatedAt = "2027-01-10T11:48:00Z";
    rates[1].updatedAt = "2027-01-07T11:48:00Z";
  });

  await tap("button", "مشاركة");

  expect(shareSheet.shareText.mock.calls[0][0].split("\n")).toEqual([
    "أسعار العملات بالجنيه السوداني – السوق الموازي",
    "10 يناير 2027، 1:48 م",
    "",
    "دولار أمريكي: شراء 1,980، بيع 2,000",
    "ريال سعودي: شراء 528، بيع 533 (7 يناير 2027)",
    "",
    "المصدر: المقرن",
  ]);
});

describe("the change since the previous rates", () => {
  async function publishRates() {
    const app = await openConverter();
    const [dollar, riyal] = app.api.content.rates;
    Object.assign(dollar, {
      sell: 2030,
      updatedAt: new Date(START_TIME).toISOString(),
    });
    riyal.sell = 522.34;
    await pullToRefresh();
    await screen.findByText(/^التغيّر في سعر البيع/);
    return app;
  }

  it("has no column without earlier rates", async () => {
    await openConverter();

    await pullToRefresh();

    expect(
      screen.queryByText(/^التغيّر/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it.each([
    /^دولار أمريكي، .*، ارتفع 1\.5%$/,
    /^ريال سعودي، .*، انخفض 2\.0%$/,
    /^يورو، .*، ثابت$/,
  ])("compares sell rates: %s", async (expectedLabel) => {
    await publishRates();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("survives a restart and a refresh that brings the same rates", async () => {
    const app = await publishRates();
    await app.launchScreen("Currency");
    await screen.findByLabelText("المبلغ");

    await pullToRefresh();

    expect(screen.getByLabelText(/ارتفع 1\.5%$/)).toBeOnTheScreen();
  });

  it("does not compare the rates of different markets", async () => {
    const app = await publishRates();
    app.api.content.marketLabelAr = "بنك السودان";

    await pullToRefresh();

    await screen.findByText("بنك السودان");
    expect(
      screen.queryByText(/^التغيّر/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});
