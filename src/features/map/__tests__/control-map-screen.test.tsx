import { screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "@/lib/durations";

import {
  IN_MAP,
  layOutControlMap,
  tapMapAt,
  tapRegion,
} from "../../../../tests/support/map-actions";
import { tap } from "../../../../tests/support/reader-actions";
import { setUpApp, START_TIME } from "../../../../tests/support/render-app";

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
  ["does not warn when the layer is under 7 days old", 7 * DAY_MS - HOUR_MS, 0],
])("%s", async (_, ageMs, expectedWarningCount) => {
  await openControlMap({ updatedAt: formatAge(ageMs) });

  expect(screen.queryAllByText(/^لم تُحدَّث هذه الخريطة منذ 7 أيام/)).toHaveLength(
    expectedWarningCount,
  );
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
      .getAllByLabelText(/الولاية$/)
      .slice(0, 3)
      .map(({ props }) => props.accessibilityLabel),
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
