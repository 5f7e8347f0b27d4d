import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { translate } from "@/i18n/translate";

export function HeaderActions({
  hasSavedAction = false,
}: {
  hasSavedAction?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row rounded-full bg-blue-container px-0.5">
      <IconButton
        icon="search"
        color="on-blue"
        label={translate("common.search")}
        onPress={() => navigation.navigate("Search")}
      />
      {hasSavedAction && (
        <IconButton
          icon="bookmark"
          color="on-blue"
          label={translate("saved.title")}
          onPress={() => navigation.navigate("SavedArticles")}
        />
      )}
      <IconButton
        icon="settings"
        color="on-blue"
        label={translate("common.settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}
