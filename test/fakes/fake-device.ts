import { randomUUID } from "node:crypto";

import type { Device, DeviceLocale } from "@/services/device";

import { createEmitter } from "./emitter";

export function createFakeDevice() {
  const foreground = createEmitter();
  const state = {
    locale: { languageTag: "en-GB", regionCode: "GB", uses24HourClock: true } as DeviceLocale,
    fontScale: 1,
    hapticTickCount: 0,
    settingsOpenCount: 0,
  };
  const device: Device = {
    getLocale: () => state.locale,
    getAppVersion: () => "1.0.0",
    getFontScale: () => state.fontScale,
    subscribeToFontScale: () => () => {},
    subscribeToForeground: foreground.subscribe,
    createId: () => randomUUID(),
    playHapticTick: () => void state.hapticTickCount++,
    openSystemSettings: async () => void state.settingsOpenCount++,
  };
  return { ...device, state, enterForeground: foreground.emit };
}
