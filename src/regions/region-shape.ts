import type { Ring } from "./geometry";
import type { LabelLayout, RegionLabel } from "./region-label";
import { getRegionName, type RegionKind } from "./regions";
import { decodeRings } from "./ring-encoding";

export interface RegionShape {
  code: string;
  nameAr: string;
  rings: Ring[];
  label: RegionLabel;
}

/** The generated form. Tuples keep the bundle small. */
export type EncodedShape = [
  code: string,
  path: string,
  labelX: number,
  labelY: number,
  labelMinZoom: number,
  labelLayout: LabelLayout,
];

export function decodeShapes(
  kind: RegionKind,
  encodedShapes: unknown[],
  stepsPerUnit: number,
): RegionShape[] {
  return (encodedShapes as EncodedShape[]).map(
    ([code, path, x, y, minZoom, layout]) => ({
      code,
      nameAr: getRegionName(kind, code)!,
      rings: decodeRings(path, stepsPerUnit),
      label: { x, y, minZoom, layout },
    }),
  );
}
