import { normalizeArabic } from "@/lib/normalize-arabic";
import {
  describePrayerLocation,
  type NamedPrayerLocation,
  PRAYER_LOCATIONS,
} from "@/regions/prayer-locations";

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

// Names such as «أم درمان» and «أبوظبي» are written with and without a space.
function normalizeName(text: string): string {
  return normalizeArabic(text).replace(/\s/g, "");
}

/** The locations whose name, state or country contains each word of query. */
export function searchGroup(
  group: LocationGroup,
  query: string,
): NamedPrayerLocation[] {
  const words = query.split(/[\s,،]+/).map(normalizeName);
  return listGroup(group).filter((location) => {
    const text = normalizeName(
      `${location.nameAr}،${describePrayerLocation(location)}`,
    );
    return words.every((word) => text.includes(word));
  });
}
