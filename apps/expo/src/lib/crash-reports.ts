import type * as SentryModule from "~/platform/sentry";

interface Report {
  user?: { id?: string | number };
  request?: unknown;
  breadcrumbs?: unknown;
  extra?: unknown;
}

let sentry: Promise<typeof SentryModule> | undefined;

/** Addresses and breadcrumbs can hold invite codes and voters' names, so they are left out. */
function userIdOnly<Event extends Report>(event: Event): Event {
  return {
    ...event,
    user: { id: event.user?.id },
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
  };
}

/** Loads Sentry on first use, so that nobody downloads it unless the server has a DSN. */
export async function startCrashReports(
  dsn: string,
  userId: string | undefined,
): Promise<void> {
  sentry ??= import("~/platform/sentry").then((sdk) => {
    sdk.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      ...sdk.NO_SESSIONS,
      beforeSend: userIdOnly,
    });
    return sdk;
  });
  (await sentry).setUser(userId ? { id: userId } : null);
}

export function reportCrash(error: unknown): void {
  void sentry?.then((sdk) => sdk.captureException(error));
}
