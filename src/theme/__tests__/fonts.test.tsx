import { readFileSync } from "node:fs";
import path from "node:path";

import { getTypeStyle, TYPE_SCALE } from "../typography";

const FONT_DIRECTORY = path.join(__dirname, "../../../assets/fonts");
const UNITS_PER_EM = 1000;

/** The line height that iOS takes from the font's hhea table, in ems. */
function readNaturalLineHeight(fontFamily) {
  const font = readFileSync(path.join(FONT_DIRECTORY, `${fontFamily}.ttf`));
  const tableOffset = font.readUInt32BE(font.indexOf("hhea") + 8);
  const [ascender, descender, lineGap] = [4, 6, 8].map((offset) =>
    font.readInt16BE(tableOffset + offset),
  );
  return (ascender - descender + lineGap) / UNITS_PER_EM;
}

it.each(Object.keys(TYPE_SCALE))(
  "gives %s a line that iOS can centre its font in, at every text size",
  (variant) => {
    for (const textScale of [0.85, 1, 1.15, 1.3, 1.5]) {
      const { fontFamily, fontSize, lineHeight } = getTypeStyle(
        variant,
        textScale,
      );

      expect(lineHeight / fontSize).toBeGreaterThanOrEqual(
        readNaturalLineHeight(fontFamily),
      );
    }
  },
);
