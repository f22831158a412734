import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANT_CLASSES = {
  display: "font-display text-display",
  headline: "font-display text-headline",
  title: "font-title text-title",
  subtitle: "font-title text-subtitle",
  control: "text-control font-semibold",
  body: "text-body",
  bodyStrong: "text-body font-semibold",
  caption: "text-caption",
  captionStrong: "text-caption font-semibold",
  label: "text-label font-semibold uppercase tracking-label",
  badge: "text-label font-semibold",
  dataHeadline: "font-mono text-headline",
  dataLarge: "font-mono text-subtitle",
  data: "font-mono text-body",
  dataSmall: "font-mono text-caption",
};

const TONE_CLASSES = {
  primary: "text-primary",
  secondary: "text-secondary",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  danger: "text-danger",
  warning: "text-warning",
};

export type Tone = keyof typeof TONE_CLASSES;

export type TextProps = NativeTextProps & { variant?: keyof typeof VARIANT_CLASSES; tone?: Tone };

export function Text({ variant = "body", tone = "primary", className = "", ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
