import { I18n } from "i18n-js";

import { articleBodyStrings } from "./strings/article-body";
import {
  commonStrings,
  sectionStrings,
  statusStrings,
  tabStrings,
  timeStrings,
} from "./strings/common";
import { bulletinStrings, followingStrings, homeStrings } from "./strings/home";
import { listeningStrings } from "./strings/listening";
import { mapStrings } from "./strings/map";
import { downloadStrings, savedStrings } from "./strings/offline";
import { opinionStrings } from "./strings/opinion";
import { pushStrings } from "./strings/push";
import {
  articleStrings,
  breakingStrings,
  feedStrings,
} from "./strings/reading";
import { searchStrings } from "./strings/search";
import { servicesStrings } from "./strings/services";
import { settingsStrings } from "./strings/settings";
import { verifyStrings } from "./strings/verify";
import { videoStrings } from "./strings/video";

const ARABIC_STRINGS = {
  article: articleStrings,
  articleBody: articleBodyStrings,
  breaking: breakingStrings,
  bulletin: bulletinStrings,
  common: commonStrings,
  download: downloadStrings,
  feed: feedStrings,
  following: followingStrings,
  home: homeStrings,
  listening: listeningStrings,
  map: mapStrings,
  opinion: opinionStrings,
  push: pushStrings,
  saved: savedStrings,
  search: searchStrings,
  sections: sectionStrings,
  services: servicesStrings,
  settings: settingsStrings,
  status: statusStrings,
  tabs: tabStrings,
  time: timeStrings,
  verify: verifyStrings,
  video: videoStrings,
};

/** Dotted paths of the strings in Tree. A set of plural forms is one string. */
type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof ARABIC_STRINGS>;

/** The CLDR cardinal plural rule for Arabic. */
function getPluralCategory(count: number): string {
  const remainder = count % 100;
  if (count === 0) return "zero";
  if (count === 1) return "one";
  if (count === 2) return "two";
  if (remainder >= 3 && remainder <= 10) return "few";
  return remainder >= 11 ? "many" : "other";
}

const i18n = new I18n({}, { locale: "ar", defaultLocale: "ar" });
// The constructor would make a deep copy of every string at launch.
i18n.translations = { ar: ARABIC_STRINGS };
i18n.pluralization.register("ar", (_, count) => [
  getPluralCategory(count),
  "other",
]);

// i18n-js copies its options and walks the key on every call.
const constantStrings = new Map<TranslationKey, string>();

/** Returns the string at key. `values.count` selects its plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  if (values) return i18n.t(key, values);
  const text: string = constantStrings.get(key) ?? i18n.t(key);
  constantStrings.set(key, text);
  return text;
}
