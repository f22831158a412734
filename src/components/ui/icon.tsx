import { SymbolView } from "expo-symbols";
import { PixelRatio, Platform } from "react-native";

import { ICONS, type IconName } from "@/constants/icons";
import { useThemeColors } from "@/hooks/use-theme";

import type { Tone } from "./text";

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, on a surface that does not follow the color scheme. */
  color?: string;
};

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 22, tone = "primary", color }: IconProps) {
  const colors = useThemeColors();
  const [sfSymbol, materialSymbol] = ICONS[name];
  // Android draws the symbol as text, which the font scale would enlarge beyond its box.
  const glyphSize = Platform.OS === "android" ? size / PixelRatio.getFontScale() : size;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={glyphSize}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
      tintColor={color ?? colors[tone]}
    />
  );
}
