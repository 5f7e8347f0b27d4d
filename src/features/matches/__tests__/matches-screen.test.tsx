import { screen } from "@testing-library/react-native";
import axios from "axios";

import { DAY_MS, MINUTE_MS } from "@/lib/durations";

import { listRequests } from "../../../../tests/support/api-requests";
import { tap } from "../../../../tests/support/reader-actions";
import {
  advanceTime,
  renderScreen,
  resumeAt,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

describe("matches", () => {
  async function openMatches(options) {
    const app = await renderScreen("Matches", options);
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

  it("gives each team a line with its score when the text is large", async () => {
    await openMatches({ storedRecords: { settings: { textScale: 1.5 } } });

    expect(screen.getByLabelText(/^الهلال 1،/)).toHaveTextContent(
      /الهلال1الأهلي مدني0$/,
    );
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

  it("notices a kickoff while it is open", async () => {
    const { api, launchScreen } = await setUpApp();
    const match = {
      ...api.content.matches[1],
      kickoff: new Date(START_TIME + 2 * MINUTE_MS).toISOString(),
    };
    api.content.matches = [match];
    await launchScreen("Matches");
    await screen.findByText("لم تبدأ");
    match.status = "live";

    await advanceTime(3 * MINUTE_MS);

    expect(await screen.findByText("جارية")).toBeOnTheScreen();
  });

  describe("three days after the last response", () => {
    beforeEach(async () => {
      const app = await openMatches();
      await app.setIsOnline(false);
      await resumeAt(START_TIME + 3 * DAY_MS);
    });

    it("shows no match as live", () => {
      expect(screen.queryByText("جارية")).not.toBeOnTheScreen();
    });

    it("lists the formerly live match as finished, without its interim score", async () => {
      await tap("tab", "المنتهية");

      expect(
        screen.getByLabelText(/^الهلال ضد الأهلي مدني، لم تصل النتيجة/),
      ).toBeOnTheScreen();
    });

    it("lists a match postponed from a past day after the upcoming ones", () => {
      expect(listHeadings().slice(1)).toEqual([
        "غدًا",
        "مؤجلة بانتظار موعد جديد",
      ]);
    });
  });

  it("does not poll under data saver", async () => {
    const { api } = await openMatches({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });

    await advanceTime(MINUTE_MS);
    // A poll would reach the server before this request.
    await axios.get(`${api.baseUrl}/rates`);

    expect(listRequests(api, "/matches")).toHaveLength(1);
  });

  it("shows the age of a live score under data saver", async () => {
    await openMatches({
      storedRecords: { settings: { isDataSaverEnabled: true } },
    });

    await advanceTime(15 * MINUTE_MS);

    expect(
      await screen.findByText(/^حُدّثت النتيجة قبل 1[45] دقيقة$/),
    ).toBeOnTheScreen();
  });
});
