import type { ReactElement } from "react";
import { View } from "react-native";

import type { SearchFilter } from "@/api/resources/search";
import { Message } from "@/components/layout/message-view";
import { Chip } from "@/components/ui/chip";
import { translate } from "@/i18n/translate";

import { listSingleWordQueries } from "./match-words";
import { ChipGroup, SectionSuggestions } from "./suggestion-chips";

const MAX_WORD_SUGGESTION_COUNT = 8;

export interface SearchFilterProps {
  filter: SearchFilter;
  onRemoveSection: () => void;
  onSelectWord: (word: string) => void;
}

interface NoResultsProps extends SearchFilterProps {
  title: string;
  /** Shown when no section is selected. */
  message: string;
}

/** Suggests wider searches: every section, single words, or browsing. */
export function NoResults({
  title,
  message,
  filter: { query, section },
  onRemoveSection,
  onSelectWord,
}: NoResultsProps): ReactElement {
  const words = listSingleWordQueries(query).slice(
    0,
    MAX_WORD_SUGGESTION_COUNT,
  );

  return (
    <View className="gap-2.5">
      <Message
        icon="search-x"
        title={title}
        message={
          section
            ? translate("search.emptySectionMessage", {
                section: translate(`sections.${section}`),
              })
            : message
        }
        action={
          section && {
            label: translate("search.removeFilter"),
            onPress: onRemoveSection,
          }
        }
      />
      {words.length > 0 && (
        <ChipGroup title={translate("search.trySingleWord")}>
          {words.map((word) => (
            <Chip key={word} label={word} onPress={() => onSelectWord(word)} />
          ))}
        </ChipGroup>
      )}
      <SectionSuggestions />
    </View>
  );
}
