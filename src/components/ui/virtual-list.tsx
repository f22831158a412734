import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList throws when a layout event arrives for an index that its data no longer has. This cell
 * passes a late event to its current handler, and to none once it has unmounted.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A FlashList that keeps its scroll offset when items are inserted or reordered. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
