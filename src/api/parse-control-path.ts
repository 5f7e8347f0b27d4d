const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;

/** An optional M or L, a longitude, a latitude and an optional Z. */
const POINT_PATTERN = String.raw`([ML]?)[\s,]*(${NUMBER})(?:[\s,]+|(?=[-+]))(${NUMBER})[\s,]*([Zz]?)\s*`;

const MIN_RING_POINT_COUNT = 3;

export const MAX_CONTROL_POINT_COUNT = 50_000;

/**
 * Parses SVG path data of absolute M, L and Z commands into closed rings, each
 * a flat array of longitude, latitude pairs. Throws on anything else, and as
 * soon as the path exceeds maxPointCount.
 */
export function parseControlPath(
  polygonPath: string,
  maxPointCount = MAX_CONTROL_POINT_COUNT,
): number[][] {
  const path = polygonPath.trim();
  const pointPattern = new RegExp(POINT_PATTERN, "y");
  const rings: number[][] = [];
  let ring: number[] = [];
  let pointCount = 0;

  do {
    const offset = pointPattern.lastIndex;
    const match = pointPattern.exec(path);
    if (!match || (match[1] === "M") !== (ring.length === 0)) {
      throw new Error(`polygonPath has invalid syntax at offset ${offset}`);
    }
    const lng = Number(match[2]);
    const lat = Number(match[3]);
    if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
      throw new Error(`polygonPath is outside WGS84 at offset ${offset}`);
    }
    if (++pointCount > maxPointCount) {
      throw new Error(`zones exceed ${MAX_CONTROL_POINT_COUNT} points`);
    }

    ring.push(lng, lat);
    if (match[4]) {
      if (ring.length / 2 < MIN_RING_POINT_COUNT) {
        throw new Error(`polygonPath closes a line at offset ${offset}`);
      }
      rings.push(ring);
      ring = [];
    }
  } while (pointPattern.lastIndex < path.length);

  if (ring.length > 0) throw new Error("polygonPath does not end with Z");
  return rings;
}
