import { router } from "expo-router";

/** Goes back, or to Home when a link opened the current screen with nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
