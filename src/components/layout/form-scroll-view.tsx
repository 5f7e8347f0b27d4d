import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { PullToRefresh } from "./pull-to-refresh";
import { useBottomPadding } from "./use-bottom-padding";

interface FormScrollViewProps {
  /** The height under the focused field that stays above the keyboard. */
  keyboardClearance: number;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** ScreenScrollView for screens with text fields. */
export function FormScrollView({
  keyboardClearance,
  onRefresh,
  ref,
  children,
}: FormScrollViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-2.5 px-4" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
