import { COUNTRY_LABELS } from "../country-shapes";
import encodedControlLabels from "../generated/control-labels.json";
import { findRegionAt } from "../hit-test";
import { decodeLabels, isLabelShown } from "../map-label";
import { getKilometersPerUnit, projectLatitude } from "../projection";
import { parseRings } from "../region-shape";
import { formatStateName } from "../regions";
import { overlapsSudan } from "../sudan-extent";
import { STATE_LABELS, STATE_SHAPES } from "../sudan-shapes";
import { SUDAN_TOWNS } from "../towns";

const CONTROL_LABELS = decodeLabels(encodedControlLabels);
const ZOOMS = Array.from({ length: 60 }, (_, step) => 4 * 1.073 ** step);

function listShownLabels(labels, zoom) {
  return labels.filter((label) => isLabelShown(label, zoom));
}

function listOverlaps(labels, zoom) {
  const shownLabels = listShownLabels(labels, zoom);
  return shownLabels.flatMap((first, index) =>
    shownLabels
      .slice(index + 1)
      .filter(
        (second) =>
          !first.angle &&
          !second.angle &&
          Math.abs(
            (first.x - second.x) * zoom + first.offsetX - second.offsetX,
          ) <
            (first.width + second.width) / 2 &&
          Math.abs(
            (first.y - second.y) * zoom + first.offsetY - second.offsetY,
          ) <
            (first.height + second.height) / 2 - 3,
      )
      .map((second) => `${first.text} ${second.text} ${zoom}`),
  );
}

describe("labels", () => {
  it.each([
    ["states", STATE_LABELS],
    ["countries", COUNTRY_LABELS],
    ["the control map", CONTROL_LABELS],
  ])("of %s overlap at no zoom", (_, labels) => {
    expect(ZOOMS.flatMap((zoom) => listOverlaps(labels, zoom))).toEqual([]);
  });

  it("name each state once from the zoom of a phone 320 wide", () => {
    const labelCounts = ZOOMS.filter((zoom) => zoom > 15.9).map(
      (zoom) => listShownLabels(STATE_LABELS, zoom).length,
    );

    expect(new Set(labelCounts)).toEqual(new Set([18]));
  });

  it("point into their own state", () => {
    const misplacedLabels = STATE_LABELS.filter(
      ({ x, y, leader, targetId }) => {
        const point = leader ? { x: leader[0], y: leader[1] } : { x, y };
        return findRegionAt(STATE_SHAPES, point) !== targetId;
      },
    );

    expect(misplacedLabels).toEqual([]);
  });

  it.each([
    [22, 19],
    [44, 50],
    [88, 73],
  ])("name the towns of their rank at zoom %d", (zoom, expectedCount) => {
    const townLabels = listShownLabels(CONTROL_LABELS, zoom).filter(
      ({ targetId }) => targetId,
    );

    expect(townLabels).toHaveLength(expectedCount);
  });
});

it("parses relative path data into rings in map units", () => {
  const rings = parseRings({
    pathData: "M20-10l10 0 0-20zM0 0l-10 0 0 10z",
    stepsPerUnit: 10,
  });

  expect(rings.map(({ values }) => values)).toEqual([
    [2, -1, 3, -1, 3, -3],
    [0, 0, -1, 0, -1, 1],
  ]);
});

it("gives a degree of longitude at 15°N a length of 107.5 km", () => {
  expect(getKilometersPerUnit(projectLatitude(15))).toBeCloseTo(107.5, 0);
});

it.each([
  ["الجزيرة", "ولاية الجزيرة"],
  ["الشمالية", "الولاية الشمالية"],
])("gives %s the full name %s", (name, expectedName) => {
  expect(formatStateName(name)).toBe(expectedName);
});

describe("overlapsSudan", () => {
  it("accepts a small ring 20 km from any town", () => {
    const refusedTowns = SUDAN_TOWNS.filter(({ lng, lat }) =>
      [-0.2, 0.2].some(
        (offset) =>
          !overlapsSudan([
            lng + offset,
            lat + offset,
            lng + offset,
            lat,
            lng + 2 * offset,
            lat,
          ]),
      ),
    );

    expect(refusedTowns).toEqual([]);
  });

  it.each([
    ["a band with every point abroad", [15, 14, 45, 14, 45, 15, 15, 15], true],
    ["a ring around the country", [10, 0, 50, 0, 50, 30, 10, 30], true],
    ["Abyei", [28.2, 9.4, 28.6, 9.4, 28.6, 9.8], true],
    ["the Halaib triangle", [35.5, 23, 35.7, 23.1, 35.7, 22.9], true],
    ["a ring in Ethiopia", [36.5, 9, 38, 9, 38, 11], false],
    [
      "the whole country with swapped axes",
      [8, 21, 8, 39, 24, 39, 24, 21],
      false,
    ],
  ])("judges %s", (_, ring, expectedResult) => {
    expect(overlapsSudan(ring)).toBe(expectedResult);
  });
});
