import type { Bounds } from "./geometry";
import type { Point } from "./projection";

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 14;

export const CALLOUT_HEIGHT = 20;
export const CALLOUT_PADDING = 6;
/** The distance from a callout's anchor to the centre of its text. */
const CALLOUT_OFFSET = 16;

/**
 * "line" and "wrapped" centre the name on the anchor. The other two are
 * callouts: a pill beside a dot, for a region that is too small for its name.
 */
export type LabelLayout = "line" | "wrapped" | "above" | "below";

/** A name at a fixed anchor. The generator has resolved every collision. */
export interface RegionLabel extends Point {
  /** The label is hidden below this many screen points per map unit. */
  minZoom: number;
  layout: LabelLayout;
}

/** The vertical distance from the anchor to the centre of the text. */
export const LABEL_OFFSETS: Record<LabelLayout, number> = {
  line: 0,
  wrapped: 0,
  above: -CALLOUT_OFFSET,
  below: CALLOUT_OFFSET,
};

export function isCallout(layout: LabelLayout): boolean {
  return layout === "above" || layout === "below";
}

const NARROW_LETTERS = /[اأإآل ]/g;
const WIDE_LETTERS = /[سشصض]/g;

/** A wrapped name breaks at the space nearest to its middle. */
export function splitLabelLines(name: string, layout: LabelLayout): string[] {
  const middle = name.length / 2;
  const [breakIndex] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort(
      (first, second) => Math.abs(first - middle) - Math.abs(second - middle),
    );
  return layout === "wrapped" && breakIndex
    ? [name.slice(0, breakIndex), name.slice(breakIndex + 1)]
    : [name];
}

/** Approximates Noto Sans Arabic SemiBold at LABEL_FONT_SIZE. */
function estimateLineWidth(line: string): number {
  const narrowCount = line.match(NARROW_LETTERS)?.length ?? 0;
  const wideCount = line.match(WIDE_LETTERS)?.length ?? 0;
  return line.length * 5.8 - narrowCount * 2.5 + wideCount * 5 + 2;
}

/** The label's box in screen points, relative to its anchor. */
export function estimateLabelBounds(name: string, layout: LabelLayout): Bounds {
  const lines = splitLabelLines(name, layout);
  const halfWidth = Math.max(...lines.map(estimateLineWidth)) / 2;
  if (isCallout(layout)) {
    const offset = LABEL_OFFSETS[layout];
    return {
      left: -halfWidth - CALLOUT_PADDING,
      top: Math.min(0, offset - CALLOUT_HEIGHT / 2),
      right: halfWidth + CALLOUT_PADDING,
      bottom: Math.max(0, offset + CALLOUT_HEIGHT / 2),
    };
  }
  const bottom = (lines.length * LABEL_LINE_HEIGHT) / 2;
  return { left: -halfWidth, top: -bottom, right: halfWidth, bottom };
}
