import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminder } from "@/domain/reminder";

import { createExpoReminders } from "../expo-reminders";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const isAndroid = Platform.OS === "android";

const reminder: Reminder = {
  id: "feeding-2027-01-17T18:00",
  kind: "feeding",
  fireAt: "2027-01-17T17:00:00.000Z",
  animalIds: ["juno"],
  title: "Time to feed Juno",
  body: "Last meal: 1 rat",
  url: "/animal/juno",
};
const request = { identifier: reminder.id, content: { data: reminder } };
const foreignRequest = { identifier: "summary", content: { data: {} } };

beforeEach(() => jest.resetAllMocks());

describe("configure", () => {
  it("creates a high-importance channel on Android only", async () => {
    await createExpoReminders().configure();

    const channel = { name: "Reminders", importance: Notifications.AndroidImportance.HIGH };
    expect(native.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [["reminders", channel]] : [],
    );
  });

  it("registers buttons that open the app", async () => {
    await createExpoReminders().configure();

    const options = { opensAppToForeground: true };
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith("feeding", [
      { identifier: "ate", buttonTitle: "Ate", options },
      { identifier: "refused", buttonTitle: "Refused", options },
    ]);
  });
});

describe("scheduling", () => {
  it("schedules a date trigger under the reminder's id", async () => {
    native.scheduleNotificationAsync.mockResolvedValue(reminder.id);

    await expect(createExpoReminders().schedule(reminder)).resolves.toBe(reminder.id);

    const { id, title, body, fireAt } = reminder;
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: id,
      content: { title, body, sound: true, data: reminder, categoryIdentifier: "feeding" },
      trigger: {
        type: "date",
        date: new Date(fireAt),
        channelId: "reminders",
        delivery: "alarmClock",
      },
    });
  });

  it.each<Partial<Reminder>>([{ animalIds: ["juno", "pip"] }, { kind: "breeding" }])(
    "gives no buttons to a reminder with %j",
    async (fields) => {
      await createExpoReminders().schedule({ ...reminder, ...fields });

      const [{ content }] = native.scheduleNotificationAsync.mock.calls[0];
      expect(content).not.toHaveProperty("categoryIdentifier");
    },
  );

  it.each([
    ["cancel", "cancelScheduledNotificationAsync"],
    ["dismiss", "dismissNotificationAsync"],
  ] as const)("passes the id of %s to %s", async (method, nativeMethod) => {
    await createExpoReminders()[method](reminder.id);

    expect(native[nativeMethod]).toHaveBeenCalledWith(reminder.id);
  });

  it("rebuilds by cancelling first, and schedules past a rejection", async () => {
    native.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Rejected"));

    await expect(
      createExpoReminders().rebuildAll([reminder, { ...reminder, id: "second" }]),
    ).rejects.toThrow("Rejected");

    const [cancelOrder] = native.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
    const scheduleOrders = native.scheduleNotificationAsync.mock.invocationCallOrder;
    expect(scheduleOrders.filter((order) => order > Number(cancelOrder))).toHaveLength(2);
  });

  it("reads the pending reminders from their data", async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([foreignRequest, request]);

    expect(await createExpoReminders().getPendingReminders()).toEqual([reminder]);
  });

  it("reads the delivered reminders from their data", async () => {
    native.getPresentedNotificationsAsync.mockResolvedValue([
      { request: foreignRequest },
      { request },
    ]);

    expect(await createExpoReminders().getDeliveredReminders()).toEqual([reminder]);
  });
});

describe("permissions", () => {
  it.each([
    ["allowed", "granted", true, true, "granted"],
    ["before the iOS prompt", "undetermined", false, true, "undetermined"],
    ["before the Android 13 prompt", "denied", false, true, "undetermined"],
    ["refused for good", "denied", false, false, "denied"],
    ["allowed but disabled on Android", "denied", true, true, "denied"],
  ])("maps the status: %s", async (_, status, granted, canAskAgain, expected) => {
    native.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

    expect(await createExpoReminders().getPermissionStatus()).toBe(expected);
  });

  it("reports a blocked Android channel as denied", async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: "granted" });
    native.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createExpoReminders().getPermissionStatus()).toBe(
      isAndroid ? "denied" : "granted",
    );
  });

  it("requests alerts and sound", async () => {
    native.requestPermissionsAsync.mockResolvedValue({ status: "granted" });

    expect(await createExpoReminders().requestPermission()).toBe("granted");
    expect(native.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
  });

  it.each(["granted", "denied"])("reports exact alarms as %s on Android only", async (status) => {
    native.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: status === "granted" });

    expect(await createExpoReminders().getExactAlarmStatus()).toBe(
      isAndroid ? status : "notRequired",
    );
  });

  it("opens the exact alarm screen", async () => {
    await createExpoReminders().requestExactAlarms();

    expect(native.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe("responses", () => {
  function buildResponse(actionIdentifier: string, date = 1) {
    return { actionIdentifier, notification: { date, request } };
  }

  function subscribe() {
    const [listener, remove] = [jest.fn(), jest.fn()];
    native.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createExpoReminders().subscribeToResponses(listener);
    const [emit] = native.addNotificationResponseReceivedListener.mock.calls[0];
    return { listener, remove, unsubscribe, emit };
  }

  it.each([
    ["ate", "ate"],
    ["refused", "refused"],
    ["expo.modules.notifications.actions.DEFAULT", "open"],
  ])("maps the action %s to %s", (actionIdentifier, action) => {
    const { listener, emit } = subscribe();

    emit(buildResponse(actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ reminder, action }]]);
  });

  it("delivers the launch response once, and clears it", () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse("ate"));
    const { listener, emit } = subscribe();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();

    emit(buildResponse("ate"));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("delivers the response to a later notification with the same id", () => {
    const { listener, emit } = subscribe();

    emit(buildResponse("ate", 1));
    emit(buildResponse("ate", 2));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("removes its native listener", () => {
    const { unsubscribe, remove } = subscribe();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
