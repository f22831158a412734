import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useReducedMotion } from "react-native-reanimated";

import { WelcomeScreen } from "@/components/welcome/welcome-screen";
import { useInitialLink } from "@/hooks/labels/use-initial-link";
import { useReminderResponses } from "@/hooks/reminders/use-reminder-responses";
import { useSettings } from "@/hooks/use-collection";
import { useIsDarkMode, useThemeColors } from "@/hooks/use-theme";

/** The routes that render a `FormScreen`. */
const FORM_ROUTE_NAMES = new Set([
  "animal/new",
  "animal/[id]/edit",
  "animal/[id]/pause",
  "animal/[id]/log/[type]",
  "animal/[id]/event/[eventId]",
  "animal/[id]/hatch/[eventId]",
  "terrarium/new",
  "terrarium/[id]/edit",
]);

function useNavigationTheme() {
  const baseTheme = useIsDarkMode() ? DarkTheme : DefaultTheme;
  const colors = useThemeColors();
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.panel,
      text: colors.primary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

function RootStack() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  useReminderResponses();
  useInitialLink();

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // With an explicit "card", iOS would open a linked screen behind an open form.
          presentation: FORM_ROUTE_NAMES.has(route.name) ? "modal" : undefined,
          // iOS 26 swipes back from anywhere, which would take over a drag across the weight chart.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? "fade" : "default",
        })}
      />
    </ThemeProvider>
  );
}

/** The stack mounts after first launch, and then opens the link that started the app, if any. */
export function RootNavigator() {
  return useSettings().onboardingDone ? <RootStack /> : <WelcomeScreen />;
}
