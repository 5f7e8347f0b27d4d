import { containsPoint, createRing } from "./geometry";

/** Longitude, latitude pairs at least 30 km outside Sudan's border and Abyei. */
// prettier-ignore
const EXTENT = createRing([
  24.5, 22.6, 33.5, 22.6, 35.7, 23.8, 37.4, 22.3, 39.3, 18, 37.5, 16.6,
  37, 13, 34.5, 8.9, 30.5, 9.1, 23.2, 8.1, 21.2, 12.7, 22.6, 16.2,
  23.4, 16.2, 23.4, 20.5, 24.5, 20.5,
]);

/** Whether the edge of line that ends at lineIndex has other's edge's ends on opposite sides. */
function separatesEdge(
  line: number[],
  lineIndex: number,
  other: number[],
  otherIndex: number,
): boolean {
  const x = line[lineIndex]!;
  const y = line[lineIndex + 1]!;
  const getSide = (index: number): number =>
    (line.at(lineIndex - 2)! - x) * (other.at(index + 1)! - y) -
    (line.at(lineIndex - 1)! - y) * (other.at(index)! - x);
  return getSide(otherIndex) > 0 !== getSide(otherIndex - 2) > 0;
}

function hasCrossingEdges(first: number[], second: number[]): boolean {
  for (let firstIndex = 0; firstIndex < first.length; firstIndex += 2) {
    for (let secondIndex = 0; secondIndex < second.length; secondIndex += 2) {
      if (
        separatesEdge(first, firstIndex, second, secondIndex) &&
        separatesEdge(second, secondIndex, first, firstIndex)
      ) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Whether a ring of longitude, latitude pairs reaches Sudan or its border
 * area. The margin admits a publisher whose borders differ from the app's.
 */
export function overlapsSudan(ring: number[]): boolean {
  const { values } = EXTENT;
  return (
    containsPoint([EXTENT], { x: ring[0]!, y: ring[1]! }) ||
    containsPoint([createRing(ring)], { x: values[0]!, y: values[1]! }) ||
    hasCrossingEdges(ring, values)
  );
}
