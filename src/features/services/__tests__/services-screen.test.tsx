import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import { openService } from "../../../../tests/support/open-service";
import { LEAD_TITLE, tap } from "../../../../tests/support/reader-actions";
import {
  renderApp,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const DATA_SAVER_OPTIONS = {
  storedRecords: { settings: { isDataSaverEnabled: true } },
};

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
