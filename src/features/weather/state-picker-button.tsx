import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { StatePickerSheet } from "@/components/preferences/state-picker-sheet";
import { DropdownButton } from "@/components/ui/dropdown-button";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { translate } from "@/i18n/translate";

export function StatePickerButton(): ReactElement {
  const { nameAr } = useSelectedSudanState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row">
      <DropdownButton
        label={translate("services.state")}
        value={nameAr}
        icon="map-pin"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StatePickerSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
