import type { Ring } from "../../src/regions/geometry";
import { COUNTRY_NAMES, sortCountryCodes } from "./country-names";
import stateRecords from "./data/sudan-states.json";
import { towns } from "./data/sudan-towns.json";
import { encodeLabel, encodeLines, encodeRings, encodeShape } from "./encode";
import { listLineObstacles } from "./labels/collision";
import { createControlLabels } from "./labels/control-labels";
import { loadLabelFactory } from "./labels/create-label";
import { createCountryLabels, createStateLabels } from "./labels/region-labels";
import {
  findLargestRing,
  readCountryBoundaries,
  readStateBoundaries,
} from "./read-boundaries";
import { readRivers } from "./read-rivers";

const CAPITAL_STATE_CODE = "KH";

// One step is one or two screen points at each map's highest zoom.
const SUDAN_STEPS_PER_UNIT = 250;
const WORLD_STEPS_PER_UNIT = 30;

function getRings(ringsByCode: Map<string, Ring[]>, code: string): Ring[] {
  const rings = ringsByCode.get(code);
  if (!rings) throw new Error(`region ${code} has no boundary`);
  return rings;
}

/** The content of each file in src/regions/generated, by file name. */
export async function buildRegionFiles(): Promise<Record<string, unknown>> {
  const sudan = readStateBoundaries();
  const world = readCountryBoundaries();
  const { rivers, foreignRivers, lakes } = readRivers(sudan.outline);
  const riverObstacles = listLineObstacles(rivers);
  const createLabel = await loadLabelFactory();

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
    rings: getRings(sudan.ringsByCode, state.code),
  }));
  const countryRegions = sortCountryCodes([...world.ringsByCode.keys()])
    .map((code) => ({
      code,
      name: COUNTRY_NAMES[code]!,
      rings: code === "SD" ? sudan.outline : getRings(world.ringsByCode, code),
    }))
    // The Vatican is smaller than one step.
    .filter(({ rings }) => encodeRings(rings, WORLD_STEPS_PER_UNIT) !== "");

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
      stepsPerUnit: SUDAN_STEPS_PER_UNIT,
      states: stateRegions.map(({ code, rings }) =>
        encodeShape(code, rings, SUDAN_STEPS_PER_UNIT),
      ),
      outline: encodeShape("SD", sudan.outline, SUDAN_STEPS_PER_UNIT),
      paths: {
        stateBorders: encodeLines(sudan.borders, SUDAN_STEPS_PER_UNIT),
        land: encodeRings(world.surroundingLand, SUDAN_STEPS_PER_UNIT),
        foreignBorders: encodeLines(
          world.surroundingBorders,
          SUDAN_STEPS_PER_UNIT,
        ),
        rivers: encodeLines(rivers, SUDAN_STEPS_PER_UNIT),
        foreignRivers: encodeLines(foreignRivers, SUDAN_STEPS_PER_UNIT),
        lakes: encodeRings(lakes, SUDAN_STEPS_PER_UNIT),
      },
      labels: createStateLabels(stateRegions, riverObstacles, createLabel).map(
        encodeLabel,
      ),
    },
    "control-labels.json": createControlLabels(
      stateRegions,
      findLargestRing(sudan.outline),
      riverObstacles,
      createLabel,
    ).map(encodeLabel),
    "world-paths.json": {
      stepsPerUnit: WORLD_STEPS_PER_UNIT,
      countries: countryRegions.map(({ code, rings }) =>
        encodeShape(code, rings, WORLD_STEPS_PER_UNIT),
      ),
      labels: createCountryLabels(countryRegions, createLabel).map(encodeLabel),
    },
  };
}
