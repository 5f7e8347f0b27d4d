import countryNames from "./generated/country-names.json";
import states from "./generated/states.json";

export type RegionKind = "state" | "country";

export interface SudanState {
  code: string;
  nameAr: string;
  capitalAr: string;
  /** The capital's coordinates. */
  lat: number;
  lng: number;
  timezone: string;
}

export const SUDAN_STATES: SudanState[] = states;

export const COUNTRY_NAMES: Record<string, string> = countryNames;

export function findState(code: string): SudanState | undefined {
  return SUDAN_STATES.find((state) => state.code === code);
}

/** State and country codes collide, so a region needs both kind and code. */
export function getRegionName(
  kind: RegionKind,
  code: string,
): string | undefined {
  return kind === "state" ? findState(code)?.nameAr : COUNTRY_NAMES[code];
}

/** A state's full name, such as «ولاية الجزيرة», from its nameAr. */
export function formatStateName(nameAr: string): string {
  // This name alone is an adjective, so the noun before it takes the article.
  return `${nameAr === "الشمالية" ? "الولاية" : "ولاية"} ${nameAr}`;
}
