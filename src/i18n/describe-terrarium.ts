import type { Terrarium } from "@/domain/terrarium";

import type { Formatter } from "./formatter";
import { t } from "./index";

export const DIMENSION_NAMES = ["widthCm", "depthCm", "heightCm"] as const;

/** "90 × 45 × 45 cm", "90 cm wide, 45 cm high" when a dimension is missing, or "" when all are. */
export function describeDimensions(terrarium: Terrarium, formatter: Formatter): string {
  const dimensions = DIMENSION_NAMES.flatMap((name) => {
    const length = terrarium[name];
    return length === undefined ? [] : [{ name, value: formatter.formatNumber(length) }];
  });
  if (dimensions.length === DIMENSION_NAMES.length)
    return t("terrariums.dimensions", { values: dimensions.map(({ value }) => value).join(" × ") });
  return dimensions
    .map(({ name, value }) => t(`terrariums.dimension.${name}`, { value }))
    .join(", ");
}
