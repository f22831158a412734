import { useEffect, useState } from "react";

const COOLDOWN_MS = 400;

/**
 * For buttons that replace each other in one position, such as Ate and Undo. Disable them while
 * `isCoolingDown`, or the second tap of a double tap presses the new button.
 */
export function usePressCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function runWithCooldown(action: () => void): void {
    setIsCoolingDown(true);
    action();
  }

  return { isCoolingDown, runWithCooldown };
}
