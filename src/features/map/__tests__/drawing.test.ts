import fc from "fast-check";

import {
  containsPoint,
  createRing,
  measureEdgeDistance,
} from "@/regions/geometry";

import { buildScreenPath } from "../canvas/build-screen-path";
import { fitCamera } from "../canvas/camera";
import { loadMapArea, SUDAN_AREA } from "../canvas/map-area";
import { projectZones } from "../control/project-zones";

const viewport = { width: 358, height: 338 };

function buildInitialPath(rings, area) {
  return buildScreenPath(rings, {
    camera: fitCamera(area.initialBounds, viewport),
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
  it("draws the world's first view with under 5,000 points", () => {
    const area = loadMapArea("country");

    const path = buildInitialPath(
      area.shapes.flatMap(({ rings }) => rings),
      area,
    );

    expect(countPoints(path)).toBeLessThan(5000);
  });

  it("draws a zone of 50,000 points with under 1,000", () => {
    const points = Array.from({ length: 50_000 }, (_, index) => {
      const angle = (index / 50_000) * 2 * Math.PI;
      return `${30 + 5 * Math.cos(angle)} ${15 + 5 * Math.sin(angle)}`;
    });
    const [{ rings }] = projectZones(
      buildLayer([["a", `M${points.join("L")}Z`]]),
    );

    expect(countPoints(buildInitialPath(rings, SUDAN_AREA))).toBeLessThan(1000);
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
