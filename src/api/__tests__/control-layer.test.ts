import fc from "fast-check";

import { parseControlPath } from "../parse-control-path";
import { controlLayerResource } from "../resources/control-layer";

const TRIANGLE = "M30 15 L31 15 L31 16 Z";
const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };
const PARTY = { id: "a", labelAr: "الطرف أ", color: "#2f7fb8" };

function buildLayer(overrides = {}) {
  return {
    id: "control-1",
    updatedAt: "2027-01-09T08:00:00Z",
    parties: [PARTY],
    zones: [{ partyId: "a", polygonPath: TRIANGLE }],
    ...overrides,
  };
}

function buildZone(pointCount) {
  return {
    partyId: "a",
    polygonPath: `M30 15${"L31 16".repeat(pointCount - 1)}Z`,
  };
}

describe("parseControlPath", () => {
  it.each([
    TRIANGLE,
    "M30,15L31,15L31,16Z",
    "M 30 15 31 15 31 16 z",
    "\nM3e1 +15.0\n\tL31. 15 L31 , 16\nZ\n",
  ])("reads %j", (path) => {
    expect(parseControlPath(path)).toEqual([[30, 15, 31, 15, 31, 16]]);
  });

  it.each([
    ["an empty path", ""],
    ["a relative command", "M30 15 l1 0 l0 1 Z"],
    ["a curve", "M30 15 C31 15 31 16 30 16 Z"],
    ["a missing M", "L30 15 L31 15 L31 16 Z"],
    ["a missing Z", "M30 15 L31 15 L31 16"],
    ["an M in an open ring", "M30 15 L31 15 M31 16 L30 16 Z"],
    ["a missing latitude", "M30 15 L31 15 L3116 Z"],
    ["a ring of two points", "M30 15 L31 15 Z"],
    ["pixel coordinates", "M300 150 L310 150 L310 160 Z"],
    ["text after the last ring", `${TRIANGLE} NaN`],
  ])("rejects %s", (_, path) => {
    expect(() => parseControlPath(path)).toThrow(/^polygonPath/);
  });

  const degrees = (limit) =>
    fc
      .integer({ min: -limit * 1e4, max: limit * 1e4 })
      .map((value) => value / 1e4);
  const rings = fc.array(
    fc.array(fc.tuple(degrees(180), degrees(90)), { minLength: 3 }),
    { minLength: 1, maxLength: 3 },
  );

  function formatPath(pointRings, separator = " ", command = "L") {
    return pointRings
      .map(
        (ring) =>
          `M${ring.map((point) => point.join(separator)).join(command)}Z`,
      )
      .join("");
  }

  it("returns the coordinates of any valid path", () => {
    const separators = fc.constantFrom(" ", ",", " , ", "\n");
    const commands = fc.constantFrom("L", " L ", " ", ",");

    fc.assert(
      fc.property(
        rings,
        separators,
        commands,
        (pointRings, separator, command) => {
          expect(
            parseControlPath(formatPath(pointRings, separator, command)),
          ).toEqual(pointRings.map((ring) => ring.flat()));
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  it("either rejects a corrupted path or returns valid rings", () => {
    const noise = fc.oneof(
      fc.stringOf(fc.constantFrom(..."MLZmlC0159.,-+e \n٣")),
      fc.fullUnicodeString(),
    );

    fc.assert(
      fc.property(
        rings,
        fc.nat(),
        fc.nat(8),
        noise,
        (pointRings, position, removedCount, text) => {
          const path = formatPath(pointRings);
          const index = position % path.length;
          let parsedRings;
          try {
            parsedRings = parseControlPath(
              path.slice(0, index) + text + path.slice(index + removedCount),
            );
          } catch (error) {
            expect(error.message).toMatch(/^polygonPath/);
            return;
          }

          for (const ring of parsedRings) {
            expect(ring.length % 2).toBe(0);
            expect(ring.length).toBeGreaterThanOrEqual(6);
            expect(
              ring.every(
                (value, offset) => Math.abs(value) <= (offset % 2 ? 90 : 180),
              ),
            ).toBe(true);
          }
        },
      ),
      FUZZ_OPTIONS,
    );
  });
});

describe("controlLayerResource", () => {
  const { parse } = controlLayerResource.storedSchema;

  it("accepts its own result", () => {
    const layer = parse(buildLayer());

    expect(parse(JSON.parse(JSON.stringify(layer)))).toEqual(layer);
  });

  it("accepts 50,000 points", () => {
    const zones = [buildZone(25_000), buildZone(25_000)];

    expect(parse(buildLayer({ zones })).zones).toHaveLength(2);
  });

  it.each([
    ["no updatedAt", { updatedAt: undefined }, /updatedAt/],
    ["an invalid updatedAt", { updatedAt: "yesterday" }, /updatedAt/],
    [
      "an unknown party",
      { zones: [{ partyId: "b", polygonPath: TRIANGLE }] },
      /partyId/,
    ],
    ["a duplicate party", { parties: [PARTY, PARTY] }, /duplicate/],
    [
      "a colour that is not hex",
      { parties: [{ ...PARTY, color: "url(#a)" }] },
      /color/,
    ],
    [
      "one malformed zone",
      { zones: [buildZone(3), { partyId: "a", polygonPath: "M30" }] },
      /polygonPath/,
    ],
    [
      "latitude and longitude swapped",
      { zones: [{ partyId: "a", polygonPath: "M12 30L12 33L15 33L15 30Z" }] },
      /^zones\.0\.polygonPath lies outside Sudan/,
    ],
    [
      "50,001 points",
      { zones: [buildZone(25_000), buildZone(25_001)] },
      /50000 points/,
    ],
  ])("rejects a layer with %s", (_, overrides, expectedMessage) => {
    expect(() => parse(buildLayer(overrides))).toThrow(expectedMessage);
  });
});
