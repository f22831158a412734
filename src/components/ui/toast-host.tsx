import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { FLOATING_SHADOW } from "@/constants/theme";

import { Icon } from "./icon";
import { Text } from "./text";

function renderToast({ type, text1, text2 }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  const isError = type === "error";
  return (
    <View className="w-full px-4">
      <View
        className="flex-row items-center gap-3 rounded-panel border border-border bg-panel p-3.5"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon name={isError ? "alert" : "checkAll"} tone={isError ? "danger" : "accent"} />
        <View className="flex-1">
          <Text variant="bodyStrong">{text1}</Text>
          {text2 ? (
            <Text variant="caption" tone="secondary">
              {text2}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
