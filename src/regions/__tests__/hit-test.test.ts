import { COUNTRY_LABELS, COUNTRY_SHAPES } from "../country-shapes";
import { findStateCode } from "../find-state";
import encodedControlLabels from "../generated/control-labels.json";
import { findRegionAt, findTappedRegion, findTappedTown } from "../hit-test";
import { decodeLabels, isLabelShown } from "../map-label";
import { projectCoordinates } from "../projection";
import { SUDAN_STATES } from "../regions";
import { STATE_LABELS, STATE_SHAPES } from "../sudan-shapes";
import { towns } from "./towns.json";

const SUDAN = { shapes: STATE_SHAPES, labels: STATE_LABELS };
const WORLD = { shapes: COUNTRY_SHAPES, labels: COUNTRY_LABELS };
const SUDAN_ZOOM = 20;
const WORLD_ZOOM = 4.4;

/** The map positions just inside the corners of label's box. */
function listCorners({ x, y, offsetX, offsetY, width, height }, zoom) {
  return [-1, 1].flatMap((signX) =>
    [-1, 1].map((signY) => ({
      x: x + (offsetX + signX * (width / 2 - 1)) / zoom,
      y: y + (offsetY + signY * (height / 2 - 1)) / zoom,
    })),
  );
}

describe("findStateCode", () => {
  it("resolves all 18 capitals to their states", () => {
    expect(SUDAN_STATES).toHaveLength(18);
    expect(SUDAN_STATES.map(findStateCode)).toEqual(
      SUDAN_STATES.map(({ code }) => code),
    );
  });

  it("resolves every reference town to its state", () => {
    expect(
      towns.filter((town) => findStateCode(town) !== town.stateCode),
    ).toEqual([]);
  });

  it("returns null outside Sudan", () => {
    expect(findStateCode({ lat: 30.04, lng: 31.24 })).toBeNull();
  });
});

describe("findTappedRegion", () => {
  it.each([
    [
      "just south-west of Khartoum state",
      SUDAN,
      SUDAN_ZOOM,
      15.35,
      31.75,
      "KH",
    ],
    ["on Khartoum's callout", SUDAN, SUDAN_ZOOM, 17.2, 30.6, "KH"],
    ["in Gezira beside Khartoum", SUDAN, SUDAN_ZOOM, 15, 33.2, "GZ"],
    ["off Port Sudan", SUDAN, SUDAN_ZOOM, 19.6, 37.6, "RS"],
    ["far out at sea", SUDAN, SUDAN_ZOOM, 22, 38.5, undefined],
    ["in the sea east of Qatar", WORLD, WORLD_ZOOM, 25.5, 52.2, "QA"],
    ["on the Saudi coast beside Bahrain", WORLD, WORLD_ZOOM, 26.3, 49.9, "BH"],
    ["on the same coast when zoomed in", WORLD, 48, 26.1, 49.7, "SA"],
    ["on Italy's label", WORLD, 8.6, 45.3, 10.5, "IT"],
    ["on Riyadh", WORLD, WORLD_ZOOM, 24.7, 46.7, "SA"],
    ["on Cairo", WORLD, WORLD_ZOOM, 30.04, 31.24, "EG"],
  ])("resolves a tap %s", (_, regionMap, zoom, lat, lng, expectedCode) => {
    const point = projectCoordinates({ lat, lng });

    expect(findTappedRegion(regionMap, point, zoom)).toBe(expectedCode);
  });

  it.each([18.3, 20.1, 41])(
    "resolves a tap on any corner of a state's label at zoom %d to that state",
    (zoom) => {
      const shownLabels = STATE_LABELS.filter((label) =>
        isLabelShown(label, zoom),
      );

      const missedCodes = shownLabels
        .filter((label) =>
          listCorners(label, zoom).some(
            (point) => findTappedRegion(SUDAN, point, zoom) !== label.targetId,
          ),
        )
        .map(({ targetId }) => targetId);

      expect([shownLabels.length, missedCodes]).toEqual([18, []]);
    },
  );
});

describe("findTappedTown", () => {
  const labels = decodeLabels(encodedControlLabels);

  it.each([
    ["on Nyala's dot", 12.05, 24.88, 22, "nyala"],
    ["beside Dongola's dot", 19.4, 31, 22, "dongola"],
    ["on Shendi once it is shown", 16.69, 33.43, 44, "shendi"],
    ["in the desert", 20.5, 27, 22, undefined],
    ["on Egypt's name", 24, 28.5, 22, undefined],
  ])("resolves a tap %s", (_, lat, lng, zoom, expectedId) => {
    const point = projectCoordinates({ lat, lng });

    expect(findTappedTown(labels, point, zoom)?.targetId).toBe(expectedId);
  });
});

it("gives Sudan the outline of its states on the world map", () => {
  const halaib = projectCoordinates({ lat: 22.4, lng: 35.8 });

  expect(findRegionAt(STATE_SHAPES, halaib)).toBe("RS");
  expect(findRegionAt(COUNTRY_SHAPES, halaib)).toBe("SD");
});
