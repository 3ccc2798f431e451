import type { shift } from "@field/db/schema/team/shifts";
import { activeLocale, t } from "@field/rules/platform/translate";

import type { Mail } from "../../platform/send-mail";

interface Occasion {
  campaignName: string;
  isChanged: boolean;
  /** Null for a canceled shift. */
  link: string | null;
}

export function shiftMail(
  { name, place, startsAt, endsAt, timeZone }: typeof shift.$inferSelect,
  { campaignName, isChanged, link }: Occasion,
): Mail {
  const when = new Intl.DateTimeFormat(activeLocale(), {
    timeZone,
    weekday: "long",
    month: "long",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
  }).formatRange(startsAt, endsAt);
  const facts = [campaignName, name, when, place ?? t("From home")].join("\n");
  if (!link)
    return {
      subject: t("Canceled: {name}", { name }),
      text: `${t("This shift was canceled.")}\n\n${facts}\n`,
    };
  return {
    subject: isChanged
      ? t("New time or place: {name}", { name })
      : t("Reminder: {name}", { name }),
    text: [
      facts,
      `${t("On the day, this link takes you straight to work:")}\n${link}`,
      `${t("To stop these reminders, remove your email or your shifts in the app.")}\n`,
    ].join("\n\n"),
  };
}
