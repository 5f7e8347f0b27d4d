import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { translate } from "@/i18n/translate";
import {
  ThemeProvider,
  useTextScale,
  useThemeColors,
  useThemeColorScheme,
} from "@/theme/theme-provider";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling children, such as a search field. */
  header?: ReactNode;
  /** Takes the full height, which keeps a field in header above the keyboard. */
  isExpanded?: boolean;
  /** False when children is a virtualised list, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Open while mounted. It holds focus and closes with Android's back button. */
export function BottomSheet({
  title,
  onClose,
  header,
  isExpanded = false,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const colorScheme = useThemeColorScheme();
  const colors = useThemeColors();
  const textScale = useTextScale();
  const isMotionReduced = useIsMotionReduced();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      {/* A modal is a separate view root, so it needs the colour variables too. */}
      <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
        <View
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.container}>
          <View
            aria-modal
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-3xl bg-sheet"
            style={[
              { marginTop: insets.top + 40, flexGrow: isExpanded ? 1 : 0 },
              // The dark sheet has the colour of a card, so its cards are raised.
              vars({
                "--color-surface": colors["surface-raised"],
                "--color-border": colors["border-raised"],
              }),
            ]}
          >
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-control-border" />
            <View className="flex-row items-center gap-2 pb-1 pe-3 ps-5">
              <Text role="heading" variant="sectionTitle" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="x"
                label={translate("common.close")}
                onPress={onClose}
              />
            </View>
            {header ? <View className="px-4 pb-2.5">{header}</View> : null}
            {isScrollable ? (
              <ScrollView
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
              >
                <View
                  className="gap-2.5 px-4"
                  style={{ paddingBottom: insets.bottom + 16 }}
                >
                  {children}
                </View>
              </ScrollView>
            ) : (
              children
            )}
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
