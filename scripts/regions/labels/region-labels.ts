import type { Ring } from "../../../src/regions/geometry";
import type { MapLabel } from "../../../src/regions/map-label";
import anchors from "../data/sudan-map-labels.json";
import { isClear, type LabelBox, resolveCollisions } from "./collision";
import {
  type LabelFactory,
  offsetLabel,
  projectAnchor,
  wrapName,
} from "./create-label";
import { listFittedLabels } from "./fit-label";

export interface Region {
  code: string;
  name: string;
  rings: Ring[];
}

interface StateAnchor {
  anchor: number[];
  leader?: number[][];
  side?: string;
  isWrapped?: boolean;
}

const STATE_ANCHORS: Record<string, StateAnchor> = anchors.states;
const CALLOUT_STATE_CODE = "KH";
/** From this zoom, the name covers only a small part of that state. */
const MAX_STATE_CALLOUT_ZOOM = 70;
/** Negative, so that the leader reaches the pill's rounded corner. */
const STATE_CALLOUT_GAP = -4;
const LEADER_GAP = 2;
/** Just under the zoom that one press of the zoom button gives on any phone. */
const MIN_LEADERLESS_ZOOM = 31;
/** From this zoom, a label keeps off the rivers where its state has room. */
const RIVER_CLEARANCE_ZOOM = 40;

/** A country's label gains nothing by fitting below this zoom. */
const MIN_COUNTRY_ZOOM = 3;
/** Below the zooms of its neighbours' labels, so that it wins a collision. */
const SUDAN_ZOOM = 2;
/** A name that does not fit its country by this zoom becomes a callout. */
const CALLOUT_ZOOM = 30;
const CALLOUT_GAP = 6;
/** Callouts that appear early, on the side where they hide no small country. */
const COUNTRY_CALLOUTS: Record<string, { side: string; minZoom: number }> = {
  AE: { side: "s", minZoom: 7 },
  QA: { side: "s", minZoom: 8 },
  BH: { side: "n", minZoom: 8 },
  KW: { side: "n", minZoom: 8 },
};

function listNameLabels(
  { code, name, rings }: Region,
  acceptableZoom: number,
  createLabel: LabelFactory,
): MapLabel[] {
  const variants = [...new Set([name, wrapName(name)])].map((text) =>
    createLabel(code, text, "region", { x: 0, y: 0 }),
  );
  return listFittedLabels(variants, rings, acceptableZoom);
}

/** A label inside the state replaces one with a leader, from the zoom at which it fits. */
function createLabelsOfState(
  state: Region,
  rivers: LabelBox[],
  createLabel: LabelFactory,
): MapLabel[] {
  const { code, name } = state;
  const { anchor, leader, side = "", isWrapped } = STATE_ANCHORS[code]!;
  const label = createLabel(
    code,
    isWrapped ? wrapName(name) : name,
    code === CALLOUT_STATE_CODE ? "callout" : "region",
    projectAnchor(anchor),
  );
  if (!leader) return [label];

  const candidates = listNameLabels(state, MIN_LEADERLESS_ZOOM, createLabel);
  const fittedLabel =
    candidates.find((candidate) =>
      isClear({ ...candidate, minZoom: RIVER_CLEARANCE_ZOOM }, rivers),
    ) ?? candidates[0]!;
  const isCallout = label.style === "callout";
  const switchZoom = Math.max(
    isCallout ? MAX_STATE_CALLOUT_ZOOM : MIN_LEADERLESS_ZOOM,
    fittedLabel.minZoom,
  );
  return [
    {
      ...offsetLabel(label, side, isCallout ? STATE_CALLOUT_GAP : LEADER_GAP),
      leader: leader.map(projectAnchor).flatMap(({ x, y }) => [x, y]),
      maxZoom: switchZoom,
    },
    { ...fittedLabel, minZoom: switchZoom },
  ];
}

export function createStateLabels(
  states: Region[],
  rivers: LabelBox[],
  createLabel: LabelFactory,
): MapLabel[] {
  return resolveCollisions(
    states.flatMap((state) => createLabelsOfState(state, rivers, createLabel)),
  );
}

function createCountryLabel(
  country: Region,
  createLabel: LabelFactory,
): MapLabel {
  const label = listNameLabels(country, MIN_COUNTRY_ZOOM, createLabel)[0]!;
  if (country.code === "SD") return { ...label, minZoom: SUDAN_ZOOM };
  const callout = COUNTRY_CALLOUTS[country.code];
  if (!callout && label.minZoom <= CALLOUT_ZOOM) return label;

  const pill = createLabel(country.code, country.name, "callout", label);
  return {
    ...offsetLabel(pill, callout?.side ?? "n", CALLOUT_GAP),
    minZoom: callout?.minZoom ?? CALLOUT_ZOOM,
  };
}

export function createCountryLabels(
  countries: Region[],
  createLabel: LabelFactory,
): MapLabel[] {
  return resolveCollisions(
    countries.map((country) => createCountryLabel(country, createLabel)),
  );
}
