import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { translate } from "@/i18n/translate";
import { normalizeArabic } from "@/lib/normalize-arabic";

import { BottomSheet } from "./bottom-sheet";
import { Icon } from "./icon";
import { RowGroup } from "./row-group";
import { SearchField } from "./search-field";
import { Text } from "./text";
import { Touchable } from "./touchable";

// One letter would match most of a long list.
const MIN_SEARCH_LENGTH = 2;

interface OptionSheetProps<Value> {
  title: string;
  options: {
    value: Value;
    label: string;
    detail?: string;
    /** Listed only when the search matches it, which keeps a long list short. */
    isSearchOnly?: boolean;
  }[];
  selectedValue?: Value;
  /** When set, a field with this label filters by label and detail. */
  searchLabel?: string;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  searchLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeArabic(query).trim();
  const matches = options.filter(({ label, detail = "", isSearchOnly }) =>
    isSearchOnly && normalizedQuery.length < MIN_SEARCH_LENGTH
      ? false
      : normalizeArabic(`${label} ${detail}`).includes(normalizedQuery),
  );

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isExpanded={searchLabel !== undefined}
      header={
        searchLabel && (
          <SearchField
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <RowGroup>
        {matches.map(({ value, label, detail }) => (
          <Touchable
            key={value}
            label={label}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
            className="flex-row items-center gap-3 px-4 py-3"
          >
            <Text
              variant="label"
              color={value === selectedValue ? "primary" : "foreground"}
              className="flex-1"
            >
              {label}
            </Text>
            {detail ? (
              <Text variant="caption" color="muted" className="max-w-[45%]">
                {detail}
              </Text>
            ) : null}
            <View className="w-5">
              {value === selectedValue && <Icon icon="check" color="primary" />}
            </View>
          </Touchable>
        ))}
      </RowGroup>
      {matches.length === 0 && (
        <Text color="muted" align="center" className="py-8">
          {translate("common.noMatches")}
        </Text>
      )}
    </BottomSheet>
  );
}
