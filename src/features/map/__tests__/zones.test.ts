import { STATE_SHAPES } from "@/regions/sudan-shapes";

import { projectZones } from "../control/project-zones";
import {
  findPartyIndex,
  isNearControlLine,
  listStateCoverage,
  NO_PARTY,
} from "../control/zone-coverage";

function buildLayer(zones) {
  return {
    parties: [{ id: "a" }, { id: "b" }],
    zones: zones.map(([partyId, polygonPath]) => ({ partyId, polygonPath })),
  };
}

describe("projectZones", () => {
  const CLOCKWISE = "M30 16L31 16L31 15Z";
  const ANTICLOCKWISE = "M30 16L31 15L31 16Z";

  it("keeps an enclave above the zone that surrounds it", () => {
    const layer = buildLayer(["a", "a", "b", "a"].map((id) => [id, CLOCKWISE]));

    expect(projectZones(layer).map(({ partyIndex }) => partyIndex)).toEqual([
      0, 1, 0,
    ]);
  });

  it("gives the zones of one path the same winding", () => {
    const [{ rings }] = projectZones(
      buildLayer([
        ["a", CLOCKWISE],
        ["a", ANTICLOCKWISE],
      ]),
    );

    expect(rings.map(({ signedArea }) => Math.sign(signedArea))).toEqual([
      1, 1,
    ]);
  });
});

const buildBox = (west, south, east, north) =>
  `M${west} ${south}L${east} ${south}L${east} ${north}L${west} ${north}Z`;
const projectLayer = (...zones) => projectZones(buildLayer(zones));
const WHOLE_COUNTRY = buildBox(20, 8, 40, 24);

describe("findPartyIndex", () => {
  const point = { lng: 30, lat: 15 };

  it("returns the party of the later of two zones", () => {
    const groups = projectLayer(
      ["a", WHOLE_COUNTRY],
      ["b", buildBox(29, 14, 31, 16)],
    );

    expect(findPartyIndex(groups, point)).toBe(1);
  });

  it("returns the party where two of its zones overlap", () => {
    const groups = projectLayer(
      ["a", WHOLE_COUNTRY],
      ["a", buildBox(29, 14, 31, 16)],
    );

    expect(findPartyIndex(groups, point)).toBe(0);
  });

  it("returns no party inside a hole", () => {
    const groups = projectLayer([
      "a",
      `${WHOLE_COUNTRY}M29 14L29 16L31 16L31 14Z`,
    ]);

    expect(findPartyIndex(groups, point)).toBe(NO_PARTY);
  });
});

// At 15°N, 0.01° is 1.075 km of longitude and 1.106 km of latitude.
it.each([
  ["4.8 km inside", { lng: 30.045, lat: 15 }, true],
  ["4.8 km outside", { lng: 29.955, lat: 15 }, true],
  ["5.4 km inside", { lng: 30.05, lat: 15 }, false],
  ["4.9 km north of", { lng: 31, lat: 16.044 }, true],
  ["5.5 km north of", { lng: 31, lat: 16.05 }, false],
])(
  "judges whether a point %s a zone's edge is near it",
  (_, point, expectedResult) => {
    const groups = projectLayer(["a", buildBox(30, 14, 32, 16)]);

    expect(isNearControlLine(groups, point)).toBe(expectedResult);
  },
);

describe("isNearControlLine", () => {
  const INLAND_POINT = { lng: 30.01, lat: 15 };
  // Sudan's northern border is the parallel of 22°.
  const BORDER_POINT = { lng: 28, lat: 21.98 };
  const WESTERN_HALF = buildBox(20, 8, 30, 24);
  const EASTERN_HALF = buildBox(30, 8, 40, 24);

  it.each([
    [
      "between two parties",
      INLAND_POINT,
      [
        ["a", WESTERN_HALF],
        ["b", EASTERN_HALF],
      ],
    ],
    [
      "around an enclave 2 km wide",
      INLAND_POINT,
      [
        ["a", WHOLE_COUNTRY],
        ["b", buildBox(30.02, 15.01, 30.04, 15.03)],
      ],
    ],
    [
      "where a zone's inland edge meets the border",
      BORDER_POINT,
      [["a", buildBox(20, 8, 28.02, 22)]],
    ],
  ])("finds the line %s", (_, point, zones) => {
    expect(isNearControlLine(projectLayer(...zones), point)).toBe(true);
  });

  it.each([
    [
      "between two zones of one party",
      INLAND_POINT,
      [
        ["a", WESTERN_HALF],
        ["a", EASTERN_HALF],
      ],
    ],
    [
      "at an edge that a later zone covers",
      INLAND_POINT,
      [
        ["b", WESTERN_HALF],
        ["a", WHOLE_COUNTRY],
      ],
    ],
    ["along the border", BORDER_POINT, [["a", buildBox(20, 8, 40, 22)]]],
    [
      "where a zone ends 1 km before the border",
      BORDER_POINT,
      [["a", buildBox(20, 8, 40, 21.99)]],
    ],
  ])("finds no line %s", (_, point, zones) => {
    expect(isNearControlLine(projectLayer(...zones), point)).toBe(false);
  });
});

describe("listStateCoverage", () => {
  function getCoverage(stateCode, ...zones) {
    const stateIndex = STATE_SHAPES.findIndex(({ code }) => code === stateCode);
    return listStateCoverage(projectLayer(...zones))[stateIndex].map(
      ({ partyIndex, extent }) => [partyIndex, extent],
    );
  }

  it("gives a state inside one zone wholly to its party", () => {
    expect(getCoverage("KH", ["b", WHOLE_COUNTRY])).toEqual([[1, "all"]]);
  });

  it("lists the part of a state that no zone covers", () => {
    expect(getCoverage("NO", ["a", buildBox(20, 21, 40, 24)])).toEqual([
      [NO_PARTY, "most"],
      [0, "part"],
    ]);
  });

  it("calls no share most when none is over half", () => {
    const coverage = getCoverage(
      "NO",
      ["a", buildBox(20, 20.3, 40, 24)],
      ["b", buildBox(20, 18.5, 40, 20.3)],
    );

    expect(coverage.map(([, extent]) => extent)).toEqual([
      "part",
      "part",
      "part",
    ]);
  });

  it("omits a zone that covers under 1% and no town", () => {
    const desert = buildBox(25.5, 18, 25.7, 18.2);

    expect(getCoverage("DN", ["a", WHOLE_COUNTRY], ["b", desert])).toEqual([
      [0, "all"],
    ]);
  });

  it("lists a zone of any size that holds a town", () => {
    const elFasher = buildBox(25.34, 13.62, 25.36, 13.64);

    expect(getCoverage("DN", ["a", WHOLE_COUNTRY], ["b", elFasher])).toEqual([
      [0, "most"],
      [1, "part"],
    ]);
  });
});
