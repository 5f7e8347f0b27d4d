import worldPaths from "./generated/world-paths.json";
import { decodeShapes } from "./region-shape";

/** Sudan, then the largest Sudanese communities, then the rest by name. */
export const COUNTRY_SHAPES = decodeShapes(
  "country",
  worldPaths.countries,
  worldPaths.stepsPerUnit,
);
