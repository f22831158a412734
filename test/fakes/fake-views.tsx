import { Tabs } from "expo-router/js-tabs";
import { TextInput, View } from "react-native";

import type {
  CodeScannerProps,
  DateTimeInputProps,
  TabNavigatorProps,
  Views,
} from "@/services/views";

function TabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs screenOptions={{ headerShown: false }}>
      {tabs.map(({ routeName, label }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{ title: label, tabBarAccessibilityLabel: `${label} tab` }}
        />
      ))}
    </Tabs>
  );
}

/** Takes `YYYY-MM-DD` or `HH:mm` as text. */
function DateTimeInput({ label, value, onChange, children }: DateTimeInputProps) {
  return (
    <View>
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
      {children}
    </View>
  );
}

/** Takes the content of a code as text. A blur event simulates a camera failure. */
function CodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps) {
  return (
    <TextInput
      testID="code-scanner"
      aria-selected={isTorchOn}
      onChangeText={onScan}
      onBlur={() => onError(new Error("Simulated camera failure"))}
    />
  );
}

export const fakeViews: Views = { TabNavigator, DateTimeInput, CodeScanner };
