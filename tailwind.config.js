const palette = require("./src/constants/palette.json");

function mapColors(colors, createEntry) {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => createEntry(name, hex)));
}

function createVariables(colors) {
  return mapColors(colors, (name, hex) => [`--color-${name}`, hex]);
}

// Spacing is in px and text in rem, so a larger text size leaves the spacing unchanged.
const spacing = Object.fromEntries(
  Array.from({ length: 193 }, (_, index) => [index / 2, `${index * 2}px`]),
);

function createFontSize(size, lineHeight) {
  return [`${size / 16}rem`, `${lineHeight / 16}rem`];
}

module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  theme: {
    spacing,
    fontSize: {
      // In px, because a phone caps its scale and the preview cannot.
      display: ["34px", "40px"],
      headline: createFontSize(28, 34),
      title: createFontSize(22, 28),
      subtitle: createFontSize(18, 23),
      control: createFontSize(16, 21),
      // Without a line height, which shifts the text of an iOS input off its center.
      field: "1rem",
      body: createFontSize(15, 21),
      caption: createFontSize(13, 18),
      label: createFontSize(12, 16),
    },
    extend: {
      colors: mapColors(palette.light, (name) => [name, `var(--color-${name})`]),
      borderRadius: { field: "12px", panel: "18px", sheet: "28px" },
      letterSpacing: { label: "1.2px" },
      fontFamily: {
        display: ["Solway-ExtraBold"],
        title: ["Solway-Bold"],
        mono: ["SpaceMono-Bold"],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createVariables(palette.light),
        "@media (prefers-color-scheme: dark)": { ":root": createVariables(palette.dark) },
      }),
  ],
};
