import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useBottomPadding } from "./use-bottom-padding";

interface FormScrollViewProps {
  /** The height under the focused field that stays above the keyboard. */
  keyboardClearance: number;
  children: ReactNode;
}

/** ScreenScrollView for screens with text fields. */
export function FormScrollView({
  keyboardClearance,
  children,
}: FormScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-2.5 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
