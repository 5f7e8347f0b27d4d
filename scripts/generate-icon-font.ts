import { copyFile, readFile, writeFile } from "node:fs/promises";

import CODE_POINTS from "lucide-static/font/codepoints.json";
import subsetFont from "subset-font";

const SOURCE_DIRECTORY = "node_modules/lucide-static";
// GSUB holds a ligature for each icon's name, which HarfBuzz cannot subset.
const SUBSET_OPTIONS = {
  targetFormat: "truetype" as const,
  dropTables: ["GSUB"],
};

/** To use another icon of lucide.dev, add its name and run generate:fonts. */
const ICON_NAMES: (keyof typeof CODE_POINTS)[] = [
  "a-large-small",
  "arrow-down-up",
  "arrow-right",
  "arrow-up",
  "audio-lines",
  "banknote",
  "bell",
  "bell-off",
  "bell-ring",
  "book-open",
  "bookmark",
  "calendar-check",
  "calendar-days",
  "calendar-sync",
  "camera",
  "check",
  "chevron-down",
  "chevron-left",
  "chevron-right",
  "chevron-up",
  "circle-alert",
  "circle-check",
  "circle-play",
  "circle-x",
  "clipboard-paste",
  "clock",
  "cloud",
  "cloud-alert",
  "cloud-lightning",
  "cloud-off",
  "cloud-rain",
  "cloud-sun",
  "cloud-upload",
  "copy",
  "download",
  "external-link",
  "feather",
  "file-text",
  "file-x",
  "globe",
  "hard-drive",
  "headphones",
  "image-down",
  "image-off",
  "images",
  "info",
  "landmark",
  "layers",
  "layout-grid",
  "link",
  "list",
  "lock",
  "mail",
  "mail-check",
  "map",
  "map-pin",
  "map-pinned",
  "minus",
  "moon",
  "moon-star",
  "move-horizontal",
  "newspaper",
  "pencil",
  "play",
  "plus",
  "refresh-cw",
  "rotate-ccw",
  "rotate-cw",
  "search",
  "search-check",
  "search-x",
  "server-crash",
  "settings",
  "share-2",
  "shield-check",
  "smartphone",
  "sun",
  "sun-medium",
  "sunrise",
  "sunset",
  "thermometer",
  "trash",
  "trash-2",
  "triangle-alert",
  "trophy",
  "user-check",
  "wifi",
  "wifi-off",
  "wind",
  "x",
];

/** Writes the font with only ICON_NAMES, and the character of each. */
async function generateIconFont(): Promise<void> {
  const glyphs = Object.fromEntries(
    ICON_NAMES.map((name) => [name, String.fromCodePoint(CODE_POINTS[name])]),
  );
  const subset = await subsetFont(
    await readFile(`${SOURCE_DIRECTORY}/font/lucide.ttf`),
    Object.values(glyphs).join(""),
    SUBSET_OPTIONS,
  );
  await writeFile("assets/fonts/Lucide.ttf", subset);
  await writeFile(
    "src/theme/generated/icon-glyphs.json",
    JSON.stringify(glyphs),
  );
  await copyFile(
    `${SOURCE_DIRECTORY}/LICENSE`,
    "assets/fonts/Lucide-LICENSE.txt",
  );
  console.log(`Lucide: ${subset.length} bytes`);
}

void generateIconFont();
