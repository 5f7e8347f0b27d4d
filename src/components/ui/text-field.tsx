import { cx } from "class-variance-authority";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { FieldError } from "./field-error";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

interface TextFieldProps extends TextInputProps {
  /** Shown opposite the label, such as a counter or the word "optional". */
  annotation?: string;
  hint?: string;
  error?: string;
  /** Shown inside the frame, after the text. */
  accessory?: ReactNode;
}

export function TextField({
  annotation,
  hint,
  error,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused
    ? "border-primary"
    : "border-control-border";

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyBold" className="flex-1">
          {inputProps.label}
        </Text>
        {annotation ? (
          <Text variant="caption" color="muted">
            {annotation}
          </Text>
        ) : null}
      </View>
      <View
        className={cx(
          "flex-row items-center rounded-control border bg-surface",
          error ? "border-on-red" : validBorderClass,
        )}
      >
        <TextInput
          {...inputProps}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={cx(
            "min-w-0 flex-1 px-3.5 py-2",
            inputProps.multiline ? "max-h-56 min-h-32" : "min-h-12",
          )}
        />
        {accessory}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
