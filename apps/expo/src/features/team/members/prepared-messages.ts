// What an organizer sends from their own device. {firstName} is filled in for each volunteer.
import { t } from "@field/rules/platform/translate";
import type { Shift } from "@field/validators/team/invites";
import type { ListedShift } from "@field/validators/team/shifts";

import { formatSpan } from "~/lib/format";
import { useSession } from "~/lib/session";

type LinkedShift = Shift & { url: string };

function greeting(): string {
  const { member } = useSession.getState();
  return t("Hi {volunteer}, this is {organizer} with {campaign}.", {
    volunteer: "{firstName}",
    organizer: member?.displayName,
    campaign: member?.campaignName,
  });
}

const facts = (shift: LinkedShift): string =>
  [
    shift.name,
    formatSpan(shift),
    shift.place ?? t("From home"),
    shift.url,
  ].join("\n");

export function askBack(shifts: ListedShift[]): string {
  const next = shifts.find(
    ({ start, openUrl }) => openUrl && Date.parse(start) > Date.now(),
  );
  const opening = `${greeting()} ${t("Thank you for volunteering. Can you join us again?")}`;
  return next?.openUrl
    ? `${opening}\n\n${facts({ ...next, url: next.openUrl })}`
    : opening;
}

export function remindOf(shift: LinkedShift): string {
  return `${greeting()} ${t("See you at your shift!")}\n\n${facts(shift)}`;
}
