import { DIASPORA_CITIES } from "@/regions/diaspora-cities";
import { getRegionAliases, getSearchKey } from "@/regions/region-search";
import { getRegionName, type RegionKind } from "@/regions/regions";
import { SUDAN_TOWNS } from "@/regions/towns";

/** «ولاية» or «الولاية», as getSearchKey writes it. */
const STATE_PREFIX = /^(ال)?ولايه/;

interface RegionMatch {
  code: string;
  /** The town or alias that matched, when the region's own name did not. */
  matchedName?: string;
}

function listTowns(kind: RegionKind, code: string): { nameAr: string }[] {
  return kind === "state"
    ? SUDAN_TOWNS.filter(({ stateCode }) => stateCode === code)
    : DIASPORA_CITIES.filter(({ countryCode }) => countryCode === code);
}

/**
 * Returns a search of the regions in codes. It lists those whose own name
 * matches first, and otherwise keeps the order of codes.
 */
export function createRegionSearch(
  kind: RegionKind,
  codes: string[],
): (query: string) => RegionMatch[] {
  const entries = codes.map((code) => {
    const name = getRegionName(kind, code)!;
    return {
      code,
      key: getSearchKey(name),
      otherNames: [
        ...listTowns(kind, code).map(({ nameAr }) => nameAr),
        ...getRegionAliases(kind, code),
      ].map((otherName) => ({ otherName, key: getSearchKey(otherName) })),
    };
  });

  return (query) => {
    const queryKey = getSearchKey(query).replace(STATE_PREFIX, "");
    const nameMatches: RegionMatch[] = [];
    const otherMatches: RegionMatch[] = [];
    for (const { code, key, otherNames } of entries) {
      if (key.includes(queryKey)) {
        nameMatches.push({ code });
        continue;
      }
      const match = otherNames.find((other) => other.key.includes(queryKey));
      if (match) otherMatches.push({ code, matchedName: match.otherName });
    }
    return [...nameMatches, ...otherMatches];
  };
}
