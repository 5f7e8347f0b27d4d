import { parseControlPath } from "@/api/parse-control-path";
import type { ControlLayer } from "@/api/resources/control-layer";
import { createRing, type Ring, sumSignedAreas } from "@/regions/geometry";
import { projectLatitude } from "@/regions/projection";

export interface ZoneGroup {
  partyIndex: number;
  rings: Ring[];
}

function projectRing(coordinates: number[]): Ring {
  const values = coordinates.slice();
  for (let index = 1; index < values.length; index += 2) {
    values[index] = projectLatitude(values[index]!);
  }
  return createRing(values);
}

function reverseRing({ values }: Ring): Ring {
  const reversedValues: number[] = [];
  for (let index = values.length - 2; index >= 0; index -= 2) {
    reversedValues.push(values[index]!, values[index + 1]!);
  }
  return createRing(reversedValues);
}

/** Winds every zone alike, or two that overlap in one path would cancel out. */
function projectZone(polygonPath: string): Ring[] {
  const rings = parseControlPath(polygonPath).map(projectRing);
  return sumSignedAreas(rings) < 0 ? rings.map(reverseRing) : rings;
}

/**
 * Groups consecutive zones of one party, so that each group is one native path
 * and a later zone, such as an enclave, still covers an earlier one.
 */
export function projectZones({ zones, parties }: ControlLayer): ZoneGroup[] {
  const partyIndexes = new Map(parties.map(({ id }, index) => [id, index]));
  const groups: ZoneGroup[] = [];
  for (const { partyId, polygonPath } of zones) {
    const partyIndex = partyIndexes.get(partyId)!;
    if (groups.at(-1)?.partyIndex !== partyIndex) {
      groups.push({ partyIndex, rings: [] });
    }
    for (const ring of projectZone(polygonPath))
      groups.at(-1)!.rings.push(ring);
  }
  return groups;
}
