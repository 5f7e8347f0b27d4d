import { ACCENTS } from "../accents";
import { THEME_COLORS } from "../colors";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_TEXT = ["foreground", "subtle", "muted", "primary"];
const ACCENT_TEXT = ACCENTS.map((accent) => `on-${accent}`);
const SURFACES = ["background", "surface", "surface-muted", "surface-raised"];

const TEXT_PAIRS = [
  ...[...NEUTRAL_TEXT, ...ACCENT_TEXT].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...ACCENTS.map((accent) => [`on-${accent}`, `${accent}-container`]),
  ["on-primary", "primary"],
  ["on-breaking", "breaking"],
  ["on-media", "media"],
];

describe.each(["light", "dark"])("%s theme", (colorScheme) => {
  const colors = THEME_COLORS[colorScheme];

  it("gives every text pair a contrast of at least 7:1", () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        calculateContrast(colors[text], colors[background]) < 7,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each([
    ["border", "surface"],
    ["border-raised", "surface-raised"],
  ])("gives %s a contrast of at least 1.3:1 on %s", (border, surface) => {
    expect(
      calculateContrast(colors[border], colors[surface]),
    ).toBeGreaterThanOrEqual(1.3);
  });

  it("gives control borders a contrast of at least 3:1", () => {
    expect(
      calculateContrast(colors["control-border"], colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
