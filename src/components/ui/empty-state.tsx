import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { BRAND_ARTWORK_COLORS } from "@/constants/theme";
import type { SpeciesGroup } from "@/domain/species";

import { Artwork } from "./artwork";
import { Icon } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  /** An icon for a passing state, or a silhouette for a screen that has no records yet. */
  illustration: { icon: IconName } | { group: SpeciesGroup };
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** Centers itself in the free space of a `ScreenScrollView`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      {"icon" in illustration ? (
        <View className="mb-2 h-18 w-18 items-center justify-center rounded-full bg-accent-tint">
          <Icon name={illustration.icon} size={34} tone="accent" />
        </View>
      ) : (
        <View className="mb-3 h-36 w-36 overflow-hidden rounded-[44px]">
          <Artwork
            colors={BRAND_ARTWORK_COLORS}
            groups={[illustration.group]}
            silhouetteSize={92}
          />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-3 min-w-52 max-w-full gap-3">{children}</View>}
    </View>
  );
}
