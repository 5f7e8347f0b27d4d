import type { Point } from "./projection";

export const LABEL_LINE_HEIGHT = 15;

/** font is a key of FONT_FAMILIES. */
export const LABEL_STYLES = {
  region: { font: "sansBold", size: 11 },
  /** A pill, for a region that is too small for its name. */
  callout: { font: "sansBold", size: 11 },
  town: { font: "sans", size: 11 },
  capital: { font: "sansBold", size: 11 },
  zoomedCapital: { font: "sansBold", size: 12 },
  nationalCapital: { font: "sansBold", size: 13 },
  /** A pill. */
  selectedTown: { font: "sansBold", size: 12 },
  state: { font: "sans", size: 11 },
  neighbor: { font: "sans", size: 12 },
  water: { font: "serifBold", size: 12 },
} as const;

export type LabelStyle = keyof typeof LABEL_STYLES;

/** Text at an anchor in map units. The generator has resolved every collision. */
export interface MapLabel extends Point {
  /** The region's code or the town's id. Empty if a tap selects nothing. */
  targetId: string;
  text: string;
  style: LabelStyle;
  /** From the anchor to the centre of the box, in screen points. */
  offsetX: number;
  offsetY: number;
  /** The box before rotation, in screen points. */
  width: number;
  height: number;
  /** Shown from minZoom to just below maxZoom, in screen points per map unit. */
  minZoom: number;
  maxZoom: number;
  /** In degrees, clockwise. */
  angle?: number;
  /** The x, y pairs of a line from a dot in the region to the anchor. */
  leader?: number[];
}

/** The generated form, in which a maxZoom of 0 means no limit. */
export type EncodedLabel = [
  targetId: string,
  text: string,
  style: LabelStyle,
  x: number,
  y: number,
  width: number,
  height: number,
  minZoom: number,
  maxZoom?: number,
  offsetX?: number,
  offsetY?: number,
  extras?: Pick<MapLabel, "angle" | "leader">,
];

export function decodeLabels(encodedLabels: unknown[]): MapLabel[] {
  return (encodedLabels as EncodedLabel[]).map((fields) => ({
    targetId: fields[0],
    text: fields[1],
    style: fields[2],
    x: fields[3],
    y: fields[4],
    width: fields[5],
    height: fields[6],
    minZoom: fields[7],
    maxZoom: fields[8] || Infinity,
    offsetX: fields[9] ?? 0,
    offsetY: fields[10] ?? 0,
    angle: fields[11]?.angle,
    leader: fields[11]?.leader,
  }));
}

export function isLabelShown(label: MapLabel, zoom: number): boolean {
  return zoom >= label.minZoom && zoom < label.maxZoom;
}
