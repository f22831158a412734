import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { hasFeedingActions, reminderSchema, type Reminder } from "@/domain/reminder";
import { t } from "@/i18n";
import type { PermissionStatus } from "@/services/permission-status";
import type { ExactAlarmStatus, ReminderResponse, Reminders } from "@/services/reminders";

const CHANNEL_ID = "reminders";
const FEEDING_CATEGORY_ID = "feeding";
const FEEDING_ACTIONS = ["ate", "refused"] as const;

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("reminders.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function configure(): Promise<void> {
  await createChannel();
  await Notifications.setNotificationCategoryAsync(
    FEEDING_CATEGORY_ID,
    FEEDING_ACTIONS.map((identifier) => ({
      identifier,
      buttonTitle: t(`feeding.${identifier}`),
      // iOS can lose the response of a button that leaves the app closed.
      options: { opensAppToForeground: true },
    })),
  );
}

function schedule(reminder: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: {
      title: reminder.title,
      body: reminder.body,
      sound: true,
      // iOS lists a pending trigger as an interval, so `fireAt` is read back from here.
      data: reminder,
      ...(hasFeedingActions(reminder) && { categoryIdentifier: FEEDING_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(reminder.fireAt),
      channelId: CHANNEL_ID,
      // Without the exact alarm permission, the library schedules an inexact alarm instead.
      delivery: "alarmClock",
    },
  });
}

/** Returns the reminders in `requests`, leaving out entries such as Android's group summary. */
function parseReminders(requests: Notifications.NotificationRequest[]): Reminder[] {
  return requests.flatMap(({ content }) => reminderSchema.safeParse(content.data).data ?? []);
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === "granted") return (await isChannelBlocked()) ? "denied" : "granted";
  // Android 13 reports "denied" before its first prompt, because notifications start disabled.
  return !granted && canAskAgain ? "undetermined" : "denied";
}

async function getExactAlarmStatus(): Promise<ExactAlarmStatus> {
  if (Platform.OS !== "android") return "notRequired";
  const { granted } = await Notifications.getExactAlarmPermissionsAsync();
  return granted ? "granted" : "denied";
}

export function createExpoReminders(): Reminders {
  const handledResponseKeys = new Set<string>();

  function subscribeToResponses(listener: (response: ReminderResponse) => void) {
    function handleResponse({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The response that launches the app can arrive both as an event and as the last response.
      const key = `${notification.request.identifier}/${notification.date}/${actionIdentifier}`;
      const [reminder] = parseReminders([notification.request]);
      if (!reminder || handledResponseKeys.has(key)) return;
      handledResponseKeys.add(key);
      const action = FEEDING_ACTIONS.find((identifier) => identifier === actionIdentifier);
      listener({ reminder, action: action ?? "open" });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    configure,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    async rebuildAll(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(reminders.map(schedule));
    },
    getPendingReminders: async () =>
      parseReminders(await Notifications.getAllScheduledNotificationsAsync()),
    async getDeliveredReminders() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return parseReminders(notifications.map(({ request }) => request));
    },
    dismiss: Notifications.dismissNotificationAsync,
    getPermissionStatus: async () =>
      resolvePermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      resolvePermissionStatus(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
          android: {},
        }),
      ),
    getExactAlarmStatus,
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    subscribeToResponses,
  };
}
