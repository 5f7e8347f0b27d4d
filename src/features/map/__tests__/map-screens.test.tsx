import { screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "@/lib/durations";

import {
  IN_MAP,
  openMap,
  tapRegion,
} from "../../../../tests/support/map-actions";
import {
  LEAD_TITLE,
  openArticle,
  pullToRefresh,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  renderApp,
  setUpApp,
  START_TIME,
} from "../../../../tests/support/render-app";

const LEGEND_TITLE = "أخبار هذا الأسبوع";

const getLabel = (control) =>
  control.props.accessibilityLabel ?? control.props["aria-label"];

function listDrawnShades() {
  const paths = screen.getAllByTestId(/^map-\d$/, IN_MAP);
  return [...new Set(paths.map((path) => path.props.testID))];
}

/** Replaces the articles with ones of this week, counted by state code. */
function setWeeklyCounts(api, counts) {
  const [template] = api.content.articles;
  api.content.articles = Object.entries(counts).flatMap(([stateCode, count]) =>
    Array.from({ length: count }, (_, index) => ({
      ...template,
      id: `${stateCode}-${index}`,
      stateCode,
    })),
  );
}

async function openControlMap() {
  await openMap();
  await tap("button", "خريطة السيطرة");
}

describe("news map", () => {
  it("draws the states with no network and no cache", async () => {
    await renderApp({ isOnline: false });

    await openMap();

    expect(listDrawnShades()).toEqual(["map-1"]);
    expect(screen.getByRole("button", { name: "الخرطوم" })).toBeOnTheScreen();
  });

  it("shades the states by this week's article count", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { KA: 16, NO: 1 });
    await app.launch();

    await openMap();

    await screen.findByText(LEGEND_TITLE);
    expect(listDrawnShades()).toEqual(["map-0", "map-1", "map-4"]);
  });

  it("lists the most active states first", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { NO: 2, KA: 11, DW: 3 });
    await app.launch();

    await openMap();

    const rows = await screen.findAllByRole("button", { name: /هذا الأسبوع$/ });
    expect(rows.slice(0, 4).map(getLabel)).toEqual([
      "كسلا، 11 خبرًا هذا الأسبوع",
      "غرب دارفور، 3 أخبار هذا الأسبوع",
      "الشمالية، خبران هذا الأسبوع",
      "الخرطوم، لا أخبار هذا الأسبوع",
    ]);
  });

  it("ignores cached counts from an earlier week", async () => {
    const app = await renderApp();
    await openMap();
    await screen.findByText(LEGEND_TITLE);
    await app.setIsOnline(false);
    jest.setSystemTime(START_TIME + 8 * DAY_MS);

    await app.launch();
    await openMap();

    expect(listDrawnShades()).toEqual(["map-1"]);
  });

  it("finds a country by a spelling without hamza", async () => {
    await renderApp();
    await openMap();
    await tap("tab", "العالم");
    await tap("button", "كل الدول");

    await typeText("ابحث عن دولة", "الامارات");

    expect(screen.getAllByRole("radio").map(getLabel)).toEqual(["الإمارات"]);
  });

  it("switches to the state map when Sudan is tapped on the world map", async () => {
    await renderApp();
    await openMap();
    await tap("tab", "العالم");

    await tapRegion("SD");

    expect(
      await screen.findByRole("tab", { name: "السودان", selected: true }),
    ).toBeOnTheScreen();
  });

  it("highlights the tapped state", async () => {
    await renderApp();
    await openMap();

    await tapRegion("KA");

    expect(
      await screen.findAllByTestId("map-highlight-KA", IN_MAP),
    ).not.toEqual([]);
  });

  it("returns to the map from an empty region", async () => {
    await renderApp();
    await openMap();
    await tapRegion("DC");

    await tap("button", "العودة إلى الخريطة");

    expect(
      await screen.findByRole("heading", { name: "خريطة الأخبار" }),
    ).toBeOnTheScreen();
  });

  it("opens a state's articles from an article's chip", async () => {
    await renderApp();
    await openArticle(LEAD_TITLE);

    await tap("link", "الجزيرة");

    expect(
      await screen.findByRole("heading", { name: "أخبار الجزيرة" }),
    ).toBeOnTheScreen();
  });
});

describe("control map", () => {
  it("shows the layer with its date, legend and disclaimer", async () => {
    await renderApp();

    await openControlMap();

    await screen.findByText("آخر تحديث: 9 يناير 2027");
    expect(screen.getAllByTestId("control-zone", IN_MAP)).toHaveLength(3);
    expect(screen.getByText("الطرف أ")).toBeOnTheScreen();
    expect(screen.getByText("لا تتوفر بيانات")).toBeOnTheScreen();
    expect(screen.getByText(/قرار سفر أو نزوح/)).toBeOnTheScreen();
  });

  it.each([
    ["warns when the layer is over 7 days old", 7 * DAY_MS + HOUR_MS, 1],
    [
      "does not warn when the layer is under 7 days old",
      7 * DAY_MS - HOUR_MS,
      0,
    ],
  ])("%s", async (_, ageMs, expectedWarningCount) => {
    const { api } = await renderApp();
    api.content.controlLayer.updatedAt = new Date(
      START_TIME - ageMs,
    ).toISOString();

    await openControlMap();

    await screen.findByText("الطرف أ");
    expect(
      screen.queryAllByText("لم تُحدَّث هذه الخريطة منذ 7 أيام"),
    ).toHaveLength(expectedWarningCount);
  });

  describe("when a newer layer has a malformed zone", () => {
    async function receiveMalformedLayer() {
      const app = await renderApp();
      await openControlMap();
      await screen.findByText("الطرف أ");
      app.api.content.controlLayer.updatedAt = "2027-01-10T10:00:00Z";
      app.api.content.controlLayer.zones[1].polygonPath = "M30 15 L31";
      await pullToRefresh();
      await screen.findByText(/^تعذّر التحديث/);
      return app;
    }

    it("keeps the last good layer with its own date, also after a restart", async () => {
      const app = await receiveMalformedLayer();

      await app.launch();
      await openControlMap();

      expect(
        await screen.findByText("آخر تحديث: 9 يناير 2027"),
      ).toBeOnTheScreen();
    });

    it("logs the rejection", async () => {
      const { logger } = await receiveMalformedLayer();

      expect((await logger.readLines()).join("\n")).toMatch(
        /response_rejected.*control-layer.*polygonPath/,
      );
    });
  });

  it("says so when no layer is published", async () => {
    const { api } = await renderApp();
    api.setFault({ type: "empty" }, "control-layer");

    await openControlMap();

    expect(
      await screen.findByText("لا توجد خريطة سيطرة منشورة"),
    ).toBeOnTheScreen();
  });
});
