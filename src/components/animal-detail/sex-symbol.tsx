import Svg, { Circle, Path } from "react-native-svg";

import { useThemeColors } from "@/hooks/use-theme";

/** Drawn, because SF Symbols has neither sign and iOS renders the characters as emoji. */
const SYMBOLS = {
  female: { centerX: 12, centerY: 8.5, path: "M12 13.5V22M8.5 18h7" },
  male: { centerX: 10, centerY: 14, path: "M13.6 10.4 19.5 4.5M14.5 4.5h5v5" },
};

export function SexSymbol({ sex }: { sex: keyof typeof SYMBOLS }) {
  const colors = useThemeColors();
  const { centerX, centerY, path } = SYMBOLS[sex];
  return (
    <Svg
      width={22}
      height={22}
      viewBox="0 0 24 24"
      fill="none"
      stroke={colors.secondary}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={centerX} cy={centerY} r={5} />
      <Path d={path} />
    </Svg>
  );
}
