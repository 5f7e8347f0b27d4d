import { type Bounds, createRing, type Ring } from "./geometry";

/**
 * SVG path data on an integer grid. The native renderer takes it as it is, so
 * drawing a map parses no geometry in JavaScript.
 */
export interface GridPath {
  /** Each subpath is an absolute M and relative lines. */
  pathData: string;
  /** Grid steps per map unit. */
  stepsPerUnit: number;
}

export interface RegionShape extends GridPath {
  code: string;
  bounds: Bounds;
  /** The bounds of the largest ring. */
  mainlandBounds: Bounds;
}

/** In grid steps. */
export type EncodedBounds = [
  left: number,
  top: number,
  right: number,
  bottom: number,
];

/** The generated form. Tuples keep the bundle small. */
export type EncodedShape = [
  code: string,
  pathData: string,
  bounds: EncodedBounds,
  mainlandBounds?: EncodedBounds,
];

function decodeBounds(steps: EncodedBounds, stepsPerUnit: number): Bounds {
  return {
    left: steps[0] / stepsPerUnit,
    top: steps[1] / stepsPerUnit,
    right: steps[2] / stepsPerUnit,
    bottom: steps[3] / stepsPerUnit,
  };
}

export function decodeShape(
  encodedShape: unknown,
  stepsPerUnit: number,
): RegionShape {
  const [code, pathData, boundsSteps, mainlandSteps] =
    encodedShape as EncodedShape;
  const bounds = decodeBounds(boundsSteps, stepsPerUnit);
  return {
    code,
    pathData,
    stepsPerUnit,
    bounds,
    mainlandBounds: mainlandSteps
      ? decodeBounds(mainlandSteps, stepsPerUnit)
      : bounds,
  };
}

/** The rings of a closed path, in map units. */
export function parseRings({ pathData, stepsPerUnit }: GridPath): Ring[] {
  return pathData
    .split("M")
    .slice(1)
    .map((subpath) => {
      const position = [0, 0];
      return createRing(
        subpath
          .match(/-?\d+/g)!
          .map(
            (offset, index) =>
              (position[index % 2]! += Number(offset)) / stepsPerUnit,
          ),
      );
    });
}
