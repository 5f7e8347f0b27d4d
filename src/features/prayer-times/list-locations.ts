import {
  describePrayerLocation,
  type NamedPrayerLocation,
  PRAYER_LOCATIONS,
} from "@/regions/prayer-locations";
import { getRegionAliases, getSearchKey } from "@/regions/region-search";

export type LocationGroup = "sudan" | "abroad";

const SUGGESTION_COUNTS = { sudan: 2, abroad: 3 };
const SUGGESTED_CITY_IDS = ["city:cairo", "city:riyadh", "city:dubai"];

export function listGroup(group: LocationGroup): NamedPrayerLocation[] {
  return PRAYER_LOCATIONS.filter(
    ({ kind }) => (kind === "city") === (group === "abroad"),
  );
}

/** The selected location, the reader's state with its towns, and major cities. */
export function suggestLocations(
  group: LocationGroup,
  selectedLocation: NamedPrayerLocation,
  stateCode: string,
): NamedPrayerLocation[] {
  const locations = listGroup(group);
  const candidates = locations.filter(({ id, regionCode }) =>
    group === "sudan"
      ? regionCode === stateCode
      : SUGGESTED_CITY_IDS.includes(id),
  );
  if (locations.includes(selectedLocation))
    candidates.unshift(selectedLocation);
  return [...new Set(candidates)].slice(0, SUGGESTION_COUNTS[group]);
}

/** The locations whose name, state or country contains each word of query. */
export function searchGroup(
  group: LocationGroup,
  query: string,
): NamedPrayerLocation[] {
  const words = query.split(/[\s,،]+/).map(getSearchKey);
  return listGroup(group).filter((location) => {
    const keys = [
      location.nameAr,
      describePrayerLocation(location),
      ...(group === "abroad"
        ? getRegionAliases("country", location.regionCode)
        : []),
    ].map(getSearchKey);
    return words.every((word) => keys.some((key) => key.includes(word)));
  });
}
