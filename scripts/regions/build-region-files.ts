import type { Ring } from "../../src/regions/geometry";
import type { EncodedShape } from "../../src/regions/region-shape";
import { COUNTRY_NAMES, sortCountryCodes } from "./country-names";
import stateRecords from "./data/sudan-states.json";
import { towns } from "./data/sudan-towns.json";
import { encodeRings } from "./encode-rings";
import { COUNTRY_LABELS, STATE_LABELS } from "./fixed-labels";
import {
  type LabelRequest,
  type LabelZoomRange,
  positionLabels,
} from "./position-labels";
import { readCountryBoundaries, readStateBoundaries } from "./read-boundaries";

const CAPITAL_STATE_CODE = "KH";
const SURROUNDING_COUNTRY_CODES = "EG LY TD CF SS SD ET ER SA YE CD".split(" ");

interface Detail extends LabelZoomRange {
  stepsPerUnit: number;
}

const STATE_DETAIL: Detail = {
  stepsPerUnit: 250,
  minFitZoom: 15,
  maxFitZoom: 60,
};
const COUNTRY_DETAIL: Detail = {
  stepsPerUnit: 60,
  minFitZoom: 3,
  maxFitZoom: 30,
};

function encodeShapes(
  regions: (LabelRequest & { code: string })[],
  { stepsPerUnit, ...zoomRange }: Detail,
): EncodedShape[] {
  const labels = positionLabels(regions, zoomRange);
  const shapes = regions.map(({ code, rings }, index): EncodedShape => {
    const { x, y, minZoom, layout } = labels[index]!;
    return [
      code,
      encodeRings(rings, stepsPerUnit),
      Number(x.toFixed(2)),
      Number(y.toFixed(2)),
      Math.ceil(minZoom * 10) / 10,
      layout,
    ];
  });
  // The Vatican is smaller than one step.
  return shapes.filter(([, path]) => path !== "");
}

function getRings(ringsByCode: Map<string, Ring[]>, code: string): Ring[] {
  const rings = ringsByCode.get(code);
  if (!rings) throw new Error(`region ${code} has no boundary`);
  return rings;
}

/** The content of each file in src/regions/generated, by file name. */
export function buildRegionFiles(): Record<string, unknown> {
  const { ringsByCode: stateRings, outline } = readStateBoundaries();
  const countryRings = readCountryBoundaries();

  // The first state is the default for prayer times and weather.
  const states = [
    ...stateRecords.filter(({ code }) => code === CAPITAL_STATE_CODE),
    ...stateRecords.filter(({ code }) => code !== CAPITAL_STATE_CODE),
  ].map(({ code, nameAr, capitalAr, lat, lng, timezone }) => ({
    code,
    nameAr,
    capitalAr,
    lat,
    lng,
    timezone,
  }));

  const stateRegions = states.map((state) => ({
    code: state.code,
    name: state.nameAr,
    rings: getRings(stateRings, state.code),
    fixedLabel: STATE_LABELS[state.code],
  }));
  const countryRegions = sortCountryCodes([...countryRings.keys()]).map(
    (code) => ({
      code,
      name: COUNTRY_NAMES[code]!,
      rings: code === "SD" ? outline : getRings(countryRings, code),
      fixedLabel: COUNTRY_LABELS[code],
    }),
  );
  const surroundings = SURROUNDING_COUNTRY_CODES.flatMap((code) =>
    getRings(countryRings, code),
  );

  return {
    "states.json": states,
    "towns.json": towns.map(({ id, nameAr, stateCode, lat, lng }) => [
      id,
      nameAr,
      stateCode,
      lat,
      lng,
    ]),
    "country-names.json": COUNTRY_NAMES,
    "sudan-paths.json": {
      stepsPerUnit: STATE_DETAIL.stepsPerUnit,
      states: encodeShapes(stateRegions, STATE_DETAIL),
      outline: encodeRings(outline, STATE_DETAIL.stepsPerUnit),
      surroundings: encodeRings(surroundings, STATE_DETAIL.stepsPerUnit),
    },
    "world-paths.json": {
      stepsPerUnit: COUNTRY_DETAIL.stepsPerUnit,
      countries: encodeShapes(countryRegions, COUNTRY_DETAIL),
    },
  };
}
