import { removeInvisibleMarks } from "@/lib/bidi";
import { normalizeArabic } from "@/lib/normalize-arabic";
import countryNames from "@/regions/generated/country-names.json";
import { type RegionKind, SUDAN_STATES } from "@/regions/regions";

export interface Region {
  kind: RegionKind;
  code: string;
}

/** Normalised words that do not change a subject, as in «أخبار الرياضة». */
const FILLER_WORDS = new Set(["اخبار", "خبر", "ولايه", "news", "ar"]);

/** Common names of countries, beside the ones on the map. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["الإمارات العربية المتحدة"],
  GB: ["المملكة المتحدة"],
  SA: ["المملكة العربية السعودية"],
  US: ["أمريكا", "أميركا", "الولايات المتحدة الأمريكية"],
};

const BREAKING_NAMES = new Set(["عاجل", "عاجله"]);

/** Maps names and slugs that differ in «ال», hamza or case to one form. */
export function normalizeTermName(name: string): string {
  const words = normalizeArabic(removeInvisibleMarks(name))
    .replace(/ؤ/g, "و")
    .replace(/ئ/g, "ي")
    .replace(/[ء#]/g, "")
    .split(/[\s_-]+/)
    .map((word) => word.replace(/^(ال)+/, ""))
    .filter(Boolean);
  const subjectWords = words.filter((word) => !FILLER_WORDS.has(word));
  return (subjectWords.length > 0 ? subjectWords : words).join(" ");
}

export function isBreakingName(name: string): boolean {
  return BREAKING_NAMES.has(normalizeTermName(name));
}

let regionsByName: Map<string, Region> | undefined;

function indexRegions(): Map<string, Region> {
  const index = new Map<string, Region>();
  for (const [code, name] of Object.entries(countryNames)) {
    // Every post is about Sudan, which is no community abroad.
    if (code === "SD") continue;
    for (const spelling of [name, ...(COUNTRY_ALIASES[code] ?? [])])
      index.set(normalizeTermName(spelling), { kind: "country", code });
  }
  for (const { code, nameAr } of SUDAN_STATES)
    index.set(normalizeTermName(nameAr), { kind: "state", code });
  return index;
}

/** The state or country that a category's or tag's name denotes. */
export function findNamedRegion(name: string): Region | undefined {
  regionsByName ??= indexRegions();
  return regionsByName.get(normalizeTermName(name));
}

export function isRegionName(name: string, { kind, code }: Region): boolean {
  const region = findNamedRegion(name);
  return region?.kind === kind && region.code === code;
}
