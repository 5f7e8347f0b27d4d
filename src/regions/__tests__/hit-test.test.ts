import { COUNTRY_SHAPES } from "../country-shapes";
import { findStateCode } from "../find-state";
import { findShapeAt, findTappedShape } from "../hit-test";
import { projectCoordinates } from "../projection";
import { SUDAN_STATES } from "../regions";
import { STATE_SHAPES } from "../sudan-shapes";
import { towns } from "./towns.json";

const SUDAN_ZOOM = 20;
const WORLD_ZOOM = 4.4;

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

describe("findTappedShape", () => {
  it.each([
    [
      "just south-west of Khartoum state",
      STATE_SHAPES,
      SUDAN_ZOOM,
      15.35,
      31.75,
      "KH",
    ],
    ["on Khartoum's callout", STATE_SHAPES, SUDAN_ZOOM, 16.6, 33.3, "KH"],
    ["in Gezira beside Khartoum", STATE_SHAPES, SUDAN_ZOOM, 15, 33.2, "GZ"],
    ["off Port Sudan", STATE_SHAPES, SUDAN_ZOOM, 19.6, 37.6, "RS"],
    ["far out at sea", STATE_SHAPES, SUDAN_ZOOM, 22, 38.5, undefined],
    ["in the sea east of Qatar", COUNTRY_SHAPES, WORLD_ZOOM, 25.5, 52.2, "QA"],
    [
      "on the Saudi coast beside Bahrain",
      COUNTRY_SHAPES,
      WORLD_ZOOM,
      26.3,
      49.9,
      "BH",
    ],
    ["on the same coast when zoomed in", COUNTRY_SHAPES, 64, 26.1, 49.7, "SA"],
    ["on Italy's label", COUNTRY_SHAPES, 8.6, 45.3, 10.5, "IT"],
    ["on Riyadh", COUNTRY_SHAPES, WORLD_ZOOM, 24.7, 46.7, "SA"],
    ["on Cairo", COUNTRY_SHAPES, WORLD_ZOOM, 30.04, 31.24, "EG"],
  ])("resolves a tap %s", (_, shapes, zoom, lat, lng, expectedCode) => {
    const point = projectCoordinates({ lat, lng });

    expect(findTappedShape(shapes, point, zoom)?.code).toBe(expectedCode);
  });

  it("resolves a tap on each state's label to that state", () => {
    const codes = STATE_SHAPES.map(
      ({ label }) =>
        findTappedShape(STATE_SHAPES, label, Math.max(15, label.minZoom)).code,
    );

    expect(codes).toEqual(STATE_SHAPES.map(({ code }) => code));
  });
});

it("gives Sudan the outline of its states on the world map", () => {
  const halaib = projectCoordinates({ lat: 22.4, lng: 35.8 });

  expect(findShapeAt(STATE_SHAPES, halaib).code).toBe("RS");
  expect(findShapeAt(COUNTRY_SHAPES, halaib).code).toBe("SD");
});
