import { RootNavigator } from "@/components/shell/root-navigator";

// Puts Home under a screen that a link opens from a cold start.
export const unstable_settings = { anchor: "(tabs)" };

export default RootNavigator;
