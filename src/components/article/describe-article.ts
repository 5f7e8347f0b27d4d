import type { ArticleSummary } from "@/api/resources/articles";
import { translate } from "@/i18n/translate";
import { SECTIONS } from "@/lib/sections";
import { getRegionName } from "@/regions/regions";

const SECTION_NAMES = new Map(
  SECTIONS.map((section) => [section, translate(`sections.${section}`)]),
);

export function getSectionName({
  section,
}: ArticleSummary): string | undefined {
  return section && SECTION_NAMES.get(section);
}

/** A column's writer, or the state or foreign country of a news article. */
export function getOriginName({
  section,
  authorName,
  stateCode,
  countryCode,
}: ArticleSummary): string | undefined {
  if (section === "opinion") return authorName;
  if (stateCode) return getRegionName("state", stateCode);
  return countryCode && countryCode !== "SD"
    ? getRegionName("country", countryCode)
    : undefined;
}
