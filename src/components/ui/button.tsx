import { ActivityIndicator, Pressable } from "react-native";

import type { IconName } from "@/constants/icons";
import { useThemeColors } from "@/hooks/use-theme";

import { Icon } from "./icon";
import { Text, type Tone } from "./text";

const VARIANTS = {
  primary: { className: "bg-accent", tone: "on-accent" },
  tonal: { className: "bg-accent-tint", tone: "accent" },
  neutral: { className: "bg-input", tone: "secondary" },
  danger: { className: "bg-danger-tint", tone: "danger" },
  link: { className: "", tone: "accent" },
  plain: { className: "", tone: "secondary" },
} satisfies Record<string, { className: string; tone: Tone }>;

export type ButtonProps = {
  label: string;
  /** Defaults to `label`. Set it when several buttons on a screen share one label. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  isDisabled,
  className = "",
}: ButtonProps) {
  const colors = useThemeColors();
  const { tone, className: variantClass } = VARIANTS[variant];
  const sizeClass = isCompact ? "min-h-11 min-w-14 px-3" : "min-h-12 px-3";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      className={`flex-row items-center justify-center gap-1.5 rounded-sheet py-2 active:opacity-70 ${sizeClass} ${variantClass} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text
        variant={isCompact ? "captionStrong" : "bodyStrong"}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
