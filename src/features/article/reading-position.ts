import type { NativeScrollEvent, ScrollView } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

/** The top bar covers this much of the page. */
const TOP_BAR_HEIGHT = 64;
/** The top bar appears beyond this scroll offset. */
const TOP_BAR_OFFSET = 12;
/** A followed segment stands this far down, under the end of the previous one. */
const FOLLOW_INSET = TOP_BAR_HEIGHT + 64;

/** The segment index of everything above the body. */
export const HEADER_INDEX = -1;

/** A point in the text, and how far below the top of the viewport it belongs. */
interface Anchor {
  segmentIndex: number;
  /** From 0 at the segment's top to 1 at its bottom. */
  fraction: number;
  inset: number;
}

export interface ReadingPosition {
  /** The percentage read, or null at the top of the page. */
  progress: StoreApi<number | null>;
  attachScrollView(scrollView: Pick<ScrollView, "scrollTo"> | null): void;
  recordHeight(segmentIndex: number, height: number): void;
  recordScroll(event: NativeScrollEvent, segmentCount: number): void;
  getOffset(): number;
  /** Keeps the text under the top bar in place while heights change. */
  hold(): void;
  /** Scrolls to a segment, unless the reader has scrolled since the last release. */
  follow(segmentIndex: number, isAnimated: boolean): void;
  release(): void;
}

/** Tracks the reader's position in the page outside React, so scrolling renders no text. */
export function createReadingPosition(): ReadingPosition {
  const progress = createStore<number | null>(() => null);
  const heights = new Map<number, number>();
  let scrollView: Pick<ScrollView, "scrollTo"> | null = null;
  let offset = 0;
  let anchor: Anchor | undefined;
  let mode: "free" | "holding" | "following" | "interrupted" = "free";
  let pendingFrame = 0;

  const getHeight = (index: number): number => heights.get(index) ?? 0;

  function getSegmentTop(segmentIndex: number): number {
    let top = 0;
    for (let index = HEADER_INDEX; index < segmentIndex; index++) {
      top += getHeight(index);
    }
    return top;
  }

  function getAnchorOffset({ segmentIndex, fraction, inset }: Anchor): number {
    const y = getSegmentTop(segmentIndex) + fraction * getHeight(segmentIndex);
    return Math.max(y - inset, 0);
  }

  function findAnchorUnderTopBar(): Anchor {
    let segmentIndex = HEADER_INDEX;
    let y = offset + TOP_BAR_HEIGHT;
    while (y >= getHeight(segmentIndex) && heights.has(segmentIndex + 1)) {
      y -= getHeight(segmentIndex);
      segmentIndex += 1;
    }
    const fraction = y / (getHeight(segmentIndex) || 1);
    return { segmentIndex, fraction, inset: TOP_BAR_HEIGHT };
  }

  function scrollToAnchor(animated: boolean): void {
    if (anchor) scrollView?.scrollTo({ y: getAnchorOffset(anchor), animated });
  }

  /** The app's own scrolling only ever approaches the anchor. */
  function isMovingAwayFromAnchor(nextOffset: number): boolean {
    const target = anchor ? getAnchorOffset(anchor) : offset;
    return Math.abs(nextOffset - target) > Math.abs(offset - target) + 1;
  }

  function getPercentage(viewportHeight: number, segmentCount: number): number {
    // Segments that have not mounted are assumed to have the mean height.
    const measuredCount = Math.max(heights.size - 1, 1);
    const bodyHeight = getSegmentTop(measuredCount) - getSegmentTop(0);
    const textHeight =
      getSegmentTop(0) + (bodyHeight * segmentCount) / measuredCount;
    const endOffset = Math.max(textHeight - 0.8 * viewportHeight, 1);
    return Math.min(Math.round((100 * offset) / endOffset), 100);
  }

  return {
    progress,
    getOffset: () => offset,
    attachScrollView(instance) {
      scrollView = instance;
    },
    recordHeight(segmentIndex, height) {
      heights.set(segmentIndex, height);
      if (!anchor || segmentIndex > anchor.segmentIndex) return;
      // By the next frame every height is known and the content has its new size.
      cancelAnimationFrame(pendingFrame);
      pendingFrame = requestAnimationFrame(() => scrollToAnchor(false));
    },
    recordScroll({ contentOffset, layoutMeasurement }, segmentCount) {
      if (mode === "following" && isMovingAwayFromAnchor(contentOffset.y)) {
        mode = "interrupted";
        anchor = undefined;
      }
      offset = contentOffset.y;
      progress.setState(
        offset > TOP_BAR_OFFSET
          ? getPercentage(layoutMeasurement.height, segmentCount)
          : null,
      );
    },
    hold() {
      mode = "holding";
      anchor = offset > TOP_BAR_OFFSET ? findAnchorUnderTopBar() : undefined;
    },
    follow(segmentIndex, isAnimated) {
      if (mode === "interrupted") return;
      mode = "following";
      anchor = { segmentIndex, fraction: 0, inset: FOLLOW_INSET };
      scrollToAnchor(isAnimated);
    },
    release() {
      mode = "free";
      anchor = undefined;
    },
  };
}
