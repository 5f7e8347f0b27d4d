import { translate } from "@/i18n/translate";
import { NEWS_SECTIONS } from "@/lib/sections";

/** The chips that filter by section. undefined is "All". */
export const SECTION_OPTIONS = [
  { value: undefined, label: translate("common.all") },
  ...NEWS_SECTIONS.map((section) => ({
    value: section,
    label: translate(`sections.${section}`),
  })),
];
