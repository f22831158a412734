/** The background class on which text of each tone has a contrast of at least 4.5:1. */
export const TINT_CLASSES = {
  secondary: "bg-input",
  accent: "bg-accent-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
};

export type TintTone = keyof typeof TINT_CLASSES;
