import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import {
  useTextScale,
  useThemeColors,
  useThemeColorScheme,
} from "@/theme/theme-provider";
import {
  getTypeStyle,
  MAX_SYSTEM_FONT_SCALE,
  type TextVariant,
} from "@/theme/typography";

export interface TextInputProps extends Omit<NativeTextInputProps, "style"> {
  label: string;
  variant?: TextVariant;
  /** For numbers, e-mail addresses and codes. They still align to the right. */
  isLeftToRight?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** The bare themed input. TextField and SearchField add the frame. */
export function TextInput({
  label,
  variant = "input",
  isLeftToRight = false,
  ...props
}: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const { fontFamily, fontSize, lineHeight } = getTypeStyle(
    variant,
    useTextScale(),
  );

  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      keyboardAppearance={useThemeColorScheme()}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      textAlignVertical={props.multiline ? "top" : "center"}
      style={{
        fontFamily,
        fontSize,
        // iOS misplaces single-line text that has a line height.
        lineHeight: props.multiline ? lineHeight : undefined,
        color: colors.foreground,
        // Unlike Text, an input does not swap "left" and "right".
        textAlign: "right",
        // Android ignores writingDirection and follows the layout direction.
        direction: isLeftToRight ? "ltr" : "rtl",
        writingDirection: isLeftToRight ? "ltr" : "rtl",
      }}
      {...props}
    />
  );
}
