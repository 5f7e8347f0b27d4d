import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import {
  openService,
  selectOption,
} from "../../../../tests/support/open-service";
import { tap } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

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
