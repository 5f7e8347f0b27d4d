import sudanPaths from "./generated/sudan-paths.json";
import { decodeShapes } from "./region-shape";
import { decodeRings } from "./ring-encoding";

const { states, outline, surroundings, stepsPerUnit } = sudanPaths;

export const STATE_SHAPES = decodeShapes("state", states, stepsPerUnit);

export const SUDAN_OUTLINE = decodeRings(outline, stepsPerUnit);

/** The land around Sudan, which the state map draws for orientation. */
export const SURROUNDING_RINGS = decodeRings(surroundings, stepsPerUnit);
