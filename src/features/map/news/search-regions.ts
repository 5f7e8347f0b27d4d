import { normalizeArabic } from "@/lib/normalize-arabic";
import { getRegionName, type RegionKind } from "@/regions/regions";
import { SUDAN_TOWNS } from "@/regions/towns";

/** Model-written everyday names and spellings, by region code. */
const ALIASES: Record<RegionKind, Record<string, string[]>> = {
  state: {
    KH: ["الخرطوم بحري"],
    NW: ["بحر أبيض"],
  },
  country: {
    AE: ["الإمارات العربية المتحدة", "دبي", "أبوظبي", "الشارقة"],
    AU: ["أوستراليا"],
    CD: ["الكنغو", "زائير"],
    CF: ["جمهورية أفريقيا الوسطى"],
    CG: ["الكنغو"],
    CI: ["كوت ديفوار"],
    EG: ["جمهورية مصر العربية", "القاهرة"],
    ER: ["إرتريا", "إرتيريا", "إريتيريا"],
    ET: ["الحبشة", "أثيوبية"],
    GB: [
      "إنجلترا",
      "إنكلترا",
      "إنقلترا",
      "المملكة المتحدة",
      "اسكتلندا",
      "ويلز",
      "لندن",
    ],
    IE: ["إرلندا"],
    MM: ["بورما"],
    OM: ["سلطنة عمان"],
    QA: ["الدوحة"],
    RW: ["روندا"],
    SA: ["المملكة العربية السعودية", "الرياض", "جدة"],
    SS: ["الجنوب", "جوبا"],
    SY: ["سورية"],
    TD: ["شاد", "أنجمينا"],
    UG: ["يوغندا", "يوغاندا", "أوغاندا", "كمبالا"],
    US: ["أمريكا", "أميركا", "الولايات المتحدة الأمريكية"],
  },
};

/** «ولاية» or «الولاية», as getSearchKey writes it. */
const STATE_PREFIX = /^(ال)?ولايه/;

interface RegionMatch {
  code: string;
  /** The town or alias that matched, when the region's own name did not. */
  matchedName?: string;
}

/** «أم درمان» and «امدرمان» have the same key, and punctuation is ignored. */
function getSearchKey(text: string): string {
  return normalizeArabic(text).replace(/[\s.,،؟?!"«»-]/g, "");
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
    const towns =
      kind === "state"
        ? SUDAN_TOWNS.filter(({ stateCode }) => stateCode === code)
        : [];
    return {
      code,
      key: getSearchKey(name),
      otherNames: [
        ...towns.map(({ nameAr }) => nameAr),
        ...(ALIASES[kind][code] ?? []),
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
