import { createFakeLogger } from "@test/fakes/fake-logger";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { createExpoDevice } from "../expo-device";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", regionCode: "US" }],
  getCalendars: jest.fn(),
}));

function setTimeZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock: false }]);
}

function enterForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active");
}

beforeEach(() => {
  jest.clearAllMocks();
  setTimeZone("America/New_York");
});

it("reads the locale and the clock setting", () => {
  expect(createExpoDevice(createFakeLogger()).getLocale()).toEqual({
    languageTag: "en-US",
    regionCode: "US",
    uses24HourClock: false,
  });
});

it("reloads on foreground after a time zone change", () => {
  createExpoDevice(createFakeLogger());
  setTimeZone("Europe/Berlin");

  enterForeground();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("does not reload on foreground in the same time zone", () => {
  createExpoDevice(createFakeLogger());

  enterForeground();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
