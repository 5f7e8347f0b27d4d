import { screen, within } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/durations";

import { tap } from "../../../../tests/support/reader-actions";
import {
  renderScreen,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

describe("weather", () => {
  async function findReaderWeather() {
    return within(await screen.findByTestId("reader-weather"));
  }

  it("shows the reader's state first, wherever prayer times are for", async () => {
    const settings = { stateCode: "RS", prayerLocationId: "city:cairo" };
    await renderScreen("Weather", { storedRecords: { settings } });

    const card = await findReaderWeather();

    expect(card.getByLabelText("الولاية: البحر الأحمر")).toBeOnTheScreen();
  });

  it("shows a state's maxima, and adds its minima on a tap", async () => {
    await renderScreen("Weather");
    const row = await screen.findByLabelText(/^نهر النيل،/);
    expect(row).toHaveTextContent(/30°.+29°.+28°.$/);

    await tap("button", /^نهر النيل،/);

    expect(row).toHaveTextContent(/28°.*16°.+16°.+16°.$/);
  });

  it("keeps each day in its column when a state lacks one", async () => {
    const { api, launchScreen } = await setUpApp();
    api.content.weather[2].forecast.shift();

    await launchScreen("Weather");

    expect(await screen.findByLabelText(/^نهر النيل،/)).toHaveTextContent(
      /–..29°.+28°.$/,
    );
  });

  it("omits the past days of a cached forecast", async () => {
    const app = await renderScreen("Weather");
    const card = await findReaderWeather();
    await app.setIsOnline(false);

    await resumeAt(START_TIME + 2 * DAY_MS);

    await screen.findByText("حُدّث قبل يومين");
    const dayNames = card
      .getAllByLabelText(/العظمى/)
      .map((day) => day.props["aria-label"].split("،")[0]);
    expect(dayNames).toEqual(["اليوم", "غدًا"]);
  });

  it("gives the age of a state's old temperature", async () => {
    const { api, launchScreen } = await setUpApp();
    api.content.weather[2].updatedAt = new Date(
      START_TIME - 2.5 * DAY_MS,
    ).toISOString();

    await launchScreen("Weather");

    expect(await screen.findByLabelText(/^نهر النيل،/)).toHaveTextContent(
      /قبل يومين/,
    );
  });

  it("shows an unknown condition as given", async () => {
    const { api, launchScreen } = await setUpApp();
    api.content.weather[0].condition = "ضباب";

    await launchScreen("Weather");

    expect((await findReaderWeather()).getByText("ضباب")).toBeOnTheScreen();
  });
});
