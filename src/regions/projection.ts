/** A position in map units. x grows to the east and y to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along the equator. */
const KILOMETERS_PER_DEGREE = 111.32;

/** The Miller cylindrical projection. One map unit is a degree of longitude. */
export function projectLatitude(lat: number): number {
  const angle = Math.PI / 4 + 0.4 * lat * RADIANS_PER_DEGREE;
  return (-1.25 * Math.log(Math.tan(angle))) / RADIANS_PER_DEGREE;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return { x: lng, y: projectLatitude(lat) };
}

/** The ground length of one map unit along the parallel at y. */
export function getKilometersPerUnit(y: number): number {
  const angle = Math.atan(Math.exp((-y * RADIANS_PER_DEGREE) / 1.25));
  return KILOMETERS_PER_DEGREE * Math.cos((angle - Math.PI / 4) / 0.4);
}
