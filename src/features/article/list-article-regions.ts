import type { ArticleSummary } from "@/api/resources/articles";
import { getRegionName, type RegionKind } from "@/regions/regions";

interface ArticleRegion {
  kind: RegionKind;
  code: string;
  name: string;
}

/** The known state and the country abroad that an article is tagged with. */
export function listArticleRegions({
  stateCode,
  countryCode,
}: ArticleSummary): ArticleRegion[] {
  const codes = [
    ["state", stateCode],
    ["country", countryCode === "SD" ? undefined : countryCode],
  ] as const;

  return codes.flatMap(([kind, code]) => {
    const name = code && getRegionName(kind, code);
    return name ? { kind, code, name } : [];
  });
}
