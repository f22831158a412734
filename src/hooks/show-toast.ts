import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** iOS draws a modal form above the toast, so a form shows its errors inline instead. */
export function showToast(type: "success" | "error", title: string, message?: string): void {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: type === "error" ? 8000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join(". "));
}
