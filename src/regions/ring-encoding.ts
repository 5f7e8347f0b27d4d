import { createRing, type Ring } from "./geometry";

// The encoded polyline algorithm: each value is a zigzag-encoded difference
// from the previous point, in 5-bit chunks, one ASCII character for each.
export const CHUNK_SIZE = 32;
export const CHARACTER_OFFSET = 63;
export const RING_SEPARATOR = " ";

function decodeRing(text: string, stepsPerUnit: number): Ring {
  const values: number[] = [];
  const position = [0, 0];
  let zigzag = 0;
  let multiplier = 1;
  for (let index = 0; index < text.length; index++) {
    const chunk = text.charCodeAt(index) - CHARACTER_OFFSET;
    zigzag += (chunk % CHUNK_SIZE) * multiplier;
    multiplier *= CHUNK_SIZE;
    if (chunk >= CHUNK_SIZE) continue;

    const axis = values.length % 2;
    position[axis]! += zigzag % 2 ? -(zigzag + 1) / 2 : zigzag / 2;
    values.push(position[axis]! / stepsPerUnit);
    zigzag = 0;
    multiplier = 1;
  }
  return createRing(values);
}

export function decodeRings(path: string, stepsPerUnit: number): Ring[] {
  return path
    .split(RING_SEPARATOR)
    .map((text) => decodeRing(text, stepsPerUnit));
}
