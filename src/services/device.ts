export type DeviceLocale = {
  languageTag: string;
  regionCode: string | undefined;
  uses24HourClock: boolean;
};

export type Unsubscribe = () => void;

export interface Device {
  getLocale(): DeviceLocale;
  getAppVersion(): string;
  getFontScale(): number;
  subscribeToFontScale(listener: () => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Returns a random UUID in lower case. */
  createId(): string;
  playHapticTick(): void;
  openSystemSettings(): Promise<void>;
}
