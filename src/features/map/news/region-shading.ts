import type { MapLabel } from "@/regions/map-label";

import type { LabelColors } from "../canvas/map-labels";
import { type ArticleCounts, SUDAN_CODE } from "./use-article-counts";

/** From no articles to the most. */
export const SHADES = ["map-0", "map-1", "map-2", "map-3", "map-4"] as const;

const EVEN_SHADE = "map-1";
export const SUDAN_FILL = "amber-container";

export type RegionFill = (typeof SHADES)[number] | typeof SUDAN_FILL;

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

export function getRegionLabelColors(
  { style, leader }: MapLabel,
  fill: RegionFill,
): LabelColors {
  if (style === "callout") return { color: "surface", fill: "foreground" };
  if (leader) return { color: "foreground", fill: "surface" };
  if (fill === SUDAN_FILL) return { color: "on-amber", fill };
  return { color: fill === "map-4" ? "on-primary" : "foreground", fill };
}
