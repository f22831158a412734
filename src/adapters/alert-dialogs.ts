import { Alert, type AlertButton } from "react-native";

import type { Dialogs } from "@/services/dialogs";

export const alertDialogs: Dialogs = {
  showDialog: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const cancelButton: AlertButton = {
        text: cancelLabel,
        style: "cancel",
        onPress: () => resolve(false),
      };
      const confirmButton: AlertButton = {
        text: confirmLabel,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(true),
      };
      Alert.alert(title, message, cancelLabel ? [cancelButton, confirmButton] : [confirmButton], {
        cancelable: true,
        onDismiss: () => resolve(false),
      });
    }),
};
