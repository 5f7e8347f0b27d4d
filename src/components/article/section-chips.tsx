import type { ReactElement } from "react";

import { ChipRow } from "@/components/ui/chip-row";
import { translate } from "@/i18n/translate";
import { NEWS_SECTIONS, type Section } from "@/lib/sections";

export const SECTION_OPTIONS = [
  { value: undefined, label: translate("common.all") },
  ...NEWS_SECTIONS.map((section) => ({
    value: section,
    label: translate(`sections.${section}`),
  })),
];

interface SectionChipsProps {
  /** undefined selects "All". */
  section: Section | undefined;
  onSelect: (section: Section | undefined) => void;
}

export function SectionChips({
  section,
  onSelect,
}: SectionChipsProps): ReactElement {
  return (
    <ChipRow
      options={SECTION_OPTIONS}
      selectedValue={section}
      onSelect={onSelect}
    />
  );
}
