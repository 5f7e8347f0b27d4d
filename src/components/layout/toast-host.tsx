import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRuntime } from "@/hooks/use-runtime";
import { SECOND_MS } from "@/lib/durations";
import { setToast } from "@/stores/runtime/interface-store";

import { useBottomPadding } from "./use-bottom-padding";

const TOAST_DURATION_MS = 5 * SECOND_MS;

export function ToastHost(): ReactElement | null {
  const { interfaceState } = useRuntime();
  const toast = useStore(interfaceState, (state) => state.toast);
  const bottom = useBottomPadding(true);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(interfaceState, null),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [interfaceState, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      className="absolute inset-x-4 flex-row items-center rounded-control bg-foreground"
      style={{ bottom, pointerEvents: action ? "auto" : "none" }}
    >
      <Text color="background" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            setToast(interfaceState, null);
            action.onPress();
          }}
          className="justify-center px-4"
        >
          <Text variant="label" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
