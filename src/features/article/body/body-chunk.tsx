import { memo, type ReactElement } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import type { TextBlock } from "@/lib/article-html/blocks";
import { forceRightToLeft } from "@/lib/bidi";
import { useThemeColors } from "@/theme/theme-provider";

import { BodyText, TEXT_BLOCK_STYLES } from "./body-text";
import { HtmlBlocks, HtmlProvider } from "./html-renderer";
import type { Segment } from "./read-body";

// Vertical spacing is padding, so that the heights add up to scroll offsets.
const SEGMENT_STYLE = {
  marginHorizontal: 8,
  paddingHorizontal: 12,
  paddingVertical: 7,
};
// A heading stands nearer to the text below it than to the text above it.
const HEADING_STYLE = { ...SEGMENT_STYLE, paddingTop: 16, paddingBottom: 0 };

interface BodyChunkProps {
  segments: Segment[];
  highlightedIndex: number | undefined;
  onSegmentLayout: (index: number, height: number) => void;
}

/** Most paragraphs have no inline markup, and need no HTML renderer. */
function getUnformattedBlock({ blocks }: Segment): TextBlock | undefined {
  const [block] = blocks;
  const isUnformatted =
    blocks.length === 1 &&
    block?.type === "text" &&
    block.runs.every(({ tagNames, href }) => tagNames.length === 0 && !href);
  return isUnformatted ? block : undefined;
}

function isHeading({ blocks: [block] }: Segment): boolean {
  return block?.type === "text" && block.tagName.startsWith("h");
}

export const BodyChunk = memo(function BodyChunk({
  segments,
  highlightedIndex,
  onSegmentLayout,
}: BodyChunkProps): ReactElement {
  const colors = useThemeColors();

  function renderSegment(segment: Segment): ReactElement {
    const { index, blocks, text } = segment;
    const unformattedBlock = getUnformattedBlock(segment);
    const frameProps = {
      style: {
        ...(isHeading(segment) ? HEADING_STYLE : SEGMENT_STYLE),
        ...(index === highlightedIndex && {
          backgroundColor: colors["blue-container"],
          borderRadius: 12,
        }),
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        onSegmentLayout(index, nativeEvent.layout.height),
    };

    return unformattedBlock ? (
      <BodyText
        key={index}
        text={text}
        textStyle={TEXT_BLOCK_STYLES[unformattedBlock.tagName]}
        {...frameProps}
      >
        {text.split("\n").map(forceRightToLeft).join("\n")}
      </BodyText>
    ) : (
      <View key={index} {...frameProps}>
        <HtmlBlocks blocks={blocks} />
      </View>
    );
  }

  const elements = segments.map(renderSegment);
  return segments.every(getUnformattedBlock) ? (
    <>{elements}</>
  ) : (
    <HtmlProvider>{elements}</HtmlProvider>
  );
});
