const themes = require("./src/theme/themes.json");
const typography = require("./src/theme/typography.json");

const colorTokens = Object.keys(themes.aquaCream.light);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
    },
    fontSize: Object.fromEntries(
      Object.entries(typography).map(([variant, { fontSize, lineHeight }]) => [
        variant,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    extend: { borderRadius: { tile: "12px", field: "16px", card: "24px", sheet: "32px" } },
  },
};
