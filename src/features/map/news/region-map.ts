import type { Bounds } from "@/regions/geometry";
import type { MapLabel } from "@/regions/map-label";
import { projectLatitude } from "@/regions/projection";
import type { RegionShape } from "@/regions/region-shape";
import type { RegionKind } from "@/regions/regions";
import {
  STATE_LABELS,
  STATE_SHAPES,
  SUDAN_SHAPE,
} from "@/regions/sudan-shapes";

import type { MapArea } from "../canvas/use-map-camera";

export interface RegionMap extends MapArea {
  shapes: RegionShape[];
  labels: MapLabel[];
}

/** In map units. The labels of two southern states stand below the border. */
const SOUTHERN_MARGIN = 0.3;
const SUDAN_BOUNDS = {
  ...SUDAN_SHAPE.bounds,
  bottom: SUDAN_SHAPE.bounds.bottom + SOUTHERN_MARGIN,
};

function projectBounds(
  [west, east]: [number, number],
  [south, north]: [number, number],
): Bounds {
  const [top, bottom] = [projectLatitude(north), projectLatitude(south)];
  return { left: west, top, right: east, bottom };
}

export function loadRegionMap(kind: RegionKind): RegionMap {
  if (kind === "state") {
    return {
      shapes: STATE_SHAPES,
      labels: STATE_LABELS,
      bounds: SUDAN_BOUNDS,
      initialBounds: SUDAN_BOUNDS,
      maxZoom: 150,
      controlsEdge: "top",
    };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- require() defers the world's paths until World is first shown.
  const world: typeof import("@/regions/country-shapes") = require("@/regions/country-shapes");
  return {
    shapes: world.COUNTRY_SHAPES,
    labels: world.COUNTRY_LABELS,
    bounds: projectBounds([-169, 192], [-58, 84]),
    // Africa and the Gulf.
    initialBounds: projectBounds([-17, 59], [-33, 36]),
    maxZoom: 48,
    controlsEdge: "bottom",
  };
}
