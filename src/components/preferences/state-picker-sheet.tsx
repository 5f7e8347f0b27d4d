import type { ReactElement } from "react";

import { OptionSheet } from "@/components/ui/option-sheet";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";
import { SUDAN_STATES } from "@/regions/regions";

export function StatePickerSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const stateCode = useSetting("stateCode");
  const updateSettings = useUpdateSettings();

  return (
    <OptionSheet
      title={translate("common.chooseState")}
      searchLabel={translate("common.searchStates")}
      options={SUDAN_STATES.map(({ code, nameAr, capitalAr }) => ({
        value: code,
        label: nameAr,
        detail: capitalAr === nameAr ? undefined : capitalAr,
      }))}
      selectedValue={stateCode}
      onSelect={(code) => updateSettings({ stateCode: code })}
      onClose={onClose}
    />
  );
}
