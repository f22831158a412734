import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCRIM_COLOR } from "@/constants/theme";
import type { SpeciesGroup } from "@/domain/species";
import { goBack } from "@/hooks/navigation";
import { t } from "@/i18n";

import { IconButton } from "./icon-button";
import { RecordImage } from "./record-image";
import { Text } from "./text";

const IMAGE_HEIGHT = 248;
const BAR_HEIGHT = 68;
const CORNER_HEIGHT = 24;

/** Pass `onScroll` to the list that contains `HeroImage`, and `isCollapsed` to `HeroBar`. */
export function useHeroScroll() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsCollapsed(event.nativeEvent.contentOffset.y > IMAGE_HEIGHT - BAR_HEIGHT - CORNER_HEIGHT);
  }
  return { isCollapsed, onScroll };
}

type HeroImageProps = {
  record: { id: string; photoUri?: string };
  groups: readonly SpeciesGroup[];
};

/** The full-width image at the top of a detail screen, ending in the page's rounded corners. */
export function HeroImage({ record, groups }: HeroImageProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="justify-end overflow-hidden bg-input"
      style={{ height: insets.top + IMAGE_HEIGHT }}
    >
      <RecordImage
        record={record}
        groups={groups}
        silhouetteSize={groups.length > 1 ? 84 : 144}
        topInset={insets.top + 36}
      />
      {/* Keeps the light status bar readable on a bright photo. */}
      {record.photoUri && (
        <LinearGradient
          colors={[SCRIM_COLOR, "transparent"]}
          style={{ position: "absolute", top: 0, width: "100%", height: insets.top * 2 }}
        />
      )}
      <View className="-mb-6 h-12 rounded-t-sheet bg-background" />
    </View>
  );
}

type HeroBarProps = { title: string; isCollapsed: boolean; children: ReactNode };

/** Floats over `HeroImage`, and turns opaque with `title` once the image has scrolled away. */
export function HeroBar({ title, isCollapsed, children }: HeroBarProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4 ${isCollapsed ? "border-b border-border bg-background" : ""}`}
      style={{ paddingTop: insets.top, height: insets.top + BAR_HEIGHT }}
    >
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <IconButton icon="back" label={t("common.back")} onPress={goBack} />
      <View className="flex-1 pl-1">
        {isCollapsed && (
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
