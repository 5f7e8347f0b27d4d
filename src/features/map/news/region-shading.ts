import type { ColorToken } from "@/theme/colors";

import { type ArticleCounts, SUDAN_CODE } from "./use-article-counts";

/** From no articles to the most. */
export const SHADES = ["map-0", "map-1", "map-2", "map-3", "map-4"] as const;

const EVEN_SHADE = "map-1";
const SUDAN_FILL = "amber-container";

type RegionFill = (typeof SHADES)[number] | typeof SUDAN_FILL;

/** The square root keeps quiet regions apart when one region dominates. */
export function createFillLookup(
  counts: ArticleCounts | undefined,
): (code: string) => RegionFill {
  const maxCount = Math.max(1, ...(counts?.values() ?? []));
  return (code) => {
    if (code === SUDAN_CODE) return SUDAN_FILL;
    if (!counts) return EVEN_SHADE;
    const count = counts.get(code) ?? 0;
    if (count === 0) return SHADES[0];
    const level = Math.round(Math.sqrt(count / maxCount) * (SHADES.length - 1));
    return SHADES[Math.max(1, level)]!;
  };
}

export function getTextColorOn(fill: RegionFill): ColorToken {
  if (fill === SUDAN_FILL) return "on-amber";
  return fill === "map-4" ? "on-primary" : "foreground";
}
