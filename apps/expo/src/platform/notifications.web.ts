// A browser shows notices on Home only.
import type { NoticeTarget, Reminder } from "./twin-types";

const nothing = (): void => undefined;
const done = (): Promise<void> => Promise.resolve();

export const defineBackgroundCheck: (check: () => Promise<void>) => void =
  nothing;
export const enableNotifications = done;
export const raiseNotification: (
  title: string,
  body: string,
  target: NoticeTarget,
) => Promise<void> = done;
export const setReminders: (
  campaignId: string,
  reminders: Reminder[],
) => Promise<void> = done;
export const clearReminders = done;
export const onNotificationTap = (
  _listener: (target: NoticeTarget) => void,
): (() => void) => nothing;
