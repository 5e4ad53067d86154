import { lab65, wcagContrast } from "culori";

import themes from "../themes.json";
import { TONES } from "../tokens";

const PALETTES = Object.entries(themes).flatMap(([themeName, palettes]) =>
  Object.entries(palettes).map(([colorScheme, palette]) => [
    `${themeName} ${colorScheme}`,
    palette,
  ]),
);

const GROUNDS = ["background", "surface", "surfaceMuted"];
const TEXT_COLORS = ["text", "textMuted", "accent", "periodText", "danger"];
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...GROUNDS.flatMap((background) => TEXT_COLORS.map((foreground) => ({ background, foreground }))),
];

it("has seven themes, each in light and dark", () => {
  expect(PALETTES).toHaveLength(14);
});

describe.each(PALETTES)("%s", (_name, palette) => {
  it("gives every text pair a contrast of at least 4.5:1", () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ background, foreground }) => wcagContrast(palette[background], palette[foreground]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it("keeps the four calendar states at least 10 L* apart", () => {
    const lightnesses = ["period", "predicted", "fertile", "today"]
      .map((token) => lab65(palette[token]).l)
      .sort((left, right) => left - right);

    const differences = lightnesses
      .slice(1)
      .map((lightness, index) => lightness - lightnesses[index]);

    expect(Math.min(...differences)).toBeGreaterThanOrEqual(10);
  });
});
