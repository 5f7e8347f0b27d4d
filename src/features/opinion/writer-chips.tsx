import { memo, type ReactElement, useState } from "react";

import type { Writer } from "@/api/resources/writers";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { translate } from "@/i18n/translate";

const MAX_CHIP_COUNT = 8;

interface WriterChipsProps {
  writers: Writer[] | undefined;
  selectedWriter: Writer | undefined;
  onSelect: (writerId: string | undefined) => void;
}

/** The first writers and the selected one. A sheet with a search lists them all. */
export const WriterChips = memo(function WriterChips({
  writers = [],
  selectedWriter,
  onSelect,
}: WriterChipsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownWriters = writers.filter(
    (writer, index) => index < MAX_CHIP_COUNT || writer === selectedWriter,
  );

  return (
    <>
      <ChipRow
        options={[
          { value: undefined, label: translate("opinion.allWriters") },
          ...shownWriters.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={selectedWriter?.id}
        onSelect={onSelect}
      >
        {writers.length > MAX_CHIP_COUNT && (
          <Chip
            label={translate("opinion.moreWriters")}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet
          title={translate("opinion.writerTitle")}
          searchLabel={translate("opinion.searchWriters")}
          options={writers.map(({ id, name, columnTitle }) => ({
            value: id,
            label: name,
            detail: columnTitle,
          }))}
          selectedValue={selectedWriter?.id}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
