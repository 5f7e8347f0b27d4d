import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/lib/durations";

import { openService } from "../../../../tests/support/open-service";
import { tap } from "../../../../tests/support/reader-actions";
import { advanceTime, renderApp } from "../../../../tests/support/render-app";

const DATA_SAVER_OPTIONS = {
  storedRecords: { settings: { isDataSaverEnabled: true } },
};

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
