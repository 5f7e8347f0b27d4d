import sudanPaths from "./generated/sudan-paths.json";
import { decodeLabels } from "./map-label";
import { decodeShape, type GridPath } from "./region-shape";

const { stepsPerUnit } = sudanPaths;

export const STATE_SHAPES = sudanPaths.states.map((state) =>
  decodeShape(state, stepsPerUnit),
);
export const STATE_LABELS = decodeLabels(sudanPaths.labels);

export const SUDAN_SHAPE = decodeShape(sudanPaths.outline, stepsPerUnit);

/** What the maps of Sudan draw for orientation. */
export function getSudanPath(name: keyof typeof sudanPaths.paths): GridPath {
  return { pathData: sudanPaths.paths[name], stepsPerUnit };
}
