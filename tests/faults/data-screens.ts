import { LEAD_TITLE } from "../support/reader-actions";

/**
 * Every screen that loads from the content API. `route` holds the arguments of
 * launchScreen, `call` names its fault switch, and `cacheKey` its storage key. A
 * screen with `isSingleRecord` is rejected whole when any part of it is malformed.
 */
export const DATA_SCREENS = [
  {
    name: "Home",
    route: ["Home"],
    call: "articles",
    cacheKey: "responses//articles",
    content: LEAD_TITLE,
    emptyTitle: "لا توجد أخبار هنا بعد",
  },
  {
    name: "Article",
    route: ["Article", { articleId: "a-1001" }],
    call: "article",
    cacheKey: "articles/a-1001",
    content: /^افتُتح صباح اليوم/,
    isSingleRecord: true,
  },
  {
    name: "Region news",
    route: ["RegionArticles", { kind: "state", code: "KH" }],
    call: "articles",
    cacheKey: "responses//articles?stateCode=KH",
    content: /^التيار الكهربائي يعود/,
    emptyTitle: "لا توجد أخبار لهذه المنطقة بعد",
  },
  {
    name: "Control map",
    route: ["ControlMap"],
    call: "control-layer",
    cacheKey: "responses//control-layer",
    content: "الطرف أ",
    emptyTitle: "لا توجد خريطة سيطرة منشورة",
    isSingleRecord: true,
  },
  {
    name: "Opinion",
    route: ["Opinion"],
    call: "articles",
    cacheKey: "responses//articles?section=opinion",
    content: /^ماذا نقول لأطفال/,
    emptyTitle: "لا توجد مقالات بعد",
  },
  {
    name: "Video",
    route: ["Video"],
    call: "videos",
    cacheKey: "responses//videos",
    content: /^صباح في جزيرة توتي/,
    emptyTitle: "لا توجد مقاطع بعد",
  },
  {
    name: "Search",
    // A column, so that Home's cached headlines cannot supply the match.
    route: ["Search", { query: "لأطفال" }],
    call: "search",
    content: /^ماذا نقول لأطفال/,
    emptyTitle: "لا توجد نتائج",
    connectionTitle: "البحث في الأرشيف يحتاج إلى اتصال",
  },
  {
    name: "Currency",
    route: ["Currency"],
    call: "rates",
    cacheKey: "responses//rates",
    content: "ريال سعودي",
    emptyTitle: "لم تُنشر أسعار العملات بعد",
  },
  {
    name: "Weather",
    route: ["Weather"],
    call: "weather",
    cacheKey: "responses//weather",
    content: "بقية الولايات",
    emptyTitle: "لم تُنشر حالة الطقس بعد",
  },
  {
    name: "Matches",
    route: ["Matches"],
    call: "matches",
    cacheKey: "responses//matches",
    content: "المواعيد بتوقيت هاتفك.",
    emptyTitle: "لا توجد مباريات قادمة",
  },
  {
    name: "BBAN",
    route: ["Bban"],
    call: "bank-formats",
    cacheKey: "responses//bank-formats",
    content: /^يُحسب الرقم على هاتفك/,
    emptyTitle: "لم تُنشر قائمة البنوك بعد",
  },
];
