import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { translate } from "@/i18n/translate";
import { ThemeProvider, useTextScale } from "@/theme/theme-provider";

import { FITTED_ZOOM, panImage, scaleImage } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

function PinchableImage({ uri }: { uri: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const zoom = useSharedValue(FITTED_ZOOM);
  const bounds = { viewport: { width, height }, aspectRatio };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId("image-pinch")
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX, y: focalY };
        zoom.set(scaleImage(zoom.get(), scaleChange, focus, bounds));
      }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        zoom.set(panImage(zoom.get(), { x: changeX, y: changeY }, bounds));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        zoom.set(
          zoom.get().scale > 1
            ? FITTED_ZOOM
            : scaleImage(FITTED_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds),
        );
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden bg-media">
        <Animated.View
          testID="zoomed-image"
          style={[{ flex: 1, pointerEvents: "none" }, zoomStyle]}
        >
          <Image
            source={uri}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) =>
              setAspectRatio(source.width / source.height)
            }
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface ImageViewerProps {
  /** The URL that the page has already loaded, so that viewing costs no data. */
  uri: string;
  description: string | undefined;
  onClose: () => void;
}

/** Open while mounted. A pinch or a double tap zooms. */
export function ImageViewer({
  uri,
  description,
  onClose,
}: ImageViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();
  const isMotionReduced = useIsMotionReduced();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a separate view root, for gestures and colour variables. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeProvider colorScheme="dark" textScale={textScale}>
          <PinchableImage uri={uri} />
          <View className="absolute start-4" style={{ top: insets.top + 8 }}>
            <IconButton
              icon="x"
              variant="surface"
              label={translate("common.close")}
              onPress={onClose}
            />
          </View>
          {description ? (
            <Text
              numberOfLines={4}
              className="absolute inset-x-0 bottom-0 bg-media-scrim px-5 pt-3"
              style={{ paddingBottom: insets.bottom + 20 }}
            >
              {description}
            </Text>
          ) : null}
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
