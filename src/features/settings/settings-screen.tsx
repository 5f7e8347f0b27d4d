import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { StatePickerSheet } from "@/components/preferences/state-picker-sheet";
import { TextSizeCard } from "@/components/preferences/text-size-card";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useRuntime } from "@/hooks/use-runtime";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { translate } from "@/i18n/translate";

import { ClearCacheRow } from "./clear-cache-row";
import { NotificationsRow } from "./notifications-row";
import { ThemeCard } from "./theme-card";
import { useEraseData } from "./use-erase-data";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { availableFeatures } = useRuntime();
  const isDataSaverEnabled = useSetting("isDataSaverEnabled");
  const updateSettings = useUpdateSettings();
  const selectedState = useSelectedSudanState();
  const eraseData = useEraseData();
  const [openSheet, setOpenSheet] = useState<"state" | "erase" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader title={translate("common.settings")} />
      <ScreenScrollView>
        <ThemeCard />
        <TextSizeCard />
        <RowGroup>
          {availableFeatures.push && <NotificationsRow />}
          <ListRow
            icon="image-off"
            accent="green"
            title={translate("settings.dataSaver.title")}
            subtitle={translate("settings.dataSaver.subtitle")}
            isChecked={isDataSaverEnabled}
            onPress={() =>
              updateSettings({ isDataSaverEnabled: !isDataSaverEnabled })
            }
          />
          <ListRow
            icon="map-pin"
            accent="amber"
            title={translate("settings.state")}
            subtitle={selectedState.nameAr}
            onPress={() => setOpenSheet("state")}
          />
        </RowGroup>
        <RowGroup>
          <ClearCacheRow />
          <ListRow
            icon="trash"
            accent="red"
            title={translate("settings.erase.title")}
            onPress={() => setOpenSheet("erase")}
          />
          <ListRow
            icon="info"
            accent="blue"
            title={translate("settings.about.title")}
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </ScreenScrollView>
      {openSheet === "state" && <StatePickerSheet onClose={closeSheet} />}
      {openSheet === "erase" && (
        <ConfirmationSheet
          title={translate("settings.erase.question")}
          message={translate(
            availableFeatures.verify
              ? "settings.erase.message"
              : "settings.erase.newsOnlyMessage",
          )}
          confirmLabel={translate("settings.erase.confirm")}
          onConfirm={eraseData}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
