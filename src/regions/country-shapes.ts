import worldPaths from "./generated/world-paths.json";
import { decodeLabels } from "./map-label";
import { decodeShape } from "./region-shape";

/** Sudan, then the largest Sudanese communities, then the rest by name. */
export const COUNTRY_SHAPES = worldPaths.countries.map((country) =>
  decodeShape(country, worldPaths.stepsPerUnit),
);
export const COUNTRY_LABELS = decodeLabels(worldPaths.labels);
