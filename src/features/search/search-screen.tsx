import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { FieldError } from "@/components/ui/field-error";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";
import type { ScreenProps } from "@/lib/routes";

import { MAX_QUERY_LENGTH, parseQuery } from "./parse-query";
import { createSearchIndex } from "./search-index";
import { SearchResults } from "./search-results";
import { SearchStartView } from "./search-start-view";
import { useRecordSearch } from "./use-record-search";
import { useSearchInput } from "./use-search-input";

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  const routeQuery = route.params?.query ?? "";
  const input = useSearchInput(routeQuery);
  const [submitCount, setSubmitCount] = useState(0);
  // Created here, so that it outlives each query.
  const [searchIndex] = useState(createSearchIndex);
  const recordSearch = useRecordSearch();

  // Tapping the same tag again returns to this screen with new params.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    input.applyText(routeQuery);
  }

  function submitText(text: string): void {
    const { query, status } = parseQuery(text);
    if (status !== "valid") return;
    input.applyText(text);
    setSubmitCount(submitCount + 1);
    recordSearch(query);
    Keyboard.dismiss();
  }

  return (
    <Screen>
      <ScreenHeader>
        <View className="flex-1">
          <SearchField
            label={translate("search.fieldLabel")}
            value={input.text}
            autoFocus={routeQuery === ""}
            autoCapitalize="none"
            submitBehavior="submit"
            onChangeText={input.changeText}
            onSubmitEditing={() => submitText(input.text)}
          />
        </View>
      </ScreenHeader>
      {input.status === "tooShort" && (
        <Text variant="caption" color="muted" className="px-5 pb-2">
          {translate("search.tooShort")}
        </Text>
      )}
      {input.status === "tooLong" && (
        <View className="px-5 pb-2">
          <FieldError
            message={translate("search.tooLong", {
              maxLength: MAX_QUERY_LENGTH,
            })}
          />
        </View>
      )}
      {input.query === null ? (
        <SearchStartView onSelectQuery={submitText} />
      ) : (
        <SearchResults
          query={input.query}
          searchIndex={searchIndex}
          submitCount={submitCount}
          onSelectWord={input.applyText}
        />
      )}
    </Screen>
  );
}
