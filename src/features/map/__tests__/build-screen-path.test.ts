import fc from "fast-check";

import {
  containsPoint,
  createRing,
  measureEdgeDistance,
} from "@/regions/geometry";

import { buildScreenPath } from "../control/build-screen-path";

const viewport = { width: 358, height: 338 };

function parseScreenPath(path) {
  return [...path.matchAll(/M(.*?)Z/g)].map(([, values]) =>
    createRing(values.split(" ").map(Number)),
  );
}

it("draws a zone of 50,000 points with under 1,000", () => {
  const values = Array.from({ length: 50_000 }, (_, index) => {
    const angle = (index / 50_000) * 2 * Math.PI;
    return [30 + 5 * Math.cos(angle), -15 + 5 * Math.sin(angle)];
  }).flat();
  const camera = { x: 30, y: -15, zoom: 20 };

  const path = buildScreenPath([createRing(values)], { camera, viewport });

  expect(parseScreenPath(path)[0].values.length / 2).toBeLessThan(1000);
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
