import {
  type NamedPrayerLocation,
  resolvePrayerLocation,
} from "@/regions/prayer-locations";

import { useSetting } from "./use-settings";

export function usePrayerLocation(): NamedPrayerLocation {
  return resolvePrayerLocation(
    useSetting("prayerLocationId"),
    useSetting("stateCode"),
  );
}
