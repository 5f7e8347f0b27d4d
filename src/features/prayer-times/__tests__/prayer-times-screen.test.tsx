import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { tap, typeText } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

describe("prayer times without a network", () => {
  async function openPrayerTimes(time = START_TIME, settings = {}) {
    const app = await setUpApp({
      isOnline: false,
      storedRecords: { settings },
    });
    jest.setSystemTime(time);
    await app.launchScreen("PrayerTimes");
    await screen.findByText(/^وفق/);
    return app;
  }

  async function pickLocation(query, name) {
    await tap("button", /^المكان:/);
    await typeText("ابحث عن ولاية أو مدينة", query);
    await tap("radio", name);
  }

  it("counts down to the next prayer", async () => {
    await openPrayerTimes();

    expect(screen.getByText("بعد ساعة و3 دقائق")).toBeOnTheScreen();
  });

  it("shows tomorrow's fajr after isha", async () => {
    await openPrayerTimes(Date.parse("2027-01-10T21:00:00+02:00"));

    expect(screen.getByText(/^غدًا، بعد 7 ساعات/)).toBeOnTheScreen();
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

    await pickLocation("البحر الاحمر", "البحر الأحمر، ولاية");

    expect(await screen.findByLabelText("المغرب 5:04 م")).toBeOnTheScreen();
  });

  it("starts at the reader's state", async () => {
    await openPrayerTimes(START_TIME, { stateCode: "KA" });

    expect(screen.getByLabelText("المكان: كسلا")).toBeOnTheScreen();
  });

  it("keeps the reader's state when another location is picked", async () => {
    const app = await openPrayerTimes(START_TIME, { stateCode: "KA" });
    await pickLocation("الجزيرة", "الجزيرة، ولاية");
    await app.setIsOnline(true);

    await app.launchScreen("Weather");

    expect(await screen.findByLabelText(/^الولاية:/)).toHaveTextContent(/كسلا/);
  });

  it("shows sunrise under fajr", async () => {
    await openPrayerTimes();

    expect(
      screen.getByLabelText(/^الفجر 4:5\d ص، الشروق 6:1\d ص$/),
    ).toBeOnTheScreen();
  });

  it("names a city's own time and method", async () => {
    await openPrayerTimes();

    await pickLocation("السعوديه", "الرياض، السعودية");

    expect(screen.getByText(/^الآن 3:0\d م بتوقيت الرياض$/)).toBeOnTheScreen();
    expect(screen.getByText("وفق تقويم أم القرى")).toBeOnTheScreen();
  });

  it("keeps the picked town after a restart", async () => {
    const app = await openPrayerTimes();
    await pickLocation("أم درمان", "أم درمان، مدينة في الخرطوم");

    await app.launchScreen("PrayerTimes");

    expect(await screen.findByLabelText("المكان: أم درمان")).toBeOnTheScreen();
  });

  it("lists every city abroad on request", async () => {
    await openPrayerTimes();
    await tap("button", /^المكان:/);

    await tap("button", "عرض الكل: مدن خارج السودان");

    expect(screen.getByLabelText("جوبا، جنوب السودان")).toBeOnTheScreen();
  });

  it("marks an isha that begins after midnight", async () => {
    await openPrayerTimes(Date.parse("2027-06-21T12:00:00+02:00"), {
      prayerLocationId: "city:amsterdam",
    });

    expect(
      screen.getByLabelText(/^العشاء 12:\d\d ص، بعد منتصف الليل$/),
    ).toBeOnTheScreen();
  });
});
