import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { BackButton } from "@/components/layout/back-button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { translate } from "@/i18n/translate";

import type { Listening } from "./listening/use-listening";
import type { ReadingPosition } from "./reading-position";

function ListeningStatus({
  listening: { index, paragraphs, isPaused },
}: {
  listening: Listening;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon="audio-lines" color="primary" size={14} />
      <Text variant="tabBold" color="primary" className="flex-1">
        {translate(
          isPaused ? "listening.pausedStatus" : "listening.playingStatus",
          { number: index + 1, total: paragraphs.length },
        )}
      </Text>
    </View>
  );
}

interface TitleBarProps {
  title: string;
  progress: ReadingPosition["progress"];
  listening: Listening | undefined;
}

/** Shown once the reader scrolls or listens. */
function TitleBar({
  title,
  progress,
  listening,
}: TitleBarProps): ReactElement | null {
  const readPercentage = useStore(progress);
  const percentage = listening
    ? (100 * (listening.index + 1)) / listening.paragraphs.length
    : readPercentage;
  if (percentage === null) return null;

  return (
    <View className="bg-background">
      <View className="min-h-[62px] justify-center pe-4 ps-[72px]">
        <Text aria-hidden variant="chipBold" numberOfLines={1}>
          {title}
        </Text>
        {listening && <ListeningStatus listening={listening} />}
      </View>
      <View className="h-[3px] bg-border">
        <View
          testID="reading-progress"
          className="h-full bg-primary"
          style={{ width: `${percentage}%` }}
        />
      </View>
    </View>
  );
}

/**
 * Lies over the page. Screen readers order overlapping views by their top edges,
 * so starting one point above the page puts Back before the text.
 */
export const ReadingTopBar = memo(function ReadingTopBar(
  props: TitleBarProps,
): ReactElement {
  return (
    <View collapsable={false} style={styles.overlay}>
      <TitleBar {...props} />
      <BackButton className="absolute start-4 top-2.5" />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: -1,
    width: "100%",
    minHeight: 64,
    zIndex: 1,
    pointerEvents: "box-none",
  },
});
