import { ROLE_WORDS } from "@field/rules/team/roles";
import type { Role } from "@field/validators/platform/enums";

import type { Option } from "~/components/ui";
import type { ListedInvite } from "./team-data";

export const ROLE_OPTIONS: Option<Role>[] = (
  ["volunteer", "finance", "admin"] as const
).map((value) => ({ value, label: ROLE_WORDS[value] }));

export const ROLE_POWERS: Record<Role, string> = {
  volunteer: "Volunteers see only the voters in their own assignments.",
  finance: "Finance members see donors and run call time.",
  admin: "Admins see and change everything, including who is on the team.",
};

export const STATUS_WORDS: Record<ListedInvite["status"], string> = {
  open: "Open",
  expired: "Expired",
  revoked: "Revoked",
  used_up: "Used up",
};

export function describeWork({ everyPhoneBank, work }: ListedInvite): string {
  if (everyPhoneBank) return "Every open phone bank";
  return work.length ? work.join(", ") : "No assignments";
}

/** "18 s", "2 min". */
export function formatSeconds(seconds: number): string {
  return seconds < 99.5
    ? `${Math.round(seconds)} s`
    : `${Math.round(seconds / 60)} min`;
}
