import type { ReactElement } from "react";
import { View } from "react-native";

import { translate } from "@/i18n/translate";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-full border border-control-border bg-surface ps-4">
      <Icon icon="search" color="muted" size={18} />
      <TextInput
        placeholder={props.label}
        returnKeyType="search"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-1"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="x"
          color="muted"
          label={translate("common.clearText")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
