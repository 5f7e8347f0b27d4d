import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from "react-native";

import { BackButton } from "@/components/layout/back-button";
import { useBottomPadding } from "@/components/layout/use-bottom-padding";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/theme/theme-provider";

// The top bar fades in between these scroll offsets.
const TOP_BAR_FADE_RANGE = [8, 20];

interface ReadingScrollViewProps {
  /** Shown in the top bar once the reader scrolls. */
  title: string;
  /** The text that the progress bar measures. */
  children: ReactNode;
  /** Mounted when the end of children nears, so that its images cost nothing before. */
  continuation: ReactNode;
}

export function ReadingScrollView({
  title,
  children,
  continuation,
}: ReadingScrollViewProps): ReactElement {
  const colors = useThemeColors();
  const paddingBottom = useBottomPadding(true);
  const window = useWindowDimensions();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [textHeight, setTextHeight] = useState(Infinity);
  const [hasScrolledNearEnd, setHasScrolledNearEnd] = useState(false);
  const endOffset = textHeight - window.height;

  const handleScroll = useMemo(
    () =>
      Animated.event(
        [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
        {
          useNativeDriver: true,
          listener: ({
            nativeEvent,
          }: NativeSyntheticEvent<NativeScrollEvent>) => {
            const { contentOffset, contentSize, layoutMeasurement } =
              nativeEvent;
            if (
              contentOffset.y >
              contentSize.height - 1.5 * layoutMeasurement.height
            )
              setHasScrolledNearEnd(true);
          },
        },
      ),
    [scrollOffset],
  );
  const progress = scrollOffset.interpolate({
    inputRange: [
      0,
      Number.isFinite(endOffset)
        ? Math.max(endOffset + paddingBottom, 1)
        : window.height,
    ],
    outputRange: [0, 1],
    extrapolate: "clamp",
  });

  return (
    <View className="flex-1">
      <Animated.ScrollView
        testID="article-scroll"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom }}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setTextHeight(nativeEvent.layout.height)
          }
        >
          {children}
        </View>
        {(hasScrolledNearEnd || endOffset < 0) && continuation}
      </Animated.ScrollView>
      <Animated.View
        aria-hidden
        style={{
          position: "absolute",
          top: 0,
          width: "100%",
          pointerEvents: "none",
          opacity: scrollOffset.interpolate({
            inputRange: TOP_BAR_FADE_RANGE,
            outputRange: [0, 1],
            extrapolate: "clamp",
          }),
        }}
      >
        <View className="h-[60px] justify-center border-b border-border bg-background pe-5 ps-[72px]">
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
        </View>
      </Animated.View>
      <Animated.View
        style={{
          position: "absolute",
          top: 0,
          width: "100%",
          height: 3,
          backgroundColor: colors.primary,
          transformOrigin: "right",
          transform: [{ scaleX: progress }],
        }}
      />
      <BackButton className="absolute start-4 top-2 border border-border" />
    </View>
  );
}
