import type { Bounds } from "../../../src/regions/geometry";
import type { LabelStyle, MapLabel } from "../../../src/regions/map-label";
import { projectCoordinates } from "../../../src/regions/projection";
import { formatStateName } from "../../../src/regions/regions";
import anchors from "../data/sudan-map-labels.json";
import stateRecords from "../data/sudan-states.json";
import { towns } from "../data/sudan-towns.json";
import { isClear, type LabelBox, type ZoomRange } from "./collision";
import { type LabelFactory, offsetLabel, projectAnchor } from "./create-label";
import { listFittedLabels } from "./fit-label";
import type { Region } from "./region-labels";

type TownRecord = (typeof towns)[number];

/** Labels are laid out once for each band, from one of these zooms to the next. */
const BAND_STARTS = [8, 13, 17, 20, 40, 60, 80];
/** The zoom from which rivers and states are named. */
const DETAIL_ZOOM = 40;
const MIN_ZOOM_BY_RANK: Record<number, number> = { 1: 0, 2: 40, 3: 60 };

const SIDES = ["e", "w", "n", "s", "ne", "nw", "se", "sw"];
const DOT_SIZE = { town: 5, nationalCapital: 9 };
const DOT_GAP = 3;
/** The screen points beside Sudan that the initial view shows. */
const VIEW_PADDING = 8;

const CAPITAL_NAMES = new Set(stateRecords.map(({ capitalAr }) => capitalAr));

function getTownStyle({ id, nameAr }: TownRecord, zoom: number): LabelStyle {
  if (id === "khartoum") return "nationalCapital";
  if (!CAPITAL_NAMES.has(nameAr)) return "town";
  return zoom < DETAIL_ZOOM ? "capital" : "zoomedCapital";
}

function createDot(label: MapLabel): LabelBox {
  const size =
    DOT_SIZE[label.style === "nationalCapital" ? label.style : "town"];
  return { ...label, offsetX: 0, offsetY: 0, width: size, height: size };
}

/** Whether the camera, which stays within bounds, can show the whole label. */
function isReachable(label: MapLabel, { left, right }: Bounds): boolean {
  const { x, offsetX, width, minZoom } = label;
  const overhang = width / 2 - VIEW_PADDING;
  return (
    (x - left) * minZoom + offsetX >= overhang &&
    (right - x) * minZoom - offsetX >= overhang
  );
}

/** The label on each side of its dot, with the preferred side first. */
function listSideVariants(label: MapLabel): MapLabel[] {
  const { rank1, rank3 } = anchors.townSides;
  const preferredSides: Record<string, string> =
    label.minZoom < DETAIL_ZOOM ? rank1 : { ...rank1, ...rank3 };
  const isPreferred = (side: string): number =>
    Number(side === preferredSides[label.targetId]);
  return SIDES.toSorted((a, b) => isPreferred(b) - isPreferred(a)).map((side) =>
    offsetLabel(label, side, createDot(label).width / 2 + DOT_GAP),
  );
}

/** townLabels is in order of rank. A town without room is left out. */
function layOutTowns(townLabels: MapLabel[], bounds: Bounds): MapLabel[] {
  const placedLabels: MapLabel[] = [];
  for (const label of townLabels) {
    if (!isClear(createDot(label), placedLabels)) continue;

    const obstacles = [...placedLabels, ...placedLabels.map(createDot)];
    const variants = listSideVariants(label).filter(
      (variant) => isReachable(variant, bounds) && isClear(variant, obstacles),
    );
    const otherDots = townLabels
      .filter((other) => other !== label)
      .map(createDot);
    const placedLabel =
      variants.find((variant) => isClear(variant, otherDots)) ?? variants[0];
    if (placedLabel) placedLabels.push(placedLabel);
  }
  return placedLabels;
}

/** Joins each label to its copy in the previous band. */
function mergeBands(labels: MapLabel[]): MapLabel[] {
  const getPlacement = (label: MapLabel): string =>
    JSON.stringify({ ...label, minZoom: 0, maxZoom: 0 });
  const mergedLabels: MapLabel[] = [];
  for (const label of labels) {
    const previous = mergedLabels.find(
      (other) =>
        other.maxZoom === label.minZoom &&
        getPlacement(other) === getPlacement(label),
    );
    if (previous) previous.maxZoom = label.maxZoom;
    else mergedLabels.push({ ...label });
  }
  return mergedLabels;
}

/** For each name other than a town's, its possible labels in order of preference. */
function listAreaCandidates(
  states: Region[],
  createLabel: LabelFactory,
): MapLabel[][] {
  const surroundings = anchors.controlSurroundings.map(
    ({ nameAr, anchor, kind, angle }) => {
      const style = kind === "water" ? "water" : "neighbor";
      return [
        { ...createLabel("", nameAr, style, projectAnchor(anchor)), angle },
      ];
    },
  );
  const rivers = anchors.rivers.map(({ nameAr, anchor, angle }) => [
    {
      ...createLabel("", nameAr, "water", projectAnchor(anchor)),
      angle,
      minZoom: DETAIL_ZOOM,
    },
  ]);
  const stateNames = states.map(({ name, rings }) => {
    const text = formatStateName(name).replace(" ", "\n");
    const label = createLabel("", text, "state", { x: 0, y: 0 });
    return listFittedLabels([label], rings, DETAIL_ZOOM).map((fitted) => ({
      ...fitted,
      minZoom: Math.max(fitted.minZoom, DETAIL_ZOOM),
    }));
  });
  return [...surroundings, ...rivers, ...stateNames];
}

/** The control map's towns, neighbours, waters and states, at every zoom. */
export function createControlLabels(
  states: Region[],
  bounds: Bounds,
  rivers: LabelBox[],
  createLabel: LabelFactory,
): MapLabel[] {
  const areaCandidates = listAreaCandidates(states, createLabel);

  function layOutBand([minZoom, maxZoom]: ZoomRange): MapLabel[] {
    const townLabels = towns
      .filter(({ rank }) => MIN_ZOOM_BY_RANK[rank]! <= minZoom)
      .map((town) => ({
        ...createLabel(
          town.id,
          town.nameAr,
          getTownStyle(town, minZoom),
          projectCoordinates(town),
        ),
        minZoom,
        maxZoom,
      }));
    const labels = layOutTowns(townLabels, bounds);
    const dots = labels.map(createDot);

    for (const candidates of areaCandidates) {
      const label = candidates
        .filter((candidate) => candidate.minZoom <= minZoom)
        .map((candidate) => ({ ...candidate, minZoom, maxZoom }))
        .find(
          (candidate) =>
            isReachable(candidate, bounds) &&
            isClear(candidate, labels) &&
            isClear(candidate, dots) &&
            (candidate.style !== "state" || isClear(candidate, rivers)),
        );
      if (label) labels.push(label);
    }
    return labels;
  }

  return mergeBands(
    BAND_STARTS.flatMap((start, index) =>
      layOutBand([start, BAND_STARTS[index + 1] ?? Infinity]),
    ),
  );
}
