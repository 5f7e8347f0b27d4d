import { screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { DAY_MS, HOUR_MS } from "@/lib/durations";

import {
  IN_MAP,
  layOutControlMap,
  tapMapAt,
  tapRegion,
} from "../../../../tests/support/map-actions";
import {
  pullToRefresh,
  tap,
  typeText,
} from "../../../../tests/support/reader-actions";
import {
  renderScreen,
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

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

beforeEach(() => setWindowSize(390, 844));

describe("news map", () => {
  it("draws the states with no network and no cache", async () => {
    await renderScreen("Map", { isOnline: false });

    expect(listDrawnShades()).toEqual(["map-1"]);
    expect(screen.getByRole("button", { name: "الخرطوم" })).toBeOnTheScreen();
  });

  it("shades the states by this week's article count", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { KA: 16, NO: 1 });

    await app.launchScreen("Map");

    await screen.findByText(LEGEND_TITLE);
    expect(listDrawnShades()).toEqual(["map-0", "map-1", "map-4"]);
  });

  it("lists the most active states first", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { NO: 2, KA: 11, DW: 3 });

    await app.launchScreen("Map");

    const rows = await screen.findAllByRole("button", { name: /هذا الأسبوع$/ });
    expect(rows.slice(0, 4).map(getLabel)).toEqual([
      "كسلا، 11 خبرًا هذا الأسبوع",
      "غرب دارفور، 3 أخبار هذا الأسبوع",
      "الشمالية، خبران هذا الأسبوع",
      "الخرطوم، لا أخبار هذا الأسبوع",
    ]);
  });

  it("ignores cached counts from an earlier week", async () => {
    const app = await renderScreen("Map");
    await screen.findByText(LEGEND_TITLE);
    await app.setIsOnline(false);
    jest.setSystemTime(START_TIME + 8 * DAY_MS);

    await app.launchScreen("Map");

    expect(listDrawnShades()).toEqual(["map-1"]);
  });

  it("refreshes the counts on a pull", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { KA: 3 });
    await app.launchScreen("Map");
    await screen.findByLabelText("كسلا، 3 أخبار هذا الأسبوع");
    setWeeklyCounts(app.api, { KA: 6 });

    await pullToRefresh();

    expect(
      await screen.findByLabelText("كسلا، 6 أخبار هذا الأسبوع"),
    ).toBeOnTheScreen();
  });

  it("corrects a count that the state's list contradicts", async () => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { KA: 3 });
    await app.launchScreen("Map");
    await screen.findByLabelText("كسلا، 3 أخبار هذا الأسبوع");
    setWeeklyCounts(app.api, { KA: 6 });
    await tap("button", /^كسلا/);
    await screen.findAllByRole("link");

    await tap("button", "رجوع");

    expect(
      await screen.findByLabelText("كسلا، 6 أخبار هذا الأسبوع"),
    ).toBeOnTheScreen();
  });

  it("opens the state of a town that is found by search", async () => {
    await renderScreen("Map");
    await tap("button", "كل الولايات");
    await typeText("ابحث عن ولاية أو مدينة", "أم درمان");

    await tap("button", /^الخرطوم، أم درمان/);

    expect(
      await screen.findByRole("heading", { name: "أخبار ولاية الخرطوم" }),
    ).toBeOnTheScreen();
  });

  it("does not search the text of the counts", async () => {
    await renderScreen("Map");
    await screen.findByText(LEGEND_TITLE);
    await tap("button", "كل الولايات");

    await typeText("ابحث عن ولاية أو مدينة", "الأسبوع");

    expect(
      within(screen.getByTestId("region-search")).queryAllByRole("button"),
    ).toEqual([]);
  });

  it("mounts only the first rows of the country list", async () => {
    await renderScreen("Map");
    await tap("tab", "العالم");

    await tap("button", "كل الدول");

    const rows = within(screen.getByTestId("region-search")).getAllByRole(
      "button",
    );
    expect(rows.length).toBeLessThan(30);
  });

  it("puts the control map's button above the map in a short window", async () => {
    setWindowSize(360, 640);

    await renderScreen("Map");

    expect(
      screen.getAllByLabelText(/^خريطة (السيطرة|ولايات)/).map(getLabel),
    ).toEqual(["خريطة السيطرة", expect.stringMatching(/^خريطة ولايات/)]);
  });

  it("has no control map button without a content API", async () => {
    const app = await setUpApp();
    app.sources.contentApiUrl = undefined;

    await app.launchScreen("Map");

    await screen.findByLabelText("كل الولايات");
    expect(screen.queryByLabelText("خريطة السيطرة")).not.toBeOnTheScreen();
  });

  it("switches to the state map when Sudan is tapped on the world map", async () => {
    await renderScreen("Map");
    await tap("tab", "العالم");

    await tapRegion("SD");

    expect(
      await screen.findByRole("tab", { name: "السودان", selected: true }),
    ).toBeOnTheScreen();
  });

  it("highlights the tapped state", async () => {
    await renderScreen("Map");

    await tapRegion("KA");

    expect(
      await screen.findAllByTestId("map-highlight-KA", IN_MAP),
    ).not.toEqual([]);
  });

  it("returns to the map from an empty region", async () => {
    await renderScreen("Map");
    await tapRegion("DC");

    await tap("button", "العودة إلى الخريطة");

    expect(
      await screen.findByRole("heading", { name: "خريطة الأخبار" }),
    ).toBeOnTheScreen();
  });

  it("opens a state's articles from an article's chip", async () => {
    await renderScreen("Article", { params: { articleId: "a-1001" } });

    await tap("link", "الجزيرة");

    expect(
      await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" }),
    ).toBeOnTheScreen();
  });
});

