import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Message } from "@/components/layout/message-view";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useIsOnline } from "@/hooks/use-device-status";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";
import {
  clearRecentSearches,
  removeRecentSearch,
} from "@/stores/recent-searches-store";

import { ArchiveFailureNotice } from "./archive-failure-notice";
import { SectionSuggestions } from "./suggestion-chips";

interface SearchStartViewProps {
  onSelectQuery: (query: string) => void;
}

function RecentSearches({ onSelectQuery }: SearchStartViewProps): ReactElement {
  const { recentSearches } = useRuntime();
  const { searches } = useStore(recentSearches);

  if (searches.length === 0) {
    return (
      <Message
        icon="search"
        title={translate("search.startTitle")}
        message={translate("search.startMessage")}
      />
    );
  }
  return (
    <>
      <View className="flex-row items-center">
        <Text role="heading" variant="label" className="flex-1 px-1">
          {translate("search.recent")}
        </Text>
        <Button
          variant="plain"
          size="compact"
          label={translate("search.clearRecent")}
          onPress={() => clearRecentSearches(recentSearches)}
        />
      </View>
      <RowGroup>
        {searches.map(({ query }) => (
          <View key={query} className="flex-row items-center pe-1">
            <Touchable
              label={query}
              onPress={() => onSelectQuery(query)}
              className="flex-1 flex-row items-center gap-3 py-3 ps-4"
            >
              <Icon icon="clock" color="muted" size={18} />
              <Text variant="input" numberOfLines={1} className="flex-1">
                {query}
              </Text>
            </Touchable>
            <IconButton
              icon="x"
              color="muted"
              label={translate("search.removeRecent", { query })}
              onPress={() => removeRecentSearch(recentSearches, query)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

/** What Search shows until there is a valid query. */
export function SearchStartView(props: SearchStartViewProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ScreenScrollView>
      {!isOnline && <ArchiveFailureNotice failure="connection" />}
      {/* Stops the message from pushing the sections under the keyboard. */}
      <View>
        <RecentSearches {...props} />
      </View>
      <SectionSuggestions />
    </ScreenScrollView>
  );
}
