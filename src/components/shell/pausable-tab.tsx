import { usePauseProvider } from "@legendapp/state/react";
import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useLayoutEffect, useState, type ReactNode } from "react";

/**
 * Defers the store updates of `children` while another tab is selected, so that a commit renders one
 * tab instead of five. A tab that is only covered by a pushed screen stays current.
 */
export function PausableTab({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  // The hook returns a new provider component on each render, which would remount `children`.
  const [{ PauseProvider, isPaused$ }] = useState(usePauseProvider());
  useLayoutEffect(() => void isPaused$.set(!isSelected), [isPaused$, isSelected]);
  return <PauseProvider>{children}</PauseProvider>;
}
