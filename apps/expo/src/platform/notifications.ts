import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import type { NoticeTarget, Reminder } from "./twin-types";

const CHANNEL = "assignments";
const TASK = "check-notices";

export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

/** Asks once, then lets the system check for notices when it chooses. */
export async function enableNotifications(): Promise<void> {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Assignments",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  let permission = await Notifications.getPermissionsAsync();
  if (permission.status === Notifications.PermissionStatus.UNDETERMINED)
    permission = await Notifications.requestPermissionsAsync();
  if (permission.granted) await registerTaskAsync(TASK);
}

export async function raiseNotification(
  title: string,
  body: string,
  target: NoticeTarget,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { ...target } },
    trigger: { channelId: CHANNEL },
  });
}

/** Makes these a campaign's only reminders. The system raises them, even with the app closed. */
export async function setReminders(
  campaignId: string,
  reminders: Reminder[],
): Promise<void> {
  for (const {
    identifier,
  } of await Notifications.getAllScheduledNotificationsAsync())
    if (identifier.startsWith(campaignId))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const { id, title, body, at } of reminders)
    await Notifications.scheduleNotificationAsync({
      identifier: `${campaignId} ${id}`,
      content: { title, body, data: { campaignId, path: "/" } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
}

export function clearReminders(): Promise<void> {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

/** Calls back for each tapped notification, including one that started the app. */
export function onNotificationTap(
  listener: (target: NoticeTarget) => void,
): () => void {
  const open = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(
      response.notification.request.content.data as unknown as NoticeTarget,
    );
  };
  open(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
