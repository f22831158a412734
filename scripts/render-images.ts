// Renders assets/images and assets/widget. Run with `npm run images`.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { getSilhouetteSvg, SILHOUETTE_GROUPS } from "@/constants/silhouettes";
import { BRAND_ARTWORK_COLORS, palette } from "@/constants/theme";

import { findChromium } from "../e2e/support/find-chromium";

type ImageSpecification = {
  path: string;
  size: number;
  svg?: string;
  /** The width of `svg` as a fraction of `size`. */
  scale?: number;
  /** CSS declarations for the whole image. */
  style: string;
};

const MARK_SVG = readFileSync("assets/mark.svg", "utf8");
const { from, to, silhouette } = BRAND_ARTWORK_COLORS;

const BACKGROUND = `background: linear-gradient(150deg, ${from}, ${to});`;
const COLORS_ON_DARK = `--shell: ${palette.light.background}; --body: ${silhouette}; --sprout: ${palette.dark.accent};`;
const WHITE = "--shell: white; --body: white; --sprout: white; color: white;";

/** Android may mask an adaptive icon down to a circle of 66 of its 108 dp. */
const ADAPTIVE_SCALE = 0.56;

function createMarkSpec(name: string, size: number, scale: number, style = "") {
  return { path: `assets/${name}.png`, size, svg: MARK_SVG, scale, style };
}

const IMAGES: ImageSpecification[] = [
  createMarkSpec("images/icon", 1024, 0.84, BACKGROUND + COLORS_ON_DARK),
  createMarkSpec("images/about-icon", 288, 0.84, BACKGROUND + COLORS_ON_DARK),
  createMarkSpec("images/adaptive-foreground", 1024, ADAPTIVE_SCALE, COLORS_ON_DARK),
  createMarkSpec("images/adaptive-monochrome", 1024, ADAPTIVE_SCALE, WHITE),
  { path: "assets/images/adaptive-background.png", size: 432, style: BACKGROUND },
  createMarkSpec("images/splash-light", 1024, 1),
  createMarkSpec("images/splash-dark", 1024, 1, COLORS_ON_DARK),
  createMarkSpec("images/notification-icon", 96, 1, WHITE),
  createMarkSpec("widget/widget_mark", 144, 1, WHITE),
  ...SILHOUETTE_GROUPS.map((group) => ({
    path: `assets/widget/widget_${group}.png`,
    size: 144,
    svg: getSilhouetteSvg(group),
    style: WHITE,
  })),
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, size, svg = "", scale = 1, style } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; ${style} }
        svg { width: ${size * scale}px; height: ${size * scale}px; }
      </style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
