import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { t } from "@field/rules/platform/translate";

import { storage } from "./storage";
import type { NoticeTarget, Reminder } from "./twin-types";

const CHANNEL = "assignments";
const TASK = "check-notices";
const ASKED_KEY = "field.notifications-asked";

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

let asking: Promise<boolean> | undefined;

/** Android 13 and later say "denied" before the first prompt, and would prompt again after a refusal, so the app keeps count. */
async function askOnce(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || storage.get(ASKED_KEY)) return granted;
  const answer = await Notifications.requestPermissionsAsync();
  storage.set(ASKED_KEY, "yes");
  return answer.granted;
}

/** Asks once, then lets the system check for notices when it chooses. */
export async function enableNotifications(): Promise<void> {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("Assignments"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  asking ??= askOnce().finally(() => (asking = undefined));
  if (await asking) await registerTaskAsync(TASK);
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
