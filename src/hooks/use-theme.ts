import { useSyncExternalStore } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { palette, type ThemeColors } from "@/constants/theme";
import { useServices } from "@/services/services-context";

const LARGE_FONT_SCALE = 1.35;
const NARROW_WINDOW_WIDTH = 360;

export function useIsDarkMode(): boolean {
  return useColorScheme() === "dark";
}

/** For props that take a color value. Views use the class of the same name. */
export function useThemeColors(): ThemeColors {
  return useIsDarkMode() ? palette.dark : palette.light;
}

export function useFontScale(): number {
  const { device } = useServices();
  return useSyncExternalStore(device.subscribeToFontScale, device.getFontScale);
}

/** True when rows must stack and grids must have one column. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}

/** True on the smallest phones, where a row has no room for a decorative image or icon. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