describe("region articles", () => {
  const params = { kind: "state", code: "GZ" };

  it("follows the region", async () => {
    await renderScreen("RegionArticles", { params });

    await tap("button", "تابِع");

    expect(screen.getByRole("button", { name: "تتابعه" })).toBeOnTheScreen();
  });

  it.each([
    ["says that the results of a search only mention the region", true, 1],
    ["has no such note for tagged articles", undefined, 0],
  ])("%s", async (_, isRegionSearch, expectedNoteCount) => {
    const app = await setUpApp();
    const { news } = app.sources;
    app.sources.news = {
      ...news,
      createArticleListResource(filter) {
        const resource = news.createArticleListResource(filter);
        return {
          ...resource,
          load: async (...args) => ({
            ...(await resource.load(...args)),
            isRegionSearch,
          }),
        };
      },
    };

    await app.launchScreen("RegionArticles", params);

    await screen.findAllByRole("link");
    expect(screen.queryAllByText(/ورد فيها اسم «الجزيرة»/)).toHaveLength(
      expectedNoteCount,
    );
  });
});

describe("control map", () => {
  async function openControlMap(layerFields = {}) {
    const app = await setUpApp();
    Object.assign(app.api.content.controlLayer, layerFields);
    await app.launchScreen("ControlMap");
    await layOutControlMap();
    return app;
  }

  const formatAge = (ageMs) => new Date(START_TIME - ageMs).toISOString();

  it("shows the layer with its date, legend and disclaimer", async () => {
    await openControlMap();

    expect(screen.getByText("آخر تحديث: 9 يناير 2027")).toBeOnTheScreen();
    expect(screen.getAllByTestId("control-zone", IN_MAP)).toHaveLength(3);
    expect(screen.getByText("الطرف أ")).toBeOnTheScreen();
    expect(screen.getByText("لا تتوفر بيانات")).toBeOnTheScreen();
    expect(screen.getByText(/قرار سفر أو نزوح/)).toBeOnTheScreen();
  });

  it("opens the disclaimer's full text", async () => {
    await openControlMap();

    await tap("button", /قرار سفر أو نزوح/);

    expect(screen.getByText(/ومناطق السيطرة تقريبية/)).toBeOnTheScreen();
  });

  it.each([
    ["warns when the layer is over 7 days old", 7 * DAY_MS + HOUR_MS, 1],
    [
      "does not warn when the layer is under 7 days old",
      7 * DAY_MS - HOUR_MS,
      0,
    ],
  ])("%s", async (_, ageMs, expectedWarningCount) => {
    await openControlMap({ updatedAt: formatAge(ageMs) });

    expect(
      screen.queryAllByText(/^لم تُحدَّث هذه الخريطة منذ 7 أيام/),
    ).toHaveLength(expectedWarningCount);
  });

  it("shows only the layer's own date when offline", async () => {
    const app = await openControlMap({ updatedAt: formatAge(20 * DAY_MS) });

    await app.setIsOnline(false);

    expect(await screen.findByText(/آخر تحديث/)).toHaveTextContent(
      "غير متصل – آخر تحديث 21 ديسمبر 2026",
    );
  });

  it("names smaller towns after zooming in", async () => {
    await openControlMap();
    expect(screen.queryByText("أم درمان", IN_MAP)).not.toBeOnTheScreen();

    await tap("button", "تكبير الخريطة");

    expect(screen.getByText("أم درمان", IN_MAP)).toBeOnTheScreen();
  });

  it("draws a scale bar of 300 km that is 62 points long", async () => {
    await openControlMap();

    expect(screen.getByText("300 كم", IN_MAP)).toBeOnTheScreen();
    expect(screen.getByTestId("map-scale", IN_MAP)).toHaveStyle({ width: 62 });
  });

  describe("when a town is tapped", () => {
    it("names its state", async () => {
      await openControlMap();

      await tapRegion("wad-madani");

      expect(await screen.findByText("ولاية الجزيرة")).toBeOnTheScreen();
    });

    it.each([
      ["wad-madani", "ضمن مناطق الطرف ب"],
      ["dongola", "ضمن مناطق الطرف أ"],
      ["nyala", "لا تتوفر بيانات عن هذه المدينة"],
    ])("gives %s the status %s", async (townId, expectedStatus) => {
      await openControlMap();

      await tapRegion(townId);

      expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    });

    it("names no party 3 km from a zone's edge", async () => {
      await openControlMap({
        zones: [
          {
            partyId: "party-a",
            polygonPath: "M30 12L33.55 12L33.55 16L30 16Z",
          },
        ],
      });

      await tapRegion("wad-madani");

      await screen.findByText(/^قرب خط السيطرة/);
      expect(screen.queryByText(/^ضمن/)).not.toBeOnTheScreen();
    });

    it("opens its state's news", async () => {
      await openControlMap();
      await tapRegion("wad-madani");

      await tap("button", "أخبار الجزيرة");

      expect(
        await screen.findByRole("heading", { name: "أخبار ولاية الجزيرة" }),
      ).toBeOnTheScreen();
    });

    it("closes its card on a tap elsewhere", async () => {
      await openControlMap();
      await tapRegion("wad-madani");
      await screen.findByText("ولاية الجزيرة");

      await tapMapAt({ x: 100, y: 40 });

      expect(screen.queryByText("ولاية الجزيرة")).not.toBeOnTheScreen();
    });
  });

  it("lists each state with the parties that cover it", async () => {
    await openControlMap();

    await tap("tab", "قائمة");

    expect(
      screen
        .getAllByRole("button", { name: /الولاية$/ })
        .slice(0, 3)
        .map(getLabel),
    ).toEqual([
      "الخرطوم، الطرف ب: كل الولاية",
      "الجزيرة، الطرف ب: كل الولاية",
      "نهر النيل، الطرف ب: معظم الولاية، مناطق متنازع عليها: جزء من الولاية، الطرف أ: جزء من الولاية",
    ]);
  });

  it("keeps the date and the warnings above the list", async () => {
    await openControlMap({ updatedAt: formatAge(20 * DAY_MS) });

    await tap("tab", "قائمة");

    expect(screen.getAllByText(/^آخر تحديث|^لم تُحدَّث|سفر أو نزوح/)).toHaveLength(
      3,
    );
  });

  describe("when a newer layer lies outside Sudan", () => {
    async function receiveSwappedLayer() {
      const app = await openControlMap();
      app.api.content.controlLayer.updatedAt = "2027-01-10T10:00:00Z";
      app.api.content.controlLayer.zones[1].polygonPath =
        "M12 30L12 33L15 33L15 30Z";
      await tap("button", "تحديث");
      await screen.findByText(/^تعذّر التحديث/);
      return app;
    }

    it("keeps the last good layer with its own date, also after a restart", async () => {
      const app = await receiveSwappedLayer();

      await app.launchScreen("ControlMap");

      expect(
        await screen.findByText("آخر تحديث: 9 يناير 2027"),
      ).toBeOnTheScreen();
    });

    it("logs the rejection", async () => {
      const { logger } = await receiveSwappedLayer();

      expect((await logger.readLines()).join("\n")).toMatch(
        /response_rejected.*control-layer.*outside Sudan/,
      );
    });
  });

  it("says so when no layer is published", async () => {
    const app = await setUpApp();
    app.api.setFault({ type: "empty" }, "control-layer");

    await app.launchScreen("ControlMap");

    expect(
      await screen.findByText("لا توجد خريطة سيطرة منشورة"),
    ).toBeOnTheScreen();
  });
});
