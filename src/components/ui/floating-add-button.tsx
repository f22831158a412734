import { Pressable } from "react-native";

import { FLOATING_SHADOW } from "@/constants/theme";

import { Icon } from "./icon";
import { useTabBarInset } from "./tab-screen";

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingAddButton({ label, onPress }: { label: string; onPress(): void }) {
  const tabBarInset = useTabBarInset();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      style={{ bottom: tabBarInset + 16, boxShadow: FLOATING_SHADOW }}
      className="absolute right-4 h-14 w-14 items-center justify-center rounded-panel bg-accent active:opacity-80"
    >
      <Icon name="add" size={26} tone="on-accent" />
    </Pressable>
  );
}
