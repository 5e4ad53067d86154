module.exports = {
  ...require("@twotide/mobile/tailwind.config"),
  content: ["../../apps/mobile/src/**/*.{ts,tsx}", "./*.tsx"],
};
