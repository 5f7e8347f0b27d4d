import { findRegionAt } from "./hit-test";
import { type Coordinates, projectCoordinates } from "./projection";
import { STATE_SHAPES } from "./sudan-shapes";

/** The code of the state that contains coordinates, or null outside Sudan. */
export function findStateCode(coordinates: Coordinates): string | null {
  return findRegionAt(STATE_SHAPES, projectCoordinates(coordinates)) ?? null;
}
