// A browser shows notices on Home only.
const nothing = (): void => undefined;
const done = (): Promise<void> => Promise.resolve();

export const defineBackgroundCheck = nothing;
export const enableNotifications = done;
export const raiseNotification = done;
export const onNotificationTap = (): (() => void) => nothing;
