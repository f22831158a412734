import { Pressable } from "react-native";

import type { IconName } from "@/constants/icons";

import { Icon } from "./icon";

const VARIANT_CLASSES = {
  outlined: "border border-border bg-panel",
  filled: "bg-input",
  plain: "",
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
};

export function IconButton({ icon, label, onPress, variant = "outlined" }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${VARIANT_CLASSES[variant]}`}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? 18 : 22}
        tone={variant === "plain" ? "secondary" : "primary"}
      />
    </Pressable>
  );
}
