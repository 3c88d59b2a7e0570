const path = require("node:path");

const { colors, radii, spacing } = require("./src/constants/theme");

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: { colors, spacing: convertToPixels(spacing), borderRadius: convertToPixels(radii) },
  },
};
