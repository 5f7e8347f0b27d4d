import type { Bounds, Ring } from "../../src/regions/geometry";
import type { EncodedLabel, MapLabel } from "../../src/regions/map-label";
import type {
  EncodedBounds,
  EncodedShape,
} from "../../src/regions/region-shape";
import { findLargestRing, type Line } from "./read-boundaries";

/** Drops each point that rounds to the previous one, and a subpath that collapses. */
function encodeSubpath(
  values: number[],
  stepsPerUnit: number,
  minPointCount: number,
): string {
  const offsets: number[] = [];
  let [previousX, previousY] = [0, 0];
  for (let index = 0; index < values.length; index += 2) {
    const x = Math.round(values[index]! * stepsPerUnit);
    const y = Math.round(values[index + 1]! * stepsPerUnit);
    if (index > 0 && x === previousX && y === previousY) continue;
    offsets.push(x - previousX, y - previousY);
    [previousX, previousY] = [x, y];
  }
  if (offsets.length < 2 * minPointCount) return "";
  const [start, lines] = [offsets.slice(0, 2), offsets.slice(2)];
  return `M${start.join(" ")}l${lines.join(" ")}`.replaceAll(" -", "-");
}

export function encodeLines(lines: Line[], stepsPerUnit: number): string {
  return lines.map((line) => encodeSubpath(line, stepsPerUnit, 2)).join("");
}

/** The inverse of parseRings. */
export function encodeRings(rings: Ring[], stepsPerUnit: number): string {
  return rings
    .map(({ values }) => encodeSubpath(values, stepsPerUnit, 3))
    .map((subpath) => subpath && `${subpath}z`)
    .join("");
}

function encodeBounds(parts: Bounds[], stepsPerUnit: number): EncodedBounds {
  const listSteps = (side: keyof Bounds): number[] =>
    parts.map((bounds) => Math.round(bounds[side] * stepsPerUnit));
  return [
    Math.min(...listSteps("left")),
    Math.min(...listSteps("top")),
    Math.max(...listSteps("right")),
    Math.max(...listSteps("bottom")),
  ];
}

/** The inverse of decodeShape. */
export function encodeShape(
  code: string,
  rings: Ring[],
  stepsPerUnit: number,
): EncodedShape {
  const pathData = encodeRings(rings, stepsPerUnit);
  const bounds = encodeBounds(rings, stepsPerUnit);
  const mainlandBounds = encodeBounds([findLargestRing(rings)], stepsPerUnit);
  return String(bounds) === String(mainlandBounds)
    ? [code, pathData, bounds]
    : [code, pathData, bounds, mainlandBounds];
}

/** The inverse of decodeLabels. */
export function encodeLabel(label: MapLabel): EncodedLabel {
  const roundUnits = (value: number): number => Number(value.toFixed(2));
  const roundZoom = (zoom: number): number => Math.ceil(zoom * 10) / 10;
  const { angle, leader } = label;
  const fields: EncodedLabel = [
    label.targetId,
    label.text,
    label.style,
    roundUnits(label.x),
    roundUnits(label.y),
    label.width,
    label.height,
    roundZoom(label.minZoom),
    label.maxZoom === Infinity ? 0 : roundZoom(label.maxZoom),
    label.offsetX,
    label.offsetY,
    angle || leader ? { angle, leader: leader?.map(roundUnits) } : undefined,
  ];
  const REQUIRED_FIELD_COUNT = 8;
  while (fields.length > REQUIRED_FIELD_COUNT && !fields.at(-1)) fields.pop();
  return fields;
}
