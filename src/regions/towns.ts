import townRecords from "./generated/towns.json";
import type { Coordinates } from "./projection";

export interface Town extends Coordinates {
  /** Stable across releases, so it can be stored. */
  id: string;
  nameAr: string;
  stateCode: string;
}

type TownRecord = [
  id: string,
  nameAr: string,
  stateCode: string,
  lat: number,
  lng: number,
];

/** The 18 state capitals, then the other towns by importance. */
export const SUDAN_TOWNS: Town[] = (townRecords as TownRecord[]).map(
  ([id, nameAr, stateCode, lat, lng]) => ({ id, nameAr, stateCode, lat, lng }),
);
