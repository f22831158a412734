import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Text } from "./text";

/** A bordered surface without padding. */
export function Panel({ className = "", ...props }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-panel border border-border bg-panel ${className}`}
      {...props}
    />
  );
}

/** A panel of `PanelRow`s. The negative margin hides the divider above the first row. */
export function RowPanel({ children }: { children: ReactNode }) {
  return (
    <Panel>
      <View className="-mt-[1px]">{children}</View>
    </Panel>
  );
}

/** A padded row with a divider above it. */
export function PanelRow({ className = "", ...props }: ViewProps) {
  return (
    <View
      className={`min-h-14 justify-center gap-2 border-t border-border px-3.5 py-2 ${className}`}
      {...props}
    />
  );
}

type PanelSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a panel that a virtualized list draws row by row. */
export function PanelSegment({ isFirst, isLast, children }: PanelSegmentProps) {
  const topClass = isFirst ? "rounded-t-panel" : "";
  const bottomClass = isLast ? "rounded-b-panel border-b" : "";
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-panel ${topClass} ${bottomClass}`}
    >
      {children}
    </View>
  );
}

export function SectionLabel({ title, className = "" }: { title: string; className?: string }) {
  return (
    <Text role="heading" variant="label" tone="secondary" className={`px-0.5 ${className}`}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2.5 pt-2">
      <SectionLabel title={title} />
      {children}
    </View>
  );
}
