import type { EventType } from "@/domain/event";

import palette from "./palette.json";

export { palette };

type ColorName = keyof typeof palette.light;
export type ThemeColors = Record<ColorName, string>;

/** PostScript names: the phones embed the files, and iOS resolves a font by this name. */
export const FONT_FAMILIES = {
  display: "Solway-ExtraBold",
  title: "Solway-Bold",
  mono: "SpaceMono-Bold",
} as const;

export const EVENT_COLORS: Record<EventType, string> = {
  feeding: "#E3A85F",
  weight: "#8FC1C4",
  mating: "#E9A0A8",
  eggs: "#E8D07C",
  molt: "#BFB4DE",
  illness: "#A9C98F",
};

/** The glyph color on every entry of `EVENT_COLORS`, in both color schemes. */
export const EVENT_GLYPH_COLOR = palette.light.primary;

export const SCRIM_COLOR = "rgba(0, 0, 0, 0.55)";
export const FLOATING_SHADOW = "0 4px 12px rgba(18, 20, 14, 0.3)";

export type ArtworkColors = { from: string; to: string; silhouette: string };

export const BRAND_ARTWORK_COLORS: ArtworkColors = {
  from: "#4E7046",
  to: "#233A26",
  silhouette: "#DCE9C4",
};

const ARTWORK_COLORS: ArtworkColors[] = [
  BRAND_ARTWORK_COLORS,
  { from: "#C0763F", to: "#6E3519", silhouette: "#FBE3C0" },
  { from: "#3F8086", to: "#183F47", silhouette: "#CDEBE6" },
  { from: "#C9A24E", to: "#7A5518", silhouette: "#FFF3CF" },
  { from: "#85628F", to: "#3F2A4D", silhouette: "#ECDDF2" },
  { from: "#5C6E86", to: "#262F40", silhouette: "#DCE5F2" },
];

/** Returns colors that depend only on the last four hexadecimal digits of `recordId`. */
export function getArtworkColors(recordId: string): ArtworkColors {
  const index = Number.parseInt(recordId.slice(-4), 16) % ARTWORK_COLORS.length;
  return ARTWORK_COLORS[index] ?? BRAND_ARTWORK_COLORS;
}
