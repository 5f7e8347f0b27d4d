import type { ReactElement } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { useRuntime } from "@/hooks/use-runtime";
import { translate } from "@/i18n/translate";

interface SubmitBarProps {
  isSubmitting: boolean;
  onSubmit: () => void;
  onHeightChange: (height: number) => void;
}

/** Stays at the bottom of the screen, and rises with the keyboard. */
export function SubmitBar({
  isSubmitting,
  onSubmit,
  onHeightChange,
}: SubmitBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const hasSaveFailed = useStore(
    useRuntime().verify.draftState,
    (state) => state.hasSaveFailed,
  );

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-2 border-t border-border bg-background px-4 pt-2.5"
        style={{ paddingBottom: bottom + 10 }}
        onLayout={({ nativeEvent }) =>
          onHeightChange(nativeEvent.layout.height - bottom)
        }
      >
        {hasSaveFailed && (
          <FieldError message={translate("verify.errors.draftNotSaved")} />
        )}
        <Button
          label={translate("verify.form.submit")}
          isBusy={isSubmitting}
          onPress={onSubmit}
        />
      </View>
    </KeyboardStickyView>
  );
}
