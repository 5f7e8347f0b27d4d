import { normalizeArabic } from "@/lib/normalize-arabic";

import type { RegionKind } from "./regions";

/** Model-written everyday names and spellings, by region code. */
const ALIASES: Record<RegionKind, Record<string, string[]>> = {
  state: {
    KH: ["الخرطوم بحري"],
    NW: ["بحر أبيض"],
  },
  country: {
    AE: ["الإمارات العربية المتحدة"],
    AU: ["أوستراليا"],
    CD: ["الكنغو", "زائير"],
    CF: ["جمهورية أفريقيا الوسطى"],
    CG: ["الكنغو"],
    CI: ["كوت ديفوار"],
    EG: ["جمهورية مصر العربية"],
    ER: ["إرتريا", "إرتيريا", "إريتيريا"],
    ET: ["الحبشة", "أثيوبية"],
    GB: [
      "إنجلترا",
      "إنكلترا",
      "إنقلترا",
      "المملكة المتحدة",
      "اسكتلندا",
      "ويلز",
    ],
    IE: ["إرلندا"],
    MM: ["بورما"],
    OM: ["سلطنة عمان"],
    RW: ["روندا"],
    SA: ["المملكة العربية السعودية"],
    SS: ["الجنوب"],
    SY: ["سورية"],
    TD: ["شاد"],
    UG: ["يوغندا", "يوغاندا", "أوغاندا"],
    US: ["أمريكا", "أميركا", "الولايات المتحدة الأمريكية"],
  },
};

export function getRegionAliases(kind: RegionKind, code: string): string[] {
  return ALIASES[kind][code] ?? [];
}

/** «أم درمان» and «امدرمان» have the same key, and punctuation is ignored. */
export function getSearchKey(text: string): string {
  return normalizeArabic(text).replace(/[\s.,،؟?!"«»-]/g, "");
}
