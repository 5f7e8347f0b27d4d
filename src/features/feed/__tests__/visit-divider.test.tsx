import { screen } from "@testing-library/react-native";

import { LEAD_TITLE, tapLabel } from "../../../../tests/support/reader-actions";
import {
  resumeAt,
  setAppState,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";
import { MINUTE_MS, renderHome } from "./home-actions";

describe("the divider", () => {
  const DIVIDER = /منذ زيارتك الأخيرة/;

  /** Publishes two articles while the reader is away, and waits for them. */
  async function returnAfter(app, minuteCount) {
    await setAppState("background");
    jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
    app.api.publishArticle();
    const { title } = app.api.publishArticle();
    await setAppState("active");
    await screen.findByText(title);
  }

  it("is absent on a first visit", async () => {
    await renderHome();

    expect(screen.queryByText(DIVIDER)).not.toBeOnTheScreen();
  });

  it("counts what was published during ten minutes away", async () => {
    await returnAfter(await renderHome(), 10);

    expect(
      screen.getByText("خبران جديدان منذ زيارتك الأخيرة"),
    ).toBeOnTheScreen();
  });

  it("is absent after nine minutes away, which is the same visit", async () => {
    await returnAfter(await renderHome(), 9);

    expect(screen.queryByText(DIVIDER)).not.toBeOnTheScreen();
  });

  it("is absent on a later visit with nothing new", async () => {
    await returnAfter(await renderHome(), 10);

    await setAppState("background");
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await setAppState("active");

    expect(screen.queryByText(DIVIDER)).not.toBeOnTheScreen();
  });

  it("does not count again an article that is dated days ahead", async () => {
    const app = await setUpApp();
    app.api.publishArticle({ publishedAt: "2027-01-13T12:00:00Z" });
    await app.launchScreen("Home");
    await screen.findByText(LEAD_TITLE);

    await returnAfter(app, 10);

    expect(
      screen.getByText("خبران جديدان منذ زيارتك الأخيرة"),
    ).toBeOnTheScreen();
  });

  it("still counts an article that only a section showed", async () => {
    const app = await renderHome();
    app.api.publishArticle({ title: "هدف", section: "sports" });
    await tapLabel("رياضة");
    await screen.findByText("هدف");
    screen.unmount();
    jest.setSystemTime(START_TIME + 60 * MINUTE_MS);

    await app.launchScreen("Home");

    expect(
      await screen.findByText("خبر جديد منذ زيارتك الأخيرة"),
    ).toBeOnTheScreen();
  });

  it("still counts what an offline visit could not show", async () => {
    const app = await renderHome();
    await app.setIsOnline(false);
    app.api.publishArticle();
    await resumeAt(START_TIME + 60 * MINUTE_MS);
    jest.setSystemTime(START_TIME + 120 * MINUTE_MS);
    screen.unmount();
    await app.setIsOnline(true);

    await app.launchScreen("Home");

    expect(
      await screen.findByText("خبر جديد منذ زيارتك الأخيرة"),
    ).toBeOnTheScreen();
  });
});
