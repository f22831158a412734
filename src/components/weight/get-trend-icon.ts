import type { IconName } from "@/constants/icons";
import { roundGrams } from "@/domain/weight";

export function getTrendIcon(changeGrams: number): IconName {
  if (roundGrams(Math.abs(changeGrams)) === 0) return "trendFlat";
  return changeGrams > 0 ? "trendUp" : "trendDown";
}
