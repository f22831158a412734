import { reloadAppAsync } from "expo";
import { nativeApplicationVersion } from "expo-application";
import { randomUUID } from "expo-crypto";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Dimensions, Linking, PixelRatio } from "react-native";

import type { Device, DeviceLocale } from "@/services/device";
import type { Logger } from "@/services/logger";

function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode: regionCode ?? undefined,
    uses24HourClock: uses24hourClock ?? true,
  };
}

function serializeRegionalSettings(): string {
  return JSON.stringify([getLocale(), getCalendars()[0].timeZone]);
}

function subscribeToForeground(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function createExpoDevice(logger: Logger): Device {
  // Hermes keeps the launch time zone in `Date`, and the formatter keeps the launch locale.
  const launchRegionalSettings = serializeRegionalSettings();
  subscribeToForeground(() => {
    if (serializeRegionalSettings() === launchRegionalSettings) return;
    reloadAppAsync("The time zone or locale changed").catch((error: unknown) =>
      logger.logError("reloadAppAsync failed", error),
    );
  });

  return {
    getLocale,
    getAppVersion: () => nativeApplicationVersion ?? "",
    getFontScale: () => PixelRatio.getFontScale(),
    subscribeToFontScale(listener) {
      const subscription = Dimensions.addEventListener("change", listener);
      return () => subscription.remove();
    },
    subscribeToForeground,
    createId: () => randomUUID().toLowerCase(),
    playHapticTick() {
      impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) =>
        logger.logError("impactAsync failed", error),
      );
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
