import {
  type ReactElement,
  type ReactNode,
  startTransition,
  useState,
} from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { useBottomPadding } from "@/components/layout/use-bottom-padding";

import { BodyChunk } from "./body/body-chunk";
import type { Body } from "./body/read-body";
import { HEADER_INDEX, type ReadingPosition } from "./reading-position";

// The next part mounts when the content ends within this many window heights of
// the scroll offset. The footer waits longer, because its images cost data.
const CHUNK_MOUNT_DISTANCE = 2;
const FOOTER_MOUNT_DISTANCE = 1.5;

interface ReadingScrollViewProps {
  position: ReadingPosition;
  header: ReactNode;
  /** undefined until the article has loaded. */
  body: Body | undefined;
  highlightedIndex: number | undefined;
  /** Mounted after the last chunk of body, or at once when body has none. */
  footer: ReactNode;
}

/** Mounts the first screenful of the body, and the rest as the reader nears it. */
export function ReadingScrollView({
  position,
  header,
  body,
  highlightedIndex,
  footer,
}: ReadingScrollViewProps): ReactElement {
  const { attachScrollView } = position;
  const paddingBottom = useBottomPadding(true);
  const { height: windowHeight } = useWindowDimensions();
  const [mountedCount, setMountedCount] = useState(1);
  const chunks = body?.chunks ?? [];
  const isFooterMounted = mountedCount > chunks.length;

  function mountNextPartIfNear(contentHeight: number): void {
    if (isFooterMounted) return;
    const distance =
      mountedCount < chunks.length
        ? CHUNK_MOUNT_DISTANCE
        : FOOTER_MOUNT_DISTANCE;
    if (contentHeight - position.getOffset() < distance * windowHeight) {
      startTransition(() => setMountedCount(mountedCount + 1));
    }
  }

  return (
    <ScrollView
      ref={attachScrollView}
      testID="article-scroll"
      contentContainerStyle={{ paddingBottom }}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        position.recordScroll(nativeEvent, body?.segments.length ?? 0);
        mountNextPartIfNear(nativeEvent.contentSize.height);
      }}
      onContentSizeChange={(_, height) => mountNextPartIfNear(height)}
    >
      <View
        testID="article-header"
        className="pb-1.5"
        onLayout={({ nativeEvent }) =>
          position.recordHeight(HEADER_INDEX, nativeEvent.layout.height)
        }
      >
        {header}
      </View>
      {chunks.slice(0, mountedCount).map((segments, index) => (
        <BodyChunk
          key={index}
          segments={segments}
          highlightedIndex={
            segments.find((segment) => segment.index === highlightedIndex)
              ?.index
          }
          onSegmentLayout={position.recordHeight}
        />
      ))}
      {isFooterMounted && footer}
    </ScrollView>
  );
}
