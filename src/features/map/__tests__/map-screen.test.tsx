import { screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { DAY_MS } from "@/lib/durations";

import { IN_MAP, tapRegion } from "../../../../tests/support/map-actions";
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

it("draws the states with no network and no cache", async () => {
  await renderScreen("Map", { isOnline: false });

  expect(listDrawnShades()).toEqual(["map-1"]);
  expect(screen.getByLabelText("الخرطوم")).toBeOnTheScreen();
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

  const rows = await screen.findAllByLabelText(/، .* هذا الأسبوع$/);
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

it.each([6, 4])(
  "corrects a count of 5 when the state's list has %i",
  async (count) => {
    const app = await setUpApp();
    setWeeklyCounts(app.api, { KA: 5 });
    await app.launchScreen("Map");
    await screen.findByLabelText("كسلا، 5 أخبار هذا الأسبوع");
    setWeeklyCounts(app.api, { KA: count });
    await tap("button", /^كسلا/);
    await screen.findAllByRole("link");

    await tap("button", "رجوع");

    expect(
      await screen.findByLabelText(`كسلا، ${count} أخبار هذا الأسبوع`),
    ).toBeOnTheScreen();
  },
);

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

it("does not list Sudan among the communities abroad", async () => {
  await renderScreen("Map");
  await tap("tab", "العالم");
  await tap("button", "كل الدول");

  await typeText("ابحث عن دولة", "السودان");

  expect(
    within(screen.getByTestId("region-search"))
      .getAllByLabelText(/السودان/)
      .map(getLabel),
  ).toEqual([expect.stringMatching(/^جنوب السودان/)]);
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

  expect(await screen.findAllByTestId("map-highlight-KA", IN_MAP)).not.toEqual(
    [],
  );
});

it("returns to the map from an empty region", async () => {
  await renderScreen("Map");
  await tapRegion("DC");

  await tap("button", "العودة إلى الخريطة");

  expect(
    await screen.findByRole("heading", { name: "خريطة الأخبار" }),
  ).toBeOnTheScreen();
});
