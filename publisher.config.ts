// Everything that makes this one publisher's app. Both the native build and the
// JavaScript bundle read this file, so it imports types only.

import type { CategoryMapping } from "./src/api/wordpress/categories";

interface PublisherConfig {
  /** Shown under the icon, in the masthead and in shared text. */
  name: string;
  /** The Android package and iOS bundle id. The stores never allow a change. */
  applicationId: string;
  /** In lower case. `<linkScheme>://article/<id>` opens an article. */
  linkScheme: string;
  /** Shown in About. The stores require it. */
  contactEmail?: `${string}@${string}`;
  /** Shown in About. The stores require it. */
  privacyPolicyUrl?: `https://${string}`;
  /**
   * The names or slugs of the WordPress categories in each section. Child
   * categories follow their parent. Matching ignores «ال», hamza, case, and the
   * words «أخبار» and "news".
   */
  categories: CategoryMapping;
}

export const PUBLISHER: PublisherConfig = {
  name: "المقرن",
  applicationId: "news.mogran.app",
  linkScheme: "mogran",
  categories: {
    politics: ["سياسة", "سياسية", "سياسي", "politics", "political"],
    economy: [
      "اقتصاد",
      "اقتصادية",
      "مال وأعمال",
      "economy",
      "economics",
      "business",
    ],
    sports: ["رياضة", "رياضية", "sport", "sports"],
    incidents: [
      "حوادث",
      "جريمة",
      "حوادث وقضايا",
      "incidents",
      "accidents",
      "crime",
    ],
    health: ["صحة", "طب وصحة", "health"],
    culture: [
      "ثقافة",
      "ثقافية",
      "فن",
      "فنون",
      "ثقافة وفنون",
      "culture",
      "arts",
    ],
    society: ["مجتمع", "اجتماعية", "society", "social"],
    technology: ["تقنية", "تكنولوجيا", "علوم وتكنولوجيا", "technology", "tech"],
    opinion: [
      "رأي",
      "آراء",
      "مقالات",
      "أعمدة",
      "منبر الرأي",
      "مقالات الرأي",
      "آراء ومقالات",
      "أعمدة ومقالات",
      "opinion",
      "opinions",
      "columns",
      "columns articles",
    ],
  },
};
