import { type Bounds, findLargestRing } from "@/regions/geometry";
import { projectLatitude } from "@/regions/projection";
import type { RegionShape } from "@/regions/region-shape";
import type { RegionKind } from "@/regions/regions";
import { STATE_SHAPES, SUDAN_OUTLINE } from "@/regions/sudan-shapes";

export interface MapArea {
  shapes: RegionShape[];
  /** The camera cannot leave these bounds. */
  bounds: Bounds;
  initialBounds: Bounds;
  maxZoom: number;
  /** The edge where the zoom buttons hide no region of the initial view. */
  controlsEdge: "top" | "bottom";
}

function projectBounds(
  [west, east]: [number, number],
  [south, north]: [number, number],
): Bounds {
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  return { left: west, top, right: east, bottom };
}

// The ring's points stay behind, because bounds are copied to the UI thread.
const { left, top, right, bottom } = findLargestRing(SUDAN_OUTLINE);
const SUDAN_BOUNDS = { left, top, right, bottom };

export const SUDAN_AREA: MapArea = {
  shapes: STATE_SHAPES,
  bounds: SUDAN_BOUNDS,
  initialBounds: SUDAN_BOUNDS,
  maxZoom: 150,
  controlsEdge: "top",
};

const WORLD_BOUNDS = projectBounds([-169, 192], [-58, 84]);
const AFRICA_AND_GULF_BOUNDS = projectBounds([-17, 59], [-33, 36]);

export function loadMapArea(kind: RegionKind): MapArea {
  if (kind === "state") return SUDAN_AREA;
  return {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- require() defers the world's paths until World is first shown.
    shapes: require("@/regions/country-shapes").COUNTRY_SHAPES,
    bounds: WORLD_BOUNDS,
    initialBounds: AFRICA_AND_GULF_BOUNDS,
    maxZoom: 64,
    controlsEdge: "bottom",
  };
}
