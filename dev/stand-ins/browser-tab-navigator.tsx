import { Tabs } from "expo-router/js-tabs";
import { Pressable, Text, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { TabDefinition, TabNavigatorProps } from "@/services/views";

type TabButtonProps = { tab: TabDefinition; isSelected: boolean; onPress(): void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1 pb-3 pt-2"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? "bg-accent-tint" : ""}`}
      >
        <Icon name={tab.icon} size={24} tone={isSelected ? "accent" : "secondary"} />
      </View>
      <Text
        className={`font-semibold ${isSelected ? "text-accent" : "text-secondary"}`}
        style={{ fontSize: 11 }}
      >
        {tab.label}
      </Text>
    </Pressable>
  );
}

/** Stands in for the native tab bar. */
export function BrowserTabNavigator({ tabs }: TabNavigatorProps) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigateToTab }) => (
        <View role="tablist" className="flex-row border-t border-border bg-panel">
          {state.routes.map((route, index) => {
            const tab = tabs.find(({ routeName }) => routeName === route.name);
            return (
              tab && (
                <TabButton
                  key={route.key}
                  tab={tab}
                  isSelected={index === state.index}
                  onPress={() => navigateToTab(route.key)}
                />
              )
            );
          })}
        </View>
      )}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
