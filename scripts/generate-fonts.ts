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

async function generateFonts(): Promise<void> {
  for (const [family, sourcePath] of Object.entries(FONT_SOURCES)) {
    const font = await readFile(`${SOURCE_DIRECTORY}/${sourcePath}.ttf`);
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
