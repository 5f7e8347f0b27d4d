import { screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import {
  openService,
  selectOption,
} from "../../../../tests/support/open-service";
import {
  LEAD_TITLE,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderApp,
  setAppState,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const DATA_SAVER_OPTIONS = {
  storedRecords: { settings: { isDataSaverEnabled: true } },
};

async function resumeAt(time) {
  await setAppState("background");
  jest.setSystemTime(time);
  await setAppState("active");
}

describe("Home's header and the hub", () => {
  it("shows the date and the weather of the reader's state", async () => {
    await renderApp({ storedRecords: { settings: { stateCode: "RS" } } });

    expect(
      await screen.findByLabelText(
        /^الأحد 10 يناير، البحر الأحمر .27°.، أمطار$/,
      ),
    ).toBeOnTheScreen();
  });

  it("shows the headlines while the weather request hangs", async () => {
    const { api, launch } = await setUpApp();
    api.setFault({ type: "hang" }, "weather");

    await launch();

    expect(await screen.findByText(LEAD_TITLE)).toBeOnTheScreen();
  });

  it("omits a temperature that is a day old", async () => {
    const app = await renderApp();
    await screen.findByText(/31°/);
    await app.setIsOnline(false);

    await resumeAt(START_TIME + DAY_MS);

    await screen.findByText("الاثنين 11 يناير");
    expect(screen.queryByText(/31°/)).not.toBeOnTheScreen();
  });

  it("requests no tile value under data saver", async () => {
    const { api } = await renderApp(DATA_SAVER_OPTIONS);
    await screen.findByText("الأحد 10 يناير");

    await openService("رقم BBAN");
    await screen.findByText("اختر البنك");

    expect(listRequests(api, /^\/(weather|rates|matches)$/)).toEqual([]);
  });

  it("shows cached weather under data saver", async () => {
    const app = await renderApp(DATA_SAVER_OPTIONS);
    await openService("الطقس");
    await screen.findByText("بقية الولايات");

    await app.launch();

    expect(await screen.findByText(/31°/)).toBeOnTheScreen();
  });

  it("shows a live value on each tile", async () => {
    await renderApp();

    await tap("tab", "خدمات");

    for (const value of [
      "الدولار 2,000 جنيه",
      "العصر 3:11 م",
      /^الخرطوم .31°. · صحو$/,
      "مباراتان اليوم",
      "2 شعبان 1448 هـ",
    ]) {
      expect(await screen.findByText(value)).toBeOnTheScreen();
    }
  });
});

describe("prayer times without a network", () => {
  async function openPrayerTimes(time = START_TIME) {
    const app = await setUpApp({ isOnline: false });
    jest.setSystemTime(time);
    await app.launch();
    await openService("مواقيت الصلاة");
  }

  it("counts down to the next prayer", async () => {
    await openPrayerTimes();

    expect(
      screen.getByText("بعد ساعة و3 دقائق · بتوقيت السودان"),
    ).toBeOnTheScreen();
  });

  it("shows tomorrow's fajr after isha", async () => {
    await openPrayerTimes(Date.parse("2027-01-10T21:00:00+02:00"));

    expect(screen.getByText("الصلاة القادمة غدًا")).toBeOnTheScreen();
    expect(screen.getByText("الفجر 4:57 ص")).toBeOnTheScreen();
  });

  it("rolls over at Sudan's midnight", async () => {
    await openPrayerTimes(Date.parse("2027-01-10T23:58:00+02:00"));
    expect(screen.getByText("الأحد 10 يناير 2027")).toBeOnTheScreen();

    await advanceTime(2 * MINUTE_MS);

    expect(await screen.findByText("الاثنين 11 يناير 2027")).toBeOnTheScreen();
  });

  it("rolls over on return to the foreground", async () => {
    await openPrayerTimes();

    await resumeAt(START_TIME + 2 * DAY_MS);

    expect(await screen.findByText("الثلاثاء 12 يناير 2027")).toBeOnTheScreen();
  });

  it("steps to another day with its Hijri date", async () => {
    await openPrayerTimes();

    await tap("button", "اليوم السابق");

    expect(await screen.findByText("1 شعبان 1448 هـ")).toBeOnTheScreen();
  });

  it("calculates for the picked state", async () => {
    await openPrayerTimes(Date.parse("2026-01-01T12:00:00+02:00"));

    await selectOption("الولاية", "البحر الأحمر");

    expect(await screen.findByLabelText("المغرب 5:04 م")).toBeOnTheScreen();
  });
});

describe("weather", () => {
  async function findReaderWeather() {
    return within(await screen.findByTestId("reader-weather"));
  }

  it("shows first the state picked for prayer times", async () => {
    await renderApp();
    await openService("مواقيت الصلاة");
    await selectOption("الولاية", "البحر الأحمر");
    await tap("button", "رجوع");

    await openService("الطقس");

    expect(
      (await findReaderWeather()).getByRole("button", {
        name: "الولاية: البحر الأحمر",
      }),
    ).toBeOnTheScreen();
  });

  it("omits the past days of a cached forecast", async () => {
    const app = await renderApp();
    await openService("الطقس");
    const card = await findReaderWeather();
    await app.setIsOnline(false);

    await resumeAt(START_TIME + 2 * DAY_MS);

    await card.findByText("حُدّث قبل يومين");
    const dayNames = card
      .getAllByLabelText(/العظمى/)
      .map((day) => day.props["aria-label"].split("،")[0]);
    expect(dayNames).toEqual(["اليوم", "غدًا"]);
  });

  it("shows an unknown condition as given", async () => {
    const { api, launch } = await setUpApp();
    api.content.weather[0].condition = "ضباب";
    await launch();

    await openService("الطقس");

    expect((await findReaderWeather()).getByText("ضباب")).toBeOnTheScreen();
  });
});

describe("matches", () => {
  async function openMatches(options) {
    const app = await renderApp(options);
    await openService("المباريات");
    await screen.findByText("مباشر");
    return app;
  }

  function listHeadings() {
    return screen
      .getAllByRole("heading")
      .map((heading) => heading.props.children);
  }

  it("lists the live match first, then upcoming days in order", async () => {
    await openMatches();

    expect(listHeadings()).toEqual([
      "المباريات",
      "مباشر",
      "اليوم",
      "غدًا",
      "الثلاثاء 12 يناير",
      "الخميس 14 يناير",
    ]);
  });

  it("lists finished days latest first", async () => {
    await openMatches();

    await tap("tab", "المنتهية");

    expect(listHeadings().slice(2)).toEqual([
      "أمس",
      "الجمعة 8 يناير",
      "الخميس 7 يناير",
    ]);
  });

  it("places each score, including 0, beside its own team", async () => {
    await openMatches();

    expect(
      screen.getByLabelText(/^الهلال 1، الأهلي مدني 0، جارية/),
    ).toHaveTextContent(/الهلال1–0الأهلي مدني$/);
  });

  it("marks a postponed match", async () => {
    await openMatches();

    expect(
      screen.getByLabelText(/^حي الوادي نيالا ضد المريخ الفاشر، مؤجلة/),
    ).toBeOnTheScreen();
  });

  it("updates a live score each minute", async () => {
    const { api } = await openMatches();
    api.content.matches[0].homeScore = 2;

    await advanceTime(MINUTE_MS);

    expect(
      await screen.findByLabelText(/^الهلال 2، الأهلي مدني 0/),
    ).toBeOnTheScreen();
  });

  it("shows the age of a live score that data saver does not poll", async () => {
    await openMatches(DATA_SAVER_OPTIONS);

    await advanceTime(15 * MINUTE_MS);

    expect(
      await screen.findByText(/^حُدّثت النتيجة قبل 1[45] دقيقة$/),
    ).toBeOnTheScreen();
  });
});

describe("date converter without a network", () => {
  beforeEach(async () => {
    await renderApp({ isOnline: false });
    await openService("تحويل التاريخ");
  });

  it("converts a Hijri date as it is typed", async () => {
    await tap("tab", "هجري إلى ميلادي");

    await typeText("اليوم", "١");
    await selectOption("الشهر", "رمضان");
    await typeText("السنة", "١٤٤٦");

    expect(await screen.findByText("1 مارس 2025 م")).toBeOnTheScreen();
  });

  it("keeps the same day when the direction changes", async () => {
    await tap("tab", "هجري إلى ميلادي");

    expect(await screen.findByText("10 يناير 2027 م")).toBeOnTheScreen();
  });

  it("returns from an out-of-range date to today", async () => {
    await typeText("السنة", "2078");
    await screen.findByRole("alert");

    await tap("button", "تاريخ اليوم");

    expect(await screen.findByText("2 شعبان 1448 هـ")).toBeOnTheScreen();
  });

  it("copies the result with its weekday", async () => {
    await tap("button", "نسخ التاريخ");

    expect(setStringAsync).toHaveBeenCalledWith("الأحد 2 شعبان 1448 هـ");
  });
});
