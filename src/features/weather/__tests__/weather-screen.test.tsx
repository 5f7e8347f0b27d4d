import { screen, within } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/durations";

import {
  openService,
  selectOption,
} from "../../../../tests/support/open-service";
import { tap } from "../../../../tests/support/reader-actions";
import {
  renderApp,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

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
