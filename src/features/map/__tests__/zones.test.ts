import fc from "fast-check";

import {
  containsPoint,
  createRing,
  measureEdgeDistance,
} from "@/regions/geometry";
import { SUDAN_SHAPE, STATE_SHAPES } from "@/regions/sudan-shapes";

import { fitCamera } from "../canvas/camera";
import { buildScreenPath } from "../control/build-screen-path";
import { projectZones } from "../control/project-zones";
import {
  findPartyIndex,
  isNearZoneEdge,
  listStateCoverage,
  NO_PARTY,
} from "../control/zone-coverage";

const viewport = { width: 358, height: 338 };

function buildInitialPath(rings) {
  return buildScreenPath(rings, {
    camera: fitCamera(SUDAN_SHAPE.bounds, viewport),
    viewport,
  });
}

function parseScreenPath(path) {
  return [...path.matchAll(/M(.*?)Z/g)].map(([, values]) =>
    createRing(values.split(" ").map(Number)),
  );
}

function countPoints(path) {
  return parseScreenPath(path).flatMap(({ values }) => values).length / 2;
}

function buildLayer(zones) {
  return {
    parties: [{ id: "a" }, { id: "b" }],
    zones: zones.map(([partyId, polygonPath]) => ({ partyId, polygonPath })),
  };
}

describe("buildScreenPath", () => {
  it("draws a zone of 50,000 points with under 1,000", () => {
    const points = Array.from({ length: 50_000 }, (_, index) => {
      const angle = (index / 50_000) * 2 * Math.PI;
      return `${30 + 5 * Math.cos(angle)} ${15 + 5 * Math.sin(angle)}`;
    });
    const [{ rings }] = projectZones(
      buildLayer([["a", `M${points.join("L")}Z`]]),
    );

    expect(countPoints(buildInitialPath(rings))).toBeLessThan(1000);
  });

  it("covers the same visible points as the ring that it shortens", () => {
    const frame = { camera: { x: 179, y: 169, zoom: 1 }, viewport };
    const coordinate = fc.integer({ min: -600, max: 1000 });
    const vertices = fc.array(fc.tuple(coordinate, coordinate), {
      minLength: 3,
      maxLength: 30,
      size: "max",
    });
    const visiblePoint = fc.record({ x: fc.nat(358), y: fc.nat(338) });

    fc.assert(
      fc.property(vertices, visiblePoint, (pairs, point) => {
        const rings = [createRing(pairs.flat())];
        fc.pre(measureEdgeDistance(rings, point, 2) === 2);

        const drawnRings = parseScreenPath(buildScreenPath(rings, frame));

        expect(containsPoint(drawnRings, point)).toBe(
          containsPoint(rings, point),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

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

    expect(isNearZoneEdge(groups, point)).toBe(expectedResult);
  },
);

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
