import { createEmitter } from "@test/fakes/emitter";

import type { Device } from "@/services/device";

import { expo } from "../../app.json";
import { showBrowserDialog } from "./browser-dialogs";

const DEFAULT_ROOT_FONT_SIZE = 16;

export function createBrowserDevice() {
  const foreground = createEmitter();
  document.addEventListener("visibilitychange", () => {
    if (document.visibilityState === "visible") foreground.emit();
  });
  // Text is sized in rem, so the root font size acts as the phone's font scale.
  const fontScale =
    Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

  const device: Device = {
    getLocale() {
      const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
        hour: "numeric",
      }).resolvedOptions();
      return {
        languageTag: locale,
        regionCode: new Intl.Locale(locale).region,
        uses24HourClock: !hour12,
      };
    },
    getAppVersion: () => expo.version,
    getFontScale: () => fontScale,
    subscribeToFontScale: () => () => {},
    subscribeToForeground: foreground.subscribe,
    createId: () => crypto.randomUUID(),
    playHapticTick() {},
    async openSystemSettings() {
      await showBrowserDialog({
        title: "System settings",
        message: "A phone opens its settings here. In the preview, set permissions in the panel.",
        confirmLabel: "OK",
      });
    },
  };
  return { ...device, enterForeground: foreground.emit };
}
