import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardProvider,
} from "react-native-keyboard-controller";

import { PullToRefresh } from "./pull-to-refresh";
import { Screen } from "./screen";
import { useBottomPadding } from "./use-bottom-padding";

interface FormScrollViewProps {
  /** The height under the focused field that stays above the keyboard. */
  keyboardClearance: number;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/**
 * The root of a screen that has a FormScrollView. The provider is here and not
 * at the app's root, where it would evaluate Reanimated at every launch.
 */
export function FormScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardProvider preload={false}>
      <Screen>{children}</Screen>
    </KeyboardProvider>
  );
}

/** ScreenScrollView for the text fields of a FormScreen. */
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
