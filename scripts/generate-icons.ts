import { readFileSync } from "node:fs";

import sharp, { type Sharp } from "sharp";

const BRAND_DIRECTORY = "assets/brand";
const MARK_SIZE = 1024;

const mark = readFileSync(`${BRAND_DIRECTORY}/app-mark.svg`, "utf8");

/** Rasterises the mark at size pixels, with css overriding its attributes. */
function renderMark(size: number, css = ""): Sharp {
  const styledMark = mark.replace("</svg>", `<style>${css}</style></svg>`);
  return sharp(Buffer.from(styledMark)).resize(size);
}

/** Returns the CSS that scales the sun and the rivers about the centre. */
function getScaleCss(scale: number): string {
  const offset = (MARK_SIZE * (1 - scale)) / 2;
  return `circle, g { transform: matrix(${scale}, 0, 0, ${scale}, ${offset}, ${offset}) }`;
}

const NO_BACKGROUND_CSS = "rect { display: none }";
const WHITE_CSS = "circle { fill: white } path { stroke: white }";
// A launcher shows only the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_CSS = NO_BACKGROUND_CSS + getScaleCss(0.64);

function renderRoundMark(size: number): Sharp {
  const radius = size / 2;
  const mask = `<svg width="${size}" height="${size}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
  return renderMark(size, getScaleCss(0.92)).composite([
    { input: Buffer.from(mask), blend: "dest-in" },
  ]);
}

const ICONS: Record<string, Sharp> = {
  // The App Store rejects an icon with an alpha channel.
  icon: renderMark(MARK_SIZE).removeAlpha(),
  "adaptive-icon": renderMark(MARK_SIZE, ADAPTIVE_CSS),
  "monochrome-icon": renderMark(MARK_SIZE, ADAPTIVE_CSS + WHITE_CSS),
  "notification-icon": renderMark(
    96,
    NO_BACKGROUND_CSS + WHITE_CSS + getScaleCss(1.3),
  ),
  "splash-icon": renderRoundMark(512),
  favicon: renderRoundMark(48),
};

async function generateIcons(): Promise<void> {
  for (const [name, image] of Object.entries(ICONS)) {
    const { size } = await image
      .png({ compressionLevel: 9 })
      .toFile(`${BRAND_DIRECTORY}/${name}.png`);
    console.log(`${name}.png: ${size} bytes`);
  }
}

void generateIcons();
