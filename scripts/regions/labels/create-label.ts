import { readFileSync } from "node:fs";
import path from "node:path";

import {
  LABEL_LINE_HEIGHT,
  LABEL_STYLES,
  type LabelStyle,
  type MapLabel,
} from "../../../src/regions/map-label";
import {
  type Point,
  projectCoordinates,
} from "../../../src/regions/projection";

const FONT_DIRECTORY = path.join(__dirname, "../../../assets/fonts");
const FONT_FILES = {
  sans: "NotoSansArabic-Regular.ttf",
  sansBold: "NotoSansArabic-SemiBold.ttf",
  serifBold: "NotoNaskhArabic-Bold.ttf",
};

const CALLOUT_PADDING = { x: 7, y: 3 };

/** Returns a label that is centred on anchor and shown at every zoom. */
export type LabelFactory = (
  targetId: string,
  text: string,
  style: LabelStyle,
  anchor: Point,
) => MapLabel;

/** The factory measures text by shaping it with the app's own fonts. */
export async function loadLabelFactory(): Promise<LabelFactory> {
  const harfbuzz = await import("harfbuzzjs");
  const fonts = new Map(
    Object.entries(FONT_FILES).map(([name, fileName]) => {
      const bytes = readFileSync(path.join(FONT_DIRECTORY, fileName));
      const face = new harfbuzz.Face(new harfbuzz.Blob(bytes));
      return [name, { font: new harfbuzz.Font(face), unitsPerEm: face.upem }];
    }),
  );

  function measureLine(line: string, style: LabelStyle): number {
    const { font, unitsPerEm } = fonts.get(LABEL_STYLES[style].font)!;
    const buffer = new harfbuzz.Buffer();
    buffer.addText(line);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    const advance = buffer
      .getGlyphPositions()
      .reduce((sum, { xAdvance }) => sum + xAdvance, 0);
    return Math.ceil((advance / unitsPerEm) * LABEL_STYLES[style].size);
  }

  return (targetId, text, style, { x, y }) => {
    const lines = text.split("\n");
    const padding = style === "callout" ? CALLOUT_PADDING : { x: 0, y: 0 };
    const widths = lines.map((line) => measureLine(line, style));
    return {
      targetId,
      text,
      style,
      x,
      y,
      offsetX: 0,
      offsetY: 0,
      width: Math.max(...widths) + 2 * padding.x,
      height: lines.length * LABEL_LINE_HEIGHT + 2 * padding.y,
      minZoom: 0,
      maxZoom: Infinity,
    };
  };
}

export function projectAnchor([lng, lat]: number[]): Point {
  return projectCoordinates({ lng: lng!, lat: lat! });
}

/** Breaks name at the space nearest to its middle, if it has one. */
export function wrapName(name: string): string {
  const getImbalance = (index: number): number =>
    Math.abs(index - name.length / 2);
  const [breakIndex] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  return breakIndex
    ? `${name.slice(0, breakIndex)}\n${name.slice(breakIndex + 1)}`
    : name;
}

/** Moves label's box gap points off its anchor, towards a compass side such as "nw". */
export function offsetLabel(
  label: MapLabel,
  side: string,
  gap: number,
): MapLabel {
  const signX = side.includes("e") ? 1 : side.includes("w") ? -1 : 0;
  const signY = side.includes("s") ? 1 : side.includes("n") ? -1 : 0;
  const axisGap = signX && signY ? gap / 2 : gap;
  return {
    ...label,
    offsetX: signX * Math.round(label.width / 2 + axisGap),
    offsetY: signY * Math.round(label.height / 2 + axisGap),
  };
}
