import { screen, waitFor } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import { openService } from "../../../../tests/support/open-service";
import { LEAD_TITLE, tap } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderScreen,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const DATA_SAVER_OPTIONS = {
  storedRecords: { settings: { isDataSaverEnabled: true } },
};

describe("Home's header and the hub", () => {
  it("shows the weather of the reader's state", async () => {
    await renderScreen("Home", {
      storedRecords: { settings: { stateCode: "RS" } },
    });

    expect(
      await screen.findByLabelText(/^البحر الأحمر .27°.، أمطار$/),
    ).toBeOnTheScreen();
  });

  it("shows the headlines while the weather request hangs", async () => {
    const { api, launchScreen } = await setUpApp();
    api.setFault({ type: "hang" }, "weather");

    await launchScreen("Home");

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("omits a temperature that is a day old", async () => {
    const app = await renderScreen("Home");
    await screen.findByText(/31°/);
    await app.setIsOnline(false);

    await resumeAt(START_TIME + DAY_MS);

    await screen.findByText("الاثنين 11 يناير");
    expect(screen.queryByText(/31°/)).not.toBeOnTheScreen();
  });

  it("requests no tile value under data saver", async () => {
    const { api } = await renderScreen("Home", DATA_SAVER_OPTIONS);
    await screen.findByText(LEAD_TITLE);

    await openService("رقم BBAN");
    await screen.findByText("اختر البنك");

    expect(listRequests(api, /^\/(weather|rates|matches)$/)).toEqual([]);
  });

  it("shows cached weather under data saver", async () => {
    const app = await renderScreen("Weather", DATA_SAVER_OPTIONS);
    await screen.findByText("بقية الولايات");

    await app.launchScreen("Home");

    expect(await screen.findByText(/31°/)).toBeOnTheScreen();
  });

  it("shows a live value on each tile", async () => {
    await renderScreen("Services");

    for (const value of [
      "الدولار 2,000 جنيه",
      "الخرطوم · العصر 3:11 م",
      /^الخرطوم .31°. · صحو$/,
      "مباراتان اليوم",
      "2 شعبان 1448 هـ",
    ]) {
      expect(await screen.findByText(value)).toBeOnTheScreen();
    }
  });
});

it.each([
  [{ prayerLocationId: "city:riyadh" }, /^الرياض · المغرب 5:2\d م$/],
  [
    { sourceCurrencyCode: "SDG", targetCurrencyCode: "SAR" },
    "ريال سعودي 533 جنيه",
  ],
])("makes a tile follow the settings %j", async (settings, expectedText) => {
  await renderScreen("Services", { storedRecords: { settings } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("keeps the previous rates when the offline download fetches new ones", async () => {
  const app = await renderScreen("Services");
  await screen.findByText("الدولار 2,000 جنيه");
  app.api.content.rates[0].sell = 2100;
  jest.setSystemTime(START_TIME + 10 * MINUTE_MS);
  await app.launchScreen("SavedArticles");
  await tap("button", "تنزيل");
  await screen.findByText("جاهز للقراءة دون إنترنت");
  await waitFor(() => expect(app.storage.dump()).toContain('"2100"'));
  await app.setIsOnline(false);

  await app.launchScreen("Currency");

  expect(
    await screen.findByLabelText(/^دولار أمريكي، .*ارتفع 5\.0%$/),
  ).toBeOnTheScreen();
});

describe("without a content API", () => {
  async function openHub() {
    const request = {
      localId: "id-1",
      createdAt: "2027-01-09T10:00:00.000Z",
      status: "queued",
      submission: { claimText: "طلب من إصدار سابق" },
    };
    const app = await setUpApp({
      storedRecords: { "verify-unsent/id-1": request },
    });
    app.sources.contentApiUrl = undefined;
    await app.launchScreen("Services");
    await screen.findByText("مواقيت الصلاة");
    return app;
  }

  it("offers only what the phone calculates", async () => {
    await openHub();

    const titles = screen
      .getAllByLabelText(/،/)
      .map(({ props }) => props.accessibilityLabel.split("،")[0]);
    expect(titles).toEqual(["مواقيت الصلاة", "تحويل التاريخ"]);
  });

  it("fills the hub with the day's timetable", async () => {
    await openHub();

    expect(screen.getByText("العشاء")).toBeOnTheScreen();
  });

  it("requests no service", async () => {
    const { api } = await openHub();

    await advanceTime(MINUTE_MS);

    expect(
      listRequests(api, /^\/(weather|rates|matches|bank-formats|verify)/),
    ).toEqual([]);
  });
});
