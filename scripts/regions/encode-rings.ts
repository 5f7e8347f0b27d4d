import type { Ring } from "../../src/regions/geometry";
import {
  CHARACTER_OFFSET,
  CHUNK_SIZE,
  RING_SEPARATOR,
} from "../../src/regions/ring-encoding";

const MIN_POINT_COUNT = 3;

function encodeInteger(integer: number): string {
  let zigzag = integer < 0 ? -integer * 2 - 1 : integer * 2;
  const chunks: number[] = [];
  while (zigzag >= CHUNK_SIZE) {
    chunks.push(CHUNK_SIZE + (zigzag % CHUNK_SIZE));
    zigzag = Math.floor(zigzag / CHUNK_SIZE);
  }
  return String.fromCharCode(
    ...[...chunks, zigzag].map((chunk) => chunk + CHARACTER_OFFSET),
  );
}

/** Returns one string for each point that differs from the previous one. */
function encodePoints({ values }: Ring, stepsPerUnit: number): string[] {
  const points: string[] = [];
  let [previousX, previousY] = [0, 0];
  for (let index = 0; index < values.length; index += 2) {
    const x = Math.round(values[index]! * stepsPerUnit);
    const y = Math.round(values[index + 1]! * stepsPerUnit);
    if (index > 0 && x === previousX && y === previousY) continue;
    points.push(encodeInteger(x - previousX) + encodeInteger(y - previousY));
    [previousX, previousY] = [x, y];
  }
  return points;
}

/** The inverse of decodeRings. Drops a ring that rounding collapses. */
export function encodeRings(rings: Ring[], stepsPerUnit: number): string {
  return rings
    .map((ring) => encodePoints(ring, stepsPerUnit))
    .filter((points) => points.length >= MIN_POINT_COUNT)
    .map((points) => points.join(""))
    .join(RING_SEPARATOR);
}
