import { copyFile, readFile, writeFile } from "node:fs/promises";

import subsetFont from "subset-font";

const SOURCE_DIRECTORY = "node_modules/@expo-google-fonts";
const OUTPUT_DIRECTORY = "assets/fonts";

const FONT_SOURCES = {
  "NotoNaskhArabic-Regular":
    "noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular",
  "NotoNaskhArabic-Bold": "noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold",
  "NotoSansArabic-Regular":
    "noto-sans-arabic/400Regular/NotoSansArabic_400Regular",
  "NotoSansArabic-SemiBold":
    "noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold",
};

// In thousandths of an em. iOS centres text only in a line at least as high as
// the font's own, and otherwise shifts it up and clips it. The source fonts'
// lines (Naskh 1.70 em, Sans 2.11 em) exceed those in typography.ts. These
// values enclose «أ» and «ي», and keep each source's ascent minus descent, which
// is all that Android and browsers use to position a line of a given height.
const NASKH_METRICS = { ascent: 948, descent: 513 };
const SANS_METRICS = { ascent: 1118, descent: 482 };

// The phone's own fonts draw any character outside these ranges.
const CODE_POINT_RANGES: [first: number, last: number][] = [
  [0x0020, 0x007e], // ASCII
  [0x00a0, 0x00bb], // Latin-1 punctuation
  [0x00d7, 0x00d7], // Multiplication sign
  [0x060c, 0x0671], // Arabic letters, diacritics, digits and punctuation
  [0x06f0, 0x06f9], // Persian digits
  [0x200c, 0x2026], // Joiners, direction marks, dashes and quotes
];
// Letters that Arabic uses for foreign sounds. They must join to their neighbours.
const BORROWED_LETTERS = "پچژڤکگی";

const subsetText =
  CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) =>
      String.fromCodePoint(first + offset),
    ),
  ).join("") + BORROWED_LETTERS;

/** Looks tag up in the OpenType table directory. */
function findTableOffset(font: Buffer, tag: string): number {
  const tableCount = font.readUInt16BE(4);
  for (let index = 0; index < tableCount; index++) {
    const recordOffset = 12 + index * 16;
    if (font.toString("ascii", recordOffset, recordOffset + 4) === tag)
      return font.readUInt32BE(recordOffset + 8);
  }
  throw new Error(`font has no ${tag} table`);
}

/** Call it before subsetting, which recomputes the checksums. */
function setVerticalMetrics(
  font: Buffer,
  { ascent, descent }: typeof SANS_METRICS,
): void {
  const ascenderOffsets = [
    findTableOffset(font, "hhea") + 4, // ascender, descender
    findTableOffset(font, "OS/2") + 68, // sTypoAscender, sTypoDescender
  ];
  for (const offset of ascenderOffsets) {
    font.writeInt16BE(ascent, offset);
    font.writeInt16BE(-descent, offset + 2);
  }
}

async function generateFonts(): Promise<void> {
  for (const [family, sourcePath] of Object.entries(FONT_SOURCES)) {
    const font = await readFile(`${SOURCE_DIRECTORY}/${sourcePath}.ttf`);
    setVerticalMetrics(
      font,
      family.includes("Naskh") ? NASKH_METRICS : SANS_METRICS,
    );
    const subset = await subsetFont(font, subsetText, {
      targetFormat: "truetype",
    });
    await writeFile(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
    console.log(`${family}: ${subset.length} bytes`);
  }
  await copyFile(
    `${SOURCE_DIRECTORY}/noto-naskh-arabic/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/OFL.txt`,
  );
}

void generateFonts();
