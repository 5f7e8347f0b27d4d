import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { DAY_MS, HOUR_MS } from "@/lib/durations";

import {
  openService,
  selectOption,
} from "../../../../tests/support/open-service";
import {
  pullToRefresh,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderApp,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

function findButton(name) {
  return screen.findByRole("button", { name });
}

describe("currency", () => {
  async function openConverter(editRates = () => {}) {
    const app = await setUpApp();
    editRates(app.api.content.rates);
    await app.launch();
    await openService("أسعار العملات");
    await screen.findByLabelText("المبلغ");
    return app;
  }

  it("shows the market label and the update time", async () => {
    await openConverter();

    expect(
      screen.getByText(/^السوق الموازي · حُدّثت قبل \d+ دقيقة$/),
    ).toBeOnTheScreen();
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

    expect(await findButton("من عملة: جنيه سوداني")).toBeOnTheScreen();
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

    expect(await findButton("إلى عملة: ريال سعودي")).toBeOnTheScreen();
  });

  it("replaces the result with a message for a negative amount", async () => {
    await openConverter();

    await typeText("المبلغ", "-1");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "المبلغ لا يكون سالبًا.",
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

    expect(
      await screen.findByText("الأسعار أقدم من 24 ساعة"),
    ).toBeOnTheScreen();
  });

  it("converts offline after a restart, under the offline banner", async () => {
    const app = await openConverter();
    await app.setIsOnline(false);
    await app.launch();

    await openService("أسعار العملات");

    expect(await screen.findByText("2000.00")).toBeOnTheScreen();
    expect(screen.getByText(/^غير متصل – آخر تحديث/)).toBeOnTheScreen();
  });
});

describe("BBAN", () => {
  async function enterAccount(bankName, accountNumber) {
    const app = await renderApp();
    await openService("رقم BBAN");
    await selectOption("البنك", bankName);
    await typeText("رقم الحساب", accountNumber);
    return app;
  }

  it("shows the BBAN grouped and left to right", async () => {
    await enterAccount("بنك الخرطوم", "١٢٣-٤٥٦٧");

    expect(
      await screen.findByText("\u20660401 2345 6700 01\u2069"),
    ).toBeOnTheScreen();
  });

  it("copies the bare digits and confirms", async () => {
    await enterAccount("بنك الخرطوم", "1234567");

    await tap("button", "نسخ رقم BBAN");

    expect(setStringAsync).toHaveBeenCalledWith("04012345670001");
    expect(await screen.findByText("تم النسخ")).toBeOnTheScreen();
  });

  it("includes the entered branch in the IBAN", async () => {
    await enterAccount("بنك السواقي التجريبي", "501234001");
    await typeText("رقم الفرع", "10");

    await tap("button", "نسخ رقم IBAN");

    expect(setStringAsync).toHaveBeenCalledWith("SD2129010501234001");
  });

  it("has no branch field when the format fixes the branch", async () => {
    await enterAccount("بنك الخرطوم", "1234567");

    expect(screen.queryByLabelText("رقم الفرع")).not.toBeOnTheScreen();
  });

  it("names the expected length when the format cannot reach it", async () => {
    const { api, launch } = await setUpApp();
    api.content.bankFormats[0].bbanLength = 16;
    await launch();
    await openService("رقم BBAN");
    await selectOption("البنك", "بنك الخرطوم");

    await typeText("رقم الحساب", "1234567");

    expect(await screen.findByText(/^الطول المطلوب 16 رقمًا/)).toBeOnTheScreen();
  });

  it("neither stores nor sends the account number", async () => {
    const { api, storage } = await enterAccount("بنك الخرطوم", "7654321");

    await tap("button", "نسخ رقم BBAN");
    await tap("button", "رجوع");

    expect(storage.dump() + JSON.stringify(api.requests)).not.toContain(
      "7654321",
    );
  });
});
