import { useRef, useState } from "react";
import { Keyboard, Platform } from "react-native";

export type SheetController = ReturnType<typeof useSheet>;

export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<() => void>(undefined);

  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close() {
      setIsOpen(false);
    },
    /** Use for an `action` that presents anything: iOS cannot present while it is dismissing. */
    closeAndRun(action: () => void) {
      setIsOpen(false);
      // Android does not call `onDismiss`.
      if (Platform.OS === "android") action();
      else pendingActionRef.current = action;
    },
    handleDismiss() {
      const action = pendingActionRef.current;
      pendingActionRef.current = undefined;
      action?.();
    },
  };
}
