import { translate } from "@/i18n/translate";
import type { PrayerLocation } from "@/lib/prayer-times";
import { SUDAN_TIME_ZONE } from "@/lib/time-zones";

import { DIASPORA_CITIES } from "./diaspora-cities";
import { findState, getRegionName, SUDAN_STATES } from "./regions";
import { SUDAN_TOWNS } from "./towns";

export interface NamedPrayerLocation extends PrayerLocation {
  /** Stored in the settings. */
  id: string;
  kind: "state" | "town" | "city";
  nameAr: string;
  /** The town that lat and lng mark, which for a state is its capital. */
  townAr: string;
  /** The state of a state or town, or the country of a city abroad. */
  regionCode: string;
}

const STATES = SUDAN_STATES.map(
  ({ code, capitalAr, ...state }): NamedPrayerLocation => ({
    ...state,
    id: `state:${code}`,
    kind: "state",
    townAr: capitalAr,
    regionCode: code,
  }),
);

const TOWNS = SUDAN_TOWNS.filter(
  // A capital with its state's name would repeat the state's entry.
  ({ nameAr }) =>
    !STATES.some((state) => state.nameAr === nameAr && state.townAr === nameAr),
).map(({ id, nameAr, stateCode, lat, lng }): NamedPrayerLocation => ({
  id: `town:${id}`,
  kind: "town",
  nameAr,
  townAr: nameAr,
  regionCode: stateCode,
  lat,
  lng,
  timezone: SUDAN_TIME_ZONE,
}));

const CITIES = DIASPORA_CITIES.map(
  ({ id, countryCode, ...city }): NamedPrayerLocation => ({
    ...city,
    id: `city:${id}`,
    kind: "city",
    townAr: city.nameAr,
    regionCode: countryCode,
  }),
);

export const PRAYER_LOCATIONS = [...STATES, ...TOWNS, ...CITIES];

/** The location with locationId, else the reader's state. */
export function resolvePrayerLocation(
  locationId: string | undefined,
  stateCode: string,
): NamedPrayerLocation {
  return (
    PRAYER_LOCATIONS.find(({ id }) => id === locationId) ??
    STATES.find(({ regionCode }) => regionCode === stateCode) ??
    STATES[0]!
  );
}

/** What follows the name: «ولاية», «مدينة في نهر النيل» or a country. */
export function describePrayerLocation({
  kind,
  regionCode,
}: NamedPrayerLocation): string {
  if (kind === "state") return translate("services.prayers.picker.state");
  if (kind === "city") return getRegionName("country", regionCode) ?? "";
  return translate("services.prayers.picker.town", {
    state: findState(regionCode)?.nameAr ?? "",
  });
}
